// The FileSharer on expo-file-system and expo-sharing.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharer } from '../FileSharer';

export function createNativeFileSharer(): FileSharer {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  function deleteExports(): void {
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
  }

  deleteExports();

  return {
    async shareFile({ name, mimeType, content }) {
      deleteExports();
      exportDirectory.create();
      const file = new File(exportDirectory, name);
      try {
        await file.write(content);
        await shareAsync(file.uri, { mimeType });
      } finally {
        // On Android the receiving app can read the file after the sheet closes, so the file stays
        // until the next export or launch.
        if (Platform.OS === 'ios') {
          deleteExports();
        }
      }
    },
  };
}
