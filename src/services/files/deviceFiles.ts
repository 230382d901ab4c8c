import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Files } from './files';

export function createDeviceFiles(): Files {
  return {
    async pickFile(maxBytes) {
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return null;
      const cachedCopy = new File(asset.uri);
      try {
        const bytes = cachedCopy.size > maxBytes ? null : await cachedCopy.bytes();
        return { name: asset.name, bytes };
      } finally {
        // Brokers' exports hold account numbers, so the picker's copy is not left in the cache.
        cachedCopy.delete();
      }
    },
    async shareJsonFile(fileName, json) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
