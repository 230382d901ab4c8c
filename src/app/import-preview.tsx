import { Redirect } from 'expo-router';

import { ImportPreviewScreen } from '@/components/transfer/ImportPreviewScreen';
import { useImportPreviewStore } from '@/stores/importPreview';

export default function ImportPreviewRoute() {
  const preview = useImportPreviewStore((state) => state.preview);
  return preview ? <ImportPreviewScreen {...preview} /> : <Redirect href="/import" />;
}
