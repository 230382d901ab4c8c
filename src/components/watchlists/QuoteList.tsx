import type { WatchlistItem } from '@tickpane/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList, RefreshControl } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useTabBarInset } from '@/components/shell/FloatingTabBar';
import { Button } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { getText } from '@/i18n';
import { refreshAll } from '@/lib/refresh/refreshAll';
import { useQuotesStore } from '@/stores/quotes';
import { useTheme } from '@/theme';

import { QuoteRow } from './QuoteRow';
import { getLaggingSymbols } from './quoteTimes';

export function QuoteList({ items }: { readonly items: readonly WatchlistItem[] }) {
  const { tw } = useTheme();
  const paddingBottom = useTabBarInset();
  const refreshProps = usePullToRefresh(refreshAll);
  const laggingSymbols = useQuotesStore(
    useShallow(({ quotes }) => getLaggingSymbols(items, quotes)),
  );

  return (
    <FlatList
      data={items}
      windowSize={5}
      renderItem={({ item, index }) => (
        <QuoteRow
          symbol={item.symbol}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          isLagging={laggingSymbols.includes(item.symbol)}
        />
      )}
      ListFooterComponent={AddSymbolButton}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[tw('px-4'), { paddingBottom }]}
    />
  );
}

function AddSymbolButton() {
  return (
    <Button
      label={getText('watchlists.add')}
      icon={Plus}
      variant="bare"
      onPress={() => router.push('/search')}
      className="mt-3 min-h-13 rounded-2xl border border-dashed border-line-strong"
    />
  );
}
