import { encode } from 'js-base64';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../AppServices';

/** The library joins the name to a directory path, and on Android appends the extension itself. */
function getNativeFileName(fileName: string): string {
  const safeName = fileName.replace(/[\\/:*?"<>|]/g, '-');
  return Platform.OS === 'android' ? safeName.replace(/\.\w+$/, '') : safeName;
}

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, content }) {
    // On Android, a parameter such as `;charset=utf-8` would be decoded as content.
    const type = mimeType.replace(/;.*/, '');
    await Share.open({
      url: `data:${type};base64,${encode(content)}`,
      type,
      filename: getNativeFileName(fileName),
      // The library's FileProvider exposes only the internal cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
