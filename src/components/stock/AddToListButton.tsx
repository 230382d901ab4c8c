import type { Watchlist, WatchlistItem } from '@tickpane/core';
import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, OptionRow, Sheet } from '@/components/ui';
import { getPluralText, getText } from '@/i18n';
import { addSymbolWithToast, removeItemWithUndo } from '@/lib/watchlistActions';
import { useWatchlistsStore } from '@/stores/watchlists';
import { useTheme } from '@/theme';

/** Adds `symbol` at once when there is no list to choose, and otherwise opens a sheet of lists. */
export function AddToListButton({ symbol }: { readonly symbol: string }) {
  const { tw } = useTheme();
  const watchlists = useWatchlistsStore((state) => state.watchlists);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isListed = watchlists.some((watchlist) => findItem(watchlist, symbol));
  const closeSheet = (): void => setIsSheetOpen(false);

  function handlePress(): void {
    if (isListed || watchlists.length > 1) setIsSheetOpen(true);
    else addSymbolWithToast(symbol, watchlists[0]);
  }

  function toggleMembership(watchlist: Watchlist): void {
    const item = findItem(watchlist, symbol);
    if (item) removeItemWithUndo(item);
    else addSymbolWithToast(symbol, watchlist);
  }

  return (
    <>
      <IconButton
        icon={isListed ? ListCheck : ListPlus}
        variant={isListed ? 'plain' : 'tinted'}
        label={getText(isListed ? 'stock.lists.edit' : 'stock.lists.add', { symbol })}
        onPress={handlePress}
      />
      {isSheetOpen && (
        <Sheet
          title={getText('stock.lists.title', { symbol })}
          onClose={closeSheet}
          footer={<Button label={getText('common.done')} onPress={closeSheet} />}
        >
          <View style={tw('gap-1')}>
            {watchlists.map((watchlist) => (
              <OptionRow
                key={watchlist.id}
                role="checkbox"
                title={watchlist.name}
                caption={getPluralText('watchlists.symbolCount', watchlist.items.length)}
                isSelected={findItem(watchlist, symbol) !== undefined}
                onPress={() => toggleMembership(watchlist)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function findItem(watchlist: Watchlist, symbol: string): WatchlistItem | undefined {
  return watchlist.items.find((item) => item.symbol === symbol);
}
