import { TurboModuleRegistry } from 'react-native';
import Config from 'react-native-config';
import { getApiUrl } from './apiUrl';

jest.mock('react-native-config', () => ({}));

function setScriptUrl(scriptURL) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

afterEach(() => jest.restoreAllMocks());

describe('in a development build', () => {
  it.each(['10.0.2.2', '192.168.1.20', 'localhost'])(
    "defaults to the server on Metro's host %s",
    host => {
      Config.API_URL = '';
      setScriptUrl(`http://${host}:8081/index.bundle?platform=android`);

      expect(getApiUrl()).toBe(`http://${host}:3000`);
    },
  );

  it('prefers API_URL', () => {
    Config.API_URL = 'http://192.168.1.20:4000';

    expect(getApiUrl()).toBe('http://192.168.1.20:4000');
  });
});

describe('in a release build', () => {
  beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));

  it('removes a trailing slash from API_URL', () => {
    Config.API_URL = 'https://api.example.com/';

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  it.each([undefined, '', 'http://api.example.com'])(
    'rejects the API_URL %p',
    apiUrl => {
      Config.API_URL = apiUrl;

      expect(getApiUrl).toThrow('requires an https:// URL');
    },
  );
});
