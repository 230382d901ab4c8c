import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import Save from 'lucide-react-native/icons/save';

import { Row, RowGroup, Section } from '@/components/ui';
import { getPluralText, getText } from '@/i18n';
import { restoreBackup, shareBackup } from '@/lib/transfer/backup';
import { getImportErrorText, pickTextFile } from '@/lib/transfer/pickTextFile';
import { showToast } from '@/stores/toast';

export function DataSection() {
  return (
    <Section title={getText('backup.section')} footnote={getText('backup.footnote')}>
      <RowGroup>
        <Row
          icon={FileUp}
          title={getText('import.title')}
          caption={getText('backup.import.caption')}
          onPress={() => router.push('/import')}
        />
        <Row
          icon={Save}
          title={getText('backup.create')}
          caption={getText('backup.create.caption')}
          onPress={handleBackUp}
        />
        <Row
          icon={ArchiveRestore}
          title={getText('backup.restore')}
          caption={getText('backup.restore.caption')}
          onPress={handleRestore}
        />
      </RowGroup>
    </Section>
  );
}

async function handleBackUp(): Promise<void> {
  try {
    await shareBackup();
  } catch {
    showToast({ kind: 'error', message: getText('backup.createFailed') });
  }
}

async function handleRestore(): Promise<void> {
  try {
    const file = await pickTextFile();
    if (!file) return;
    const { skippedSetupCount } = restoreBackup(file.text);
    showToast(
      skippedSetupCount === 0
        ? { kind: 'success', message: getText('backup.restored') }
        : { kind: 'warning', message: getPluralText('backup.restoredPartly', skippedSetupCount) },
    );
  } catch (error) {
    showToast({ kind: 'error', message: getImportErrorText(error) });
  }
}
