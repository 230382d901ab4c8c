import { useState } from 'react';

import { getText } from '@/i18n';
import { getErrorText } from '@/lib/api/errors';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface ConfirmSheetProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  /** A word that the user must type, in any letter case, before confirming. */
  readonly requiredText?: string;
  readonly isPending?: boolean;
  readonly error?: unknown;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

/** Confirms a destructive action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  requiredText = '',
  isPending,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const [typedText, setTypedText] = useState('');
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant="danger"
        isLoading={isPending}
        isDisabled={typedText.trim().toUpperCase() !== requiredText.toUpperCase()}
        onPress={onConfirm}
      />
      <Button label={getText('common.cancel')} variant="bare" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText color="secondary">{message}</AppText>
      {requiredText ? (
        <TextField
          label={getText('sheet.typeToConfirm', { text: requiredText })}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : null}
      {error ? (
        <AppText role="alert" variant="small" color="danger">
          {getErrorText(error)}
        </AppText>
      ) : null}
    </Sheet>
  );
}
