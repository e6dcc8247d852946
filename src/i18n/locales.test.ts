import openApi from '../../server/openapi.json';
import { en } from '../locales/en';
import { es } from '../locales/es';
import { i18next } from '.';

const { ErrorCode, FieldErrorCode } = openApi.components.schemas;

/** Maps each dotted key to the sorted names of its text's placeholders. */
function getPlaceholders(resource, prefix = '') {
  return Object.entries(resource).reduce(
    (placeholders, [key, value]) => ({
      ...placeholders,
      ...(typeof value === 'string'
        ? { [prefix + key]: [...new Set(value.match(/{{\w+}}/g))].sort() }
        : getPlaceholders(value, `${prefix}${key}.`)),
    }),
    {},
  );
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(getPlaceholders(es)).toEqual(getPlaceholders(en));
});

it('translates every error code that the server sends with a 4xx', () => {
  const untranslatedCodes = ErrorCode.enum.filter(
    code => !i18next.exists(`errors:codes.${code}`, { count: 1 }),
  );

  // The API client reports both of these 5xx codes as serverFailure.
  expect(untranslatedCodes).toEqual(['internalError', 'serviceUnavailable']);
});

it('translates every field error code', () => {
  const untranslatedCodes = FieldErrorCode.enum.filter(
    code => !i18next.exists(`errors:fields.${code}`),
  );

  expect(untranslatedCodes).toEqual([]);
});
