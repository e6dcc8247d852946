/** The size and system settings of an emulated device. */
export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  language: 'en' | 'es';
  fontScale: number;
}

export interface VariantOptions {
  variant: Variant;
}

export const DEFAULT_VARIANT: Variant = {
  name: 'default',
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
};

const TABLET_INSETS = { top: 24, bottom: 20 };

const OVERRIDES: Record<string, Partial<Variant>> = {
  default: {},
  dark: { colorScheme: 'dark' },
  spanish: { language: 'es' },
  narrow: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
  },
  'tablet-portrait': {
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: TABLET_INSETS,
  },
  'tablet-landscape': {
    viewport: { width: 1180, height: 820 },
    safeAreaInsets: TABLET_INSETS,
  },
  'large-text': { fontScale: 2 },
};

/** `setting` is `all` or a comma-separated list of variant names. */
export function getVariants(setting: string): Variant[] {
  const allNames = Object.keys(OVERRIDES);
  const names = setting === 'all' ? allNames : setting.split(',');

  return names.map(name => {
    if (!allNames.includes(name)) {
      throw new Error(
        `VARIANTS contains "${name}"; expected "all" or some of ${allNames.join(',')}`,
      );
    }
    return { ...DEFAULT_VARIANT, ...OVERRIDES[name], name };
  });
}
