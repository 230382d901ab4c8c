import type { SymbolMatch } from '@tickpane/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { SymbolSearch } from '@/components/quotes/SymbolSearch';
import { StackScreen } from '@/components/shell/Screen';
import { AppText, Button, IconDisc, RowGroup, Section, Touchable } from '@/components/ui';
import { getText } from '@/i18n';
import { navigateBack } from '@/lib/navigation';
import { addSymbolWithToast } from '@/lib/watchlistActions';
import { findSelectedWatchlist, useWatchlistsStore } from '@/stores/watchlists';
import { useTheme } from '@/theme';

const SUGGESTIONS: readonly SymbolMatch[] = [
  { symbol: '^GSPC', name: 'S&P 500', exchange: 'Index' },
  { symbol: 'AAPL', name: 'Apple Inc.', exchange: 'Nasdaq' },
  { symbol: 'MSFT', name: 'Microsoft Corporation', exchange: 'Nasdaq' },
  { symbol: 'NVDA', name: 'NVIDIA Corporation', exchange: 'Nasdaq' },
  { symbol: 'AMZN', name: 'Amazon.com, Inc.', exchange: 'Nasdaq' },
  { symbol: 'BTC-USD', name: 'Bitcoin USD', exchange: 'Crypto' },
];

export function SymbolSearchScreen() {
  const selectedName = useWatchlistsStore((state) => findSelectedWatchlist(state)?.name);
  const name = selectedName ?? getText('watchlists.defaultName');
  // The toast for each added symbol covers the header's Back button.
  const doneButton = (
    <Button label={getText('common.done')} variant="tinted" size="small" onPress={navigateBack} />
  );
  return (
    <StackScreen
      title={getText('search.title')}
      subtitle={getText('search.subtitle', { name })}
      footer={doneButton}
    >
      <SymbolSearch
        renderMatches={(matches) => (
          <MatchList title={getText('search.results')} matches={matches} />
        )}
        onUseTypedSymbol={addToSelectedList}
      >
        <MatchList title={getText('search.suggestions')} matches={SUGGESTIONS} />
      </SymbolSearch>
    </StackScreen>
  );
}

function addToSelectedList(symbol: string): void {
  addSymbolWithToast(symbol, findSelectedWatchlist(useWatchlistsStore.getState()));
}

interface MatchListProps {
  readonly title: string;
  readonly matches: readonly SymbolMatch[];
}

function MatchList({ title, matches }: MatchListProps) {
  return (
    <Section title={title}>
      <RowGroup>
        {matches.map((match) => (
          <MatchRow key={match.symbol} {...match} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MatchRow({ symbol, name, exchange }: SymbolMatch) {
  const { tw } = useTheme();
  const isInList = useWatchlistsStore((state) =>
    findSelectedWatchlist(state)?.items.some((item) => item.symbol === symbol),
  );
  return (
    <Touchable
      testID="symbol-match"
      label={[symbol, exchange, name, ...(isInList ? [getText('search.inList')] : [])].join(', ')}
      onPress={() => addToSelectedList(symbol)}
      className="flex-row items-center gap-3 px-4 py-3"
      pressedClassName="bg-muted"
    >
      <View style={tw('flex-1')}>
        <View style={tw('flex-row flex-wrap items-baseline gap-x-2')}>
          <AppText variant="subheading">{symbol}</AppText>
          <AppText variant="caption" color="secondary">
            {exchange}
          </AppText>
        </View>
        <AppText variant="small" color="secondary" numberOfLines={2}>
          {name}
        </AppText>
      </View>
      <IconDisc
        icon={isInList ? Check : Plus}
        tone={isInList ? 'success' : 'accent'}
        size={32}
        strokeWidth={2.6}
      />
    </Touchable>
  );
}
