import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { ROOT_DIRECTORY } from '../../scripts/support/paths';

export type Translate = (key: string, values?: object) => string;

function readNamespaces(language: string) {
  const directory = path.join(ROOT_DIRECTORY, 'src/locales', language);
  return Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
  );
}

export function createTranslator(language: string): Translate {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: readNamespaces(language) },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: key => {
      throw new Error(`Translation key "${key}" is missing in "${language}"`);
    },
  });
  // The app's typings restrict keys to literals; scripts pass any string.
  return i18n.t as Translate;
}
