import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function getShareOptions(fields) {
  await shareSheet.shareFile({
    fileName: 'results.csv',
    mimeType: 'text/csv',
    content: 'a',
    ...fields,
  });
  return Share.open.mock.lastCall[0];
}

afterEach(() => jest.restoreAllMocks());

it('encodes a BOM, accents and emoji as UTF-8', async () => {
  const content = '\uFEFFNguyễn,José,🎉\r\n';

  const { url } = await getShareOptions({ content });

  expect(url).toBe(
    `data:text/csv;base64,${Buffer.from(content).toString('base64')}`,
  );
});

it('leaves MIME type parameters out of the data URL', async () => {
  const { url } = await getShareOptions({
    mimeType: 'text/csv; charset=utf-8',
  });

  expect(url).toBe('data:text/csv;base64,YQ==');
});

it('replaces path separators in the file name', async () => {
  const { filename } = await getShareOptions({ fileName: 'Quiz 3/4.csv' });

  expect(filename).toBe('Quiz 3-4.csv');
});

it('omits the extension on Android, where the library appends it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const { filename } = await getShareOptions({ fileName: 'Unit 1.2.csv' });

  expect(filename).toBe('Unit 1.2');
});

it('does not treat dismissing the sheet as a failure', async () => {
  await shareSheet.shareText('ABC123');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'ABC123',
    failOnCancel: false,
  });
});
