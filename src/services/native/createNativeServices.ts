import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { AppServices } from '../AppServices';
import { getApiUrl } from './apiUrl';
import { haptics } from './haptics';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkStatus } from './networkStatus';
import { createSecureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

export function createNativeServices(): AppServices {
  const apiUrl = getApiUrl();
  const storage = createAsyncStorage('bellslip');
  return {
    apiUrl,
    secureStorage: createSecureStorage(storage),
    storage,
    networkStatus: createNetworkStatus(apiUrl),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    setColorScheme: scheme =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    shareSheet,
    haptics,
    DatePicker: NativeDatePicker,
  };
}
