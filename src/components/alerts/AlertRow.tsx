import { describeAlertRule, formatRuleValue, formatTimestamp, getAlertRule } from '@tickpane/core';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Badge, IconButton, IconDisc, Touchable } from '@/components/ui';
import { useIsQuoteStale } from '@/hooks/useIsQuoteStale';
import { getText } from '@/i18n';
import { deleteAlertWithUndo, toggleAlertPause } from '@/lib/alerts/alertActions';
import { openPlans } from '@/lib/navigation';
import type { StoredAlert } from '@/stores/alerts';
import { useIsOffline } from '@/stores/connectivity';
import { useTimeContext } from '@/stores/currentTime';
import { useQuote } from '@/stores/quotes';
import { useTheme, type Tone } from '@/theme';

import { COMPARATOR_STYLES } from './comparators';

const STATUS_TONES = {
  active: 'success',
  triggered: 'accent',
  paused: 'neutral',
  locked: 'accent',
  saving: 'warning',
  pausing: 'warning',
} satisfies Record<string, Tone>;
type AlertStatus = keyof typeof STATUS_TONES;

interface AlertRowProps {
  readonly alert: StoredAlert;
  readonly onEdit: (alert: StoredAlert) => void;
}

export function AlertRow({ alert, onEdit }: AlertRowProps) {
  const quote = useQuote(alert.symbol);
  const detail = useStatusDetail(alert);

  if (alert.state === 'locked') {
    const label = getText('alerts.deleteRule', { rule: alert.symbol });
    return (
      <RowLayout
        disc={{ icon: Lock, tone: 'neutral' }}
        title={alert.symbol}
        status="locked"
        onPress={openPlans}
        action={
          <IconButton icon={Trash} label={label} onPress={() => deleteAlertWithUndo(alert)} />
        }
      />
    );
  }

  const rule = describeAlertRule(getAlertRule(alert), quote?.currency ?? null);
  const { icon, tone } = COMPARATOR_STYLES[alert.comparator];
  return (
    <RowLayout
      disc={{ icon, tone: alert.isPaused ? 'neutral' : tone }}
      title={rule}
      sentence={alert.text}
      status={getStatus(alert)}
      detail={detail}
      onPress={() => onEdit(alert)}
      action={
        <IconButton
          icon={alert.isPaused ? Play : Pause}
          label={getText(alert.isPaused ? 'alerts.resumeRule' : 'alerts.pauseRule', { rule })}
          onPress={() => (alert.splitRatio ? onEdit(alert) : toggleAlertPause(alert))}
        />
      }
    />
  );
}

function getStatus({ pendingUpload, isPaused, state }: StoredAlert): AlertStatus {
  if (!pendingUpload || (isPaused && state === 'paused')) return state;
  return isPaused ? 'pausing' : 'saving';
}

function useStatusDetail(alert: StoredAlert): string | null {
  const { symbol, splitRatio, lastTriggeredAt } = alert;
  const time = useTimeContext();
  const isOffline = useIsOffline();
  const quote = useQuote(symbol);
  const isStale = useIsQuoteStale(quote);

  if (alert.pendingUpload) return isOffline ? getText('alerts.detail.offline') : alert.uploadError;
  if (splitRatio) return getText('alerts.detail.split', { symbol, ratio: splitRatio });
  if (alert.state === 'triggered' && lastTriggeredAt) return formatTimestamp(lastTriggeredAt, time);
  if (!quote || isStale) return null;
  return getText('alerts.detail.now', { value: formatRuleValue(getAlertRule(alert), quote) });
}

interface RowLayoutProps {
  readonly disc: ComponentProps<typeof IconDisc>;
  readonly title: string;
  readonly sentence?: string | null;
  readonly status: AlertStatus;
  readonly detail?: string | null;
  readonly onPress: () => void;
  readonly action: ReactNode;
}

function RowLayout({ disc, title, sentence, status, detail, onPress, action }: RowLayoutProps) {
  const { tw } = useTheme();
  const statusLabel = getText(`alerts.status.${status}`);
  return (
    <View style={tw('flex-row items-center pr-1')}>
      <Touchable
        label={[title, statusLabel, detail].filter(Boolean).join(', ')}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        <IconDisc {...disc} />
        <View style={tw('flex-1 gap-1')}>
          <AppText weight="semibold">{title}</AppText>
          {sentence ? (
            <AppText variant="small" color="secondary" numberOfLines={2}>
              “{sentence}”
            </AppText>
          ) : null}
          <View style={tw('flex-row flex-wrap items-center gap-x-2 gap-y-1')}>
            <Badge label={statusLabel} tone={STATUS_TONES[status]} />
            {detail ? (
              <AppText variant="small" color="secondary" className="shrink">
                {detail}
              </AppText>
            ) : null}
          </View>
        </View>
      </Touchable>
      {action}
    </View>
  );
}
