import { MAX_WATCHLIST_NAME_LENGTH, WatchlistNameSchema } from '@tickpane/core';
import { useState } from 'react';
import * as v from 'valibot';

import { Button, Sheet, TextField } from '@/components/ui';
import { getText } from '@/i18n';

interface WatchlistNameSheetProps {
  readonly title: string;
  readonly submitLabel: string;
  readonly initialName?: string;
  readonly onSubmit: (name: string) => void;
  readonly onClose: () => void;
}

export function WatchlistNameSheet({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
}: WatchlistNameSheetProps) {
  const [name, setName] = useState(initialName);
  const isValid = v.is(WatchlistNameSchema, name);

  function submitName(): void {
    if (!isValid) return;
    onSubmit(name);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={name !== initialName}
      footer={<Button label={submitLabel} isDisabled={!isValid} onPress={submitName} />}
    >
      <TextField
        label={getText('watchlists.name')}
        placeholder={getText('watchlists.namePlaceholder')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        maxLength={MAX_WATCHLIST_NAME_LENGTH}
        returnKeyType="done"
      />
    </Sheet>
  );
}
