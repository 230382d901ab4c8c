import { formatTimestamp, type BrokerConnection, type TimeContext } from '@tickpane/core';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button, Row } from '@/components/ui';
import { usePortfolioMutation } from '@/hooks/usePortfolio';
import { getText } from '@/i18n';
import { retryConnection } from '@/lib/portfolio/connections';
import { useCurrentTimeStore } from '@/stores/currentTime';

export function ConnectionRow({ connection }: { readonly connection: BrokerConnection }) {
  const { institution, state, isSyncing } = connection;
  const retry = usePortfolioMutation(() => retryConnection(connection));
  const caption = useCurrentTimeStore((time) => describeState(connection, time));
  if (state !== 'error') return <Row icon={Landmark} title={institution} caption={caption} />;

  const retryButton = (
    <Button
      label={getText('common.retry')}
      spokenLabel={getText('brokerage.retry', { institution })}
      variant="tinted"
      size="small"
      isLoading={retry.isPending || isSyncing}
      onPress={() => retry.mutate()}
    />
  );
  return (
    <Row
      icon={TriangleAlert}
      tone="warning"
      title={institution}
      caption={caption}
      trailing={retryButton}
    />
  );
}

function describeState(connection: BrokerConnection, time: TimeContext): string {
  const { state, lastSyncAt, isLoginExpired, isSyncing } = connection;
  if (state === 'linking') return getText('brokerage.state.linking');
  if (isSyncing) return getText('brokerage.state.syncing');
  if (state === 'active' && lastSyncAt) {
    return getText('brokerage.state.active', { time: formatTimestamp(lastSyncAt, time) });
  }
  return getText(isLoginExpired ? 'brokerage.state.loginExpired' : 'brokerage.state.failed');
}
