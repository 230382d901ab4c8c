import { useMutation } from '@tanstack/react-query';
import { readSymbolList } from '@tickpane/core';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { StackScreen } from '@/components/shell/Screen';
import { AppText, Banner, Button, TextField } from '@/components/ui';
import { getText } from '@/i18n';
import { getImportErrorText, pickTextFile, type TextFile } from '@/lib/transfer/pickTextFile';
import { setImportPreview } from '@/stores/importPreview';

export function ImportScreen() {
  const [pastedText, setPastedText] = useState('');
  const reading = useMutation({
    async mutationFn(getFile: () => Promise<TextFile | null>) {
      const file = await getFile();
      if (!file) return;
      setImportPreview({ sourceName: file.name, list: readSymbolList(file.text) });
      Keyboard.dismiss();
      router.navigate('/import-preview');
    },
  });

  const previewButton = (
    <Button
      label={getText('import.preview')}
      isDisabled={!pastedText.trim()}
      onPress={() =>
        reading.mutate(async () => ({ name: getText('import.pastedText'), text: pastedText }))
      }
    />
  );
  return (
    <StackScreen title={getText('import.title')} footer={previewButton}>
      <AppText color="secondary">{getText('import.intro')}</AppText>
      <Button
        label={getText('import.chooseFile')}
        icon={FileUp}
        variant="tinted"
        size="large"
        // A second call would be refused by the open picker, and would discard the first one's file.
        isLoading={reading.isPending}
        onPress={() => reading.mutate(pickTextFile)}
      />
      {reading.error && (
        <Banner icon={TriangleAlert} tone="danger" title={getImportErrorText(reading.error)} />
      )}
      <TextField
        label={getText('import.paste')}
        placeholder={getText('import.pastePlaceholder')}
        value={pastedText}
        onChangeText={setPastedText}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </StackScreen>
  );
}
