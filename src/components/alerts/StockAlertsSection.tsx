import BellPlus from 'lucide-react-native/icons/bell-plus';

import { Row, RowGroup, Section } from '@/components/ui';
import { useAlertEditor } from '@/hooks/useAlertEditor';
import { useAlerts } from '@/hooks/useAlerts';
import { getText } from '@/i18n';

import { AlertRow } from './AlertRow';
import { AlertSheet } from './AlertSheet';
import { NotificationsOffBanner } from './NotificationsOffBanner';

export function StockAlertsSection({ symbol }: { readonly symbol: string }) {
  const alerts = useAlerts().filter((alert) => alert.symbol === symbol);
  const { sheetProps, createAlert, editAlert } = useAlertEditor();
  return (
    <Section title={getText('alerts.title')}>
      {alerts.length > 0 && <NotificationsOffBanner />}
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onEdit={editAlert} />
        ))}
        <Row
          icon={BellPlus}
          title={getText('alerts.new')}
          caption={alerts.length === 0 ? getText('alerts.newForStock', { symbol }) : undefined}
          onPress={createAlert}
        />
      </RowGroup>
      {sheetProps && <AlertSheet {...sheetProps} symbol={symbol} />}
    </Section>
  );
}
