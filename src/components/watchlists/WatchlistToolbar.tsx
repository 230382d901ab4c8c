import { formatTimestamp, toInstant, type WatchlistItem } from '@tickpane/core';
import { View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { getPluralText, getText } from '@/i18n';
import { useTimeContext } from '@/stores/currentTime';
import { useQuotesStore } from '@/stores/quotes';
import { useTheme } from '@/theme';

import { getNewestQuoteTime } from './quoteTimes';

interface WatchlistToolbarProps {
  readonly items: readonly WatchlistItem[];
  readonly isEditing: boolean;
  readonly onToggleEditing: () => void;
}

export function WatchlistToolbar({ items, isEditing, onToggleEditing }: WatchlistToolbarProps) {
  const { tw } = useTheme();
  const timeContext = useTimeContext();
  const newestTime = useQuotesStore(({ quotes }) => getNewestQuoteTime(items, quotes));

  const summaryParts = [getPluralText('watchlists.symbolCount', items.length)];
  if (newestTime !== null) {
    summaryParts.push(
      getText('quote.asOf', { time: formatTimestamp(toInstant(newestTime), timeContext) }),
    );
  }

  return (
    <View style={tw('flex-row items-center pl-5 pr-2 pt-1')}>
      <AppText variant="small" weight="medium" color="secondary" className="flex-1">
        {summaryParts.join(' · ')}
      </AppText>
      <Button
        label={getText(isEditing ? 'common.done' : 'common.edit')}
        variant="bare"
        size="small"
        onPress={onToggleEditing}
      />
    </View>
  );
}
