import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharing, TextSharing } from './types';

export function createFileSharing(): FileSharing {
  return {
    async shareJson(fileName, content) {
      // The file stays in the cache directory: on Android the receiving app reads it after
      // `shareAsync` has resolved.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(JSON.stringify(content, null, 2));
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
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
