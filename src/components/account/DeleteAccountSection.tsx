import { useMutation } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';

import { ConfirmSheet, Row, RowGroup } from '@/components/ui';
import { getText } from '@/i18n';
import { deleteAccount } from '@/lib/account/signOut';
import { useIsSignedIn } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function DeleteAccountSection() {
  return useIsSignedIn() ? <DeleteAccountRow /> : null;
}

function DeleteAccountRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={UserRoundX}
          tone="danger"
          title={getText('account.delete')}
          caption={getText('account.deleteCaption')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeleteAccountSheet({ onClose }: { readonly onClose: () => void }) {
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ kind: 'success', message: getText('account.deleted') }),
  });
  return (
    <ConfirmSheet
      title={getText('account.deleteQuestion')}
      message={getText('account.deleteMessage')}
      confirmLabel={getText('account.delete')}
      requiredText={getText('account.deleteConfirmation')}
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
