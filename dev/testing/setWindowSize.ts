import { Dimensions } from 'react-native';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Replaces the Jest preset's window, which is 750 × 1334 with 200% text, with a phone's. */
export function setWindowSize(overrides: Partial<typeof PHONE> = {}): void {
  Dimensions.set({ window: { ...PHONE, ...overrides } });
}
