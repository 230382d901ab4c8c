import { formatTimestamp, TIER_RULES } from '@tickpane/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';

import { StackScreen } from '@/components/shell/Screen';
import { AppText, Button, EmptyState, RowGroup, RowsSkeleton, Section } from '@/components/ui';
import { useAlertEditor } from '@/hooks/useAlertEditor';
import { useAlerts, useAlertsRefresh } from '@/hooks/useAlerts';
import { getText } from '@/i18n';
import type { StoredAlert } from '@/stores/alerts';
import { useTimeContext } from '@/stores/currentTime';
import { useIsSignedIn, useTier } from '@/stores/session';

import { AlertHistory } from './AlertHistory';
import { AlertRow } from './AlertRow';
import { AlertSheet } from './AlertSheet';
import { NotificationsOffBanner } from './NotificationsOffBanner';

export function AlertsScreen() {
  const alerts = useAlerts();
  const time = useTimeContext();
  const isSignedIn = useIsSignedIn();
  const { isPending, refetch } = useAlertsRefresh();
  const { sheetProps, createAlert, editAlert } = useAlertEditor();
  const lastCheckedAt = alerts
    .flatMap((alert) => alert.lastCheckedAt ?? [])
    .sort()
    .pop();

  return (
    <StackScreen
      title={getText('alerts.title')}
      subtitle={
        lastCheckedAt &&
        getText('alerts.lastChecked', { time: formatTimestamp(lastCheckedAt, time) })
      }
      onRefresh={refetch}
      footer={<Button label={getText('alerts.new')} icon={Plus} onPress={createAlert} />}
    >
      <AlertList alerts={alerts} isLoading={isPending && isSignedIn} onEdit={editAlert} />
      <AlertHistory />
      {sheetProps && <AlertSheet {...sheetProps} />}
    </StackScreen>
  );
}

interface AlertListProps {
  readonly alerts: readonly StoredAlert[];
  /** An account may have alerts that this device has not downloaded yet. */
  readonly isLoading: boolean;
  readonly onEdit: (alert: StoredAlert) => void;
}

function AlertList({ alerts, isLoading, onEdit }: AlertListProps) {
  const max = TIER_RULES[useTier()].maxAlerts;
  if (alerts.length === 0) {
    if (isLoading) return <RowsSkeleton rowCount={3} />;
    return (
      <EmptyState
        icon={BellRing}
        title={getText('alerts.empty.title')}
        message={getText('alerts.empty.message')}
      />
    );
  }

  const count = alerts.filter(({ state }) => state !== 'locked').length;
  return (
    <>
      <NotificationsOffBanner />
      <Section
        title={getText('alerts.list.title')}
        footnote={getText('alerts.list.footnote')}
        trailing={
          <AppText variant="caption" color="secondary">
            {getText('alerts.list.usage', { count, max })}
          </AppText>
        }
      >
        <RowGroup>
          {alerts.map((alert) => (
            <AlertRow key={alert.id} alert={alert} onEdit={onEdit} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
