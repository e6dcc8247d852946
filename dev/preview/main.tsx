import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { SharedFile } from '../../src/services/AppServices';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { emulateFontScale } from './emulateFontScale';

declare global {
  /** Read and driven by the end-to-end tests. */
  var fakeDevice: FakeDevice;
}

function downloadFile({ fileName, mimeType, content }: SharedFile) {
  const link = document.createElement('a');
  link.href = `data:${mimeType},${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}

const device = createFakeDevice({
  apiUrl: location.origin,
  storageEntries: sessionStorage,
  languageTags: navigator.languages,
  onShareFile: downloadFile,
});
globalThis.fakeDevice = device;
addEventListener('online', () => device.setNetworkStatus(true));
addEventListener('offline', () => device.setNetworkStatus(false));

const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
if (fontScale > 0 && fontScale !== 1) {
  emulateFontScale(fontScale);
}

// A phone has its fonts before the first layout.
Promise.all([...document.fonts].map(font => font.load())).then(() => {
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services: device.services },
  });
});
