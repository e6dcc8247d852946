import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '../locales/en';
import { es } from '../locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// The annotation makes a key that is missing in any language a type error.
const resources: Record<Language, typeof en> = { en, es };

export type Language = 'en' | 'es';

i18next.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Uses the first tag whose language is translated, keeping its region for dates and numbers. */
export function applyLanguage(languageTags: string[]) {
  const languageTag = languageTags.find(
    tag => tag.replace(/-.*/, '') in resources,
  );
  i18next.changeLanguage(languageTag ?? 'en');
}

export { i18next };
