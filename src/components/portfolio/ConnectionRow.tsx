import { formatTimestamp, type BrokerConnection, type TimeContext } from '@tickpane/core';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { Button, Row } from '@/components/ui';
import { usePortfolioMutation } from '@/hooks/usePortfolio';
import { getText } from '@/i18n';
import { retryConnection } from '@/lib/portfolio/connections';
import { useCurrentTimeStore } from '@/stores/currentTime';
import { showToast } from '@/stores/toast';

interface ConnectionProps {
  readonly connection: BrokerConnection;
}

export function ConnectionRow({ connection }: ConnectionProps) {
  const { institution, state } = connection;
  const caption = useCurrentTimeStore((time) => describeState(connection, time));
  if (state !== 'error') return <Row icon={Landmark} title={institution} caption={caption} />;

  return (
    <Row
      icon={TriangleAlert}
      tone="warning"
      title={institution}
      caption={caption}
      trailing={<RetryButton connection={connection} />}
    />
  );
}

/** Mounted only while the connection is in error, so a retry that ends before unmount has failed. */
function RetryButton({ connection }: ConnectionProps) {
  const { institution, isSyncing, isLoginExpired } = connection;
  const { mutate, reset, isPending, isSuccess } = usePortfolioMutation(() =>
    retryConnection(connection),
  );
  const hasRetryFailed = isSuccess && !isSyncing && !isLoginExpired;

  useEffect(() => {
    if (!hasRetryFailed) return;
    showToast({ kind: 'error', message: getText('brokerage.retryFailed', { institution }) });
    reset();
  }, [hasRetryFailed, institution, reset]);

  return (
    <Button
      label={getText('common.retry')}
      spokenLabel={getText('brokerage.retry', { institution })}
      variant="tinted"
      size="small"
      isLoading={isPending || isSyncing}
      onPress={() => mutate()}
    />
  );
}

function describeState(connection: BrokerConnection, time: TimeContext): string {
  const { state, lastSyncAt, isLoginExpired, isSyncing, isDuplicate } = connection;
  if (state === 'linking') return getText('brokerage.state.linking');
  if (isSyncing) return getText('brokerage.state.syncing');
  if (state === 'active' && isDuplicate) return getText('brokerage.state.duplicate');
  if (state === 'active' && lastSyncAt) {
    return getText('brokerage.state.active', { time: formatTimestamp(lastSyncAt, time) });
  }
  return getText(isLoginExpired ? 'brokerage.state.loginExpired' : 'brokerage.state.failed');
}
