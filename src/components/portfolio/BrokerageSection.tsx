import { useMutation } from '@tanstack/react-query';
import type { BrokerConnection } from '@tickpane/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  ErrorState,
  Row,
  RowGroup,
  Section,
  SwitchRow,
} from '@/components/ui';
import { reloadPortfolio, usePortfolioQuery } from '@/hooks/usePortfolio';
import { getText } from '@/i18n';
import { deleteSyncedData, disconnectBrokerage } from '@/lib/portfolio/connections';
import { usePortfolioStore } from '@/stores/portfolio';
import { useIsSignedIn } from '@/stores/session';
import { updateSettings, useSettingsStore } from '@/stores/settings';
import { showToast } from '@/stores/toast';

import { ConnectionRow } from './ConnectionRow';

/** Shown to every signed-in user, since Disconnect and Delete never need a plan. */
export function BrokerageSection() {
  return useIsSignedIn() ? <BrokerageSettings /> : null;
}

function BrokerageSettings() {
  const { error, refetch } = usePortfolioQuery();
  const connections = usePortfolioStore((state) => state.connections);
  const hideAmounts = useSettingsStore((settings) => settings.hideAmounts);

  return (
    <Section title={getText('brokerage.title')}>
      <RowGroup>
        {!connections && error && (
          <ErrorState error={error} onRetry={() => void refetch()} isCompact />
        )}
        {connections?.map((connection) => (
          <ManagedConnection
            key={connection.id}
            connection={connection}
            otherConnections={connections.filter(({ id }) => id !== connection.id)}
          />
        ))}
        <SwitchRow
          icon={EyeOff}
          title={getText('portfolio.hideAmounts')}
          caption={getText('portfolio.hideAmounts.caption')}
          value={hideAmounts}
          onValueChange={(value) => updateSettings({ hideAmounts: value })}
        />
        <DeleteDataRow />
      </RowGroup>
    </Section>
  );
}

interface ManagedConnectionProps {
  readonly connection: BrokerConnection;
  readonly otherConnections: readonly BrokerConnection[];
}

function ManagedConnection({ connection, otherConnections }: ManagedConnectionProps) {
  const { id, institution } = connection;
  const [isConfirming, setIsConfirming] = useState(false);

  function getMessage(): string {
    if (otherConnections.length === 0) return getText('brokerage.disconnect.lastMessage');
    return otherConnections.some((other) => other.institution === institution)
      ? getText('brokerage.disconnect.sharedMessage', { institution })
      : getText('brokerage.disconnect.message');
  }

  return (
    <View>
      <ConnectionRow connection={connection} />
      <Button
        label={getText('brokerage.disconnect')}
        spokenLabel={getText('brokerage.disconnect.spoken', { institution })}
        variant="outlined"
        size="small"
        className="mb-3 ml-16 self-start"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemovalSheet
          title={getText('brokerage.disconnect.title', { institution })}
          message={getMessage()}
          confirmLabel={getText('brokerage.disconnect')}
          successMessage={getText('brokerage.disconnected', { institution })}
          removeData={() => disconnectBrokerage(id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

function DeleteDataRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon={Trash}
        tone="danger"
        title={getText('brokerage.delete')}
        caption={getText('brokerage.delete.caption')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemovalSheet
          title={getText('brokerage.delete.title')}
          message={getText('brokerage.delete.message')}
          requiredText={getText('brokerage.delete.word')}
          confirmLabel={getText('brokerage.delete')}
          successMessage={getText('brokerage.deleted')}
          removeData={deleteSyncedData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface RemovalSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  readonly successMessage: string;
  readonly removeData: () => Promise<void>;
}

function RemovalSheet({ successMessage, removeData, ...sheetProps }: RemovalSheetProps) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: removeData,
    onSuccess() {
      sheetProps.onClose();
      showToast({ kind: 'success', message: successMessage });
      void reloadPortfolio();
    },
  });
  return (
    <ConfirmSheet {...sheetProps} isPending={isPending} error={error} onConfirm={() => mutate()} />
  );
}
