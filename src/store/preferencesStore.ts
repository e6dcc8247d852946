import { create } from 'zustand';
import type { Language } from '../i18n';

interface Preferences {
  themeMode: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

export const defaultPreferences: Preferences = {
  themeMode: 'system',
  language: 'system',
};

/** Belongs to the device, so it survives signing out. */
export const usePreferencesStore = create(() => defaultPreferences);

export function updatePreferences(preferences: Partial<Preferences>) {
  usePreferencesStore.setState(preferences);
}
