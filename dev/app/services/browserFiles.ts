import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/services/files/files';

/** Downloads whatever a phone would pass to its share sheet. */
export function createBrowserFiles(): Files {
  return {
    async pickFile(maxBytes) {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      const bytes = file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer());
      return { name: file.name, bytes };
    },
    shareJsonFile: downloadText,
    shareText: (text) => downloadText('shared.txt', text),
  };
}

async function downloadText(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
}
