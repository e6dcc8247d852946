import { TurboModuleRegistry, type TurboModule } from 'react-native';
import Config from 'react-native-config';

const DEVELOPMENT_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The machine that serves the bundle also runs the server, and the device can already reach it. */
function getDevelopmentApiUrl(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const host = /^https?:\/\/([^/:]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

export function getApiUrl(): string {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || getDevelopmentApiUrl();
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL is "${apiUrl}"; a release build requires an https:// URL`,
    );
  }
  return apiUrl;
}
