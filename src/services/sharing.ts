import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharing, TextSharing } from './types';

const SHARED_DIRECTORY_NAME = 'shared';

export function createFileSharing(): FileSharing {
  return {
    async shareJson(fileName, content) {
      // The file outlives this call: on Android the receiving app reads it after `shareAsync` has
      // resolved.
      const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
      file.create({ overwrite: true, intermediates: true });
      file.write(JSON.stringify(content, null, 2));
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async deleteSharedFiles() {
      const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}

export function createTextSharing(): TextSharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
