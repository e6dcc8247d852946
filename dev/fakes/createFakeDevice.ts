import type {
  AppServices,
  Haptics,
  SharedFile,
} from '../../src/services/AppServices';
import { FakeDatePicker } from './FakeDatePicker';
import {
  createFakeSecureStorage,
  createFakeStorage,
  type StorageEntries,
} from './storage';

/** What the app has asked of the device. */
export interface FakeDeviceState {
  colorScheme: Parameters<AppServices['setColorScheme']>[0];
  isKeepAwakeActive: boolean;
  /** Every value that `isKeepAwakeActive` was set to, in order. */
  keepAwakeHistory: boolean[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  hapticTypes: Parameters<Haptics['trigger']>[0][];
}

export interface FakeDevice {
  services: AppServices;
  state: FakeDeviceState;
  /** Changes what `networkStatus` reports. The server stays reachable. */
  setNetworkStatus(isOnline: boolean): void;
}

interface FakeDeviceOptions {
  apiUrl: string;
  storageEntries?: StorageEntries;
  languageTags?: readonly string[];
  onShareFile?(file: SharedFile): void;
}

export function createFakeDevice({
  apiUrl,
  storageEntries = {},
  languageTags = ['en-US'],
  onShareFile,
}: FakeDeviceOptions): FakeDevice {
  const state: FakeDeviceState = {
    colorScheme: 'system',
    isKeepAwakeActive: false,
    keepAwakeHistory: [],
    sharedTexts: [],
    sharedFiles: [],
    hapticTypes: [],
  };
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function setKeepAwake(isActive: boolean) {
    state.isKeepAwakeActive = isActive;
    state.keepAwakeHistory.push(isActive);
  }

  const services: AppServices = {
    apiUrl,
    secureStorage: createFakeSecureStorage(storageEntries),
    storage: createFakeStorage(storageEntries),
    networkStatus: {
      subscribe: listener => {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    getLanguageTags: () => [...languageTags],
    setColorScheme: scheme => {
      state.colorScheme = scheme;
    },
    keepAwake: {
      activate: () => setKeepAwake(true),
      deactivate: () => setKeepAwake(false),
    },
    shareSheet: {
      shareText: async message => {
        state.sharedTexts.push(message);
      },
      shareFile: async file => {
        state.sharedFiles.push(file);
        onShareFile?.(file);
      },
    },
    haptics: { trigger: type => state.hapticTypes.push(type) },
    DatePicker: FakeDatePicker,
  };

  return {
    services,
    state,
    setNetworkStatus: nextIsOnline => {
      isOnline = nextIsOnline;
      networkListeners.forEach(listener => listener(isOnline));
    },
  };
}
