// Tests the FileSharer on expo-file-system's in-memory mock.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { TextFile } from '../FileSharer';
import { createNativeFileSharer } from './createNativeFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csvFile: TextFile = { name: 'visits.csv', mimeType: 'text/csv', content: 'Zoë,田中' };

function listExportNames() {
  const directory = new Directory(Paths.cache, 'exports');
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

it('opens the share sheet on a fully written file', async () => {
  let sharedFile;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri, options) => {
    const file = new File(uri);
    sharedFile = { name: file.name, mimeType: options?.mimeType, content: file.textSync() };
  });

  await createNativeFileSharer().shareFile(csvFile);

  expect(sharedFile).toEqual(csvFile);
});

it('keeps only the latest export on Android, and none on iOS', async () => {
  const fileSharer = createNativeFileSharer();

  await fileSharer.shareFile(csvFile);
  await fileSharer.shareFile({ ...csvFile, name: 'latest.csv' });

  expect(listExportNames()).toEqual(Platform.select({ android: ['latest.csv'], ios: [] }));
});

it('deletes a remaining export at the next launch', async () => {
  await createNativeFileSharer().shareFile(csvFile);

  createNativeFileSharer();

  expect(listExportNames()).toEqual([]);
});

it('rejects when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

  await expect(createNativeFileSharer().shareFile(csvFile)).rejects.toThrow('No activity');
});
