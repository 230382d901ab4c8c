import {
  formatMonthDay,
  formatTimestamp,
  resolveMarketState,
  type MarketState,
  type MarketStatus,
} from '@tickpane/core';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { View } from 'react-native';

import { AppText, Card, Row, RowsSkeleton } from '@/components/ui';
import { useMarketStatus } from '@/hooks/useMarketData';
import { getText } from '@/i18n';
import { useTimeContext } from '@/stores/currentTime';
import { useTheme, type Tone } from '@/theme';

import { SessionBar } from './SessionBar';

const STATE_ICONS: Record<MarketState, { icon: LucideIcon; tone: Tone }> = {
  pre: { icon: Sunrise, tone: 'warning' },
  open: { icon: Sun, tone: 'accent' },
  post: { icon: Sunset, tone: 'warning' },
  closed: { icon: Moon, tone: 'neutral' },
};

export function MarketStatusBanner() {
  const { tw } = useTheme();
  const time = useTimeContext();
  const { data: status, error } = useMarketStatus();
  const current = status && resolveMarketState(status, time.now);
  if (!current) return error ? <UnknownStatus /> : <RowsSkeleton rowCount={1} />;

  const session = status.sessions.find(({ postClose }) => Date.parse(postClose) > time.now);
  const nextChange = formatTimestamp(current.nextChange, time);
  return (
    <Card className="p-1">
      <Row
        {...STATE_ICONS[current.state]}
        title={getText(`market.state.${current.state}`)}
        caption={getText(`market.next.${current.nextState}`, { time: nextChange })}
      />
      <View style={tw('gap-2 px-3 pb-2')}>
        {session && <SessionBar session={session} />}
        <HolidayNote status={status} />
      </View>
    </Card>
  );
}

/** Names a holiday that falls among the scheduled sessions. */
function HolidayNote({ status: { nextHoliday, sessions } }: { readonly status: MarketStatus }) {
  if (!nextHoliday || !sessions.some(({ date }) => date > nextHoliday.date)) return null;
  const date = formatMonthDay(nextHoliday.date);
  return (
    <AppText variant="caption" color="secondary" className="text-center">
      {getText('market.holiday', { date, name: nextHoliday.name })}
    </AppText>
  );
}

function UnknownStatus() {
  return (
    <Card className="p-1">
      <Row
        icon={Clock}
        tone="neutral"
        title={getText('market.unknown.title')}
        caption={getText('market.unknown.message')}
      />
    </Card>
  );
}
