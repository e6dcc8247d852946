import { createFakeStorage } from '../../../dev/fakes/storage';
import { createSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    setGenericPassword: async (_, password, { service }) =>
      passwords.set(service, password),
    getGenericPassword: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

const secureStorage = createSecureStorage(createFakeStorage({}));

it('reads the value that it wrote', async () => {
  await secureStorage.write('session');

  expect(await secureStorage.read()).toBe('session');
});

it('reads null after clear', async () => {
  await secureStorage.write('session');

  await secureStorage.clear();

  expect(await secureStorage.read()).toBeNull();
});

it('ignores the entry of an earlier installation', async () => {
  await secureStorage.write('session');

  const reinstalledStorage = createSecureStorage(createFakeStorage({}));

  expect(await reinstalledStorage.read()).toBeNull();
});
