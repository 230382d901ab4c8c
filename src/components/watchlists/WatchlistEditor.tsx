import type { Watchlist, WatchlistItem } from '@tickpane/core';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { useTabBarInset } from '@/components/shell/FloatingTabBar';
import { AppText, Button, Icon, IconButton } from '@/components/ui';
import { getText } from '@/i18n';
import { playHaptic } from '@/lib/haptics';
import {
  deleteWatchlistWithUndo,
  removeItemWithUndo,
  shareWatchlist,
} from '@/lib/watchlistActions';
import { moveItem, renameWatchlist } from '@/stores/watchlists';
import { useTheme } from '@/theme';

import { getListRowClasses } from './listRowClasses';
import { MoveButtons } from './MoveButtons';
import { WatchlistNameSheet } from './WatchlistNameSheet';

interface WatchlistEditorProps {
  readonly watchlist: Watchlist;
}

export function WatchlistEditor({ watchlist }: WatchlistEditorProps) {
  const { tw } = useTheme();
  const paddingBottom = useTabBarInset();
  const { items } = watchlist;

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const item = items[from];
    if (item) moveItem(item, to);
  }

  return (
    <>
      <ListActions watchlist={watchlist} />
      <ReorderableList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <EditorRow item={item} isLast={index === items.length - 1} />
        )}
        onReorder={handleReorder}
        style={tw('flex-1')}
        contentContainerStyle={[tw('px-4'), { paddingBottom }]}
      />
    </>
  );
}

function ListActions({ watchlist }: WatchlistEditorProps) {
  const { tw } = useTheme();
  const [isRenaming, setIsRenaming] = useState(false);
  const buttonProps = { size: 'small', variant: 'tinted', className: 'grow' } as const;
  return (
    <View style={tw('flex-row flex-wrap gap-2 px-4 pb-3')}>
      <Button
        {...buttonProps}
        label={getText('watchlists.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <Button
        {...buttonProps}
        label={getText('watchlists.share')}
        isDisabled={watchlist.items.length === 0}
        onPress={() => shareWatchlist(watchlist)}
      />
      <Button
        {...buttonProps}
        label={getText('watchlists.delete')}
        variant="danger"
        onPress={() => deleteWatchlistWithUndo(watchlist)}
      />
      {isRenaming && (
        <WatchlistNameSheet
          title={getText('watchlists.renameTitle')}
          submitLabel={getText('common.save')}
          initialName={watchlist.name}
          onSubmit={(name) => renameWatchlist(watchlist.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

function EditorRow({ item, isLast }: { readonly item: WatchlistItem; readonly isLast: boolean }) {
  const { tw } = useTheme();
  const startDrag = useReorderableDrag();
  const { symbol, position } = item;

  function handleGrab(): void {
    playHaptic('medium');
    startDrag();
  }

  return (
    <View style={tw(getListRowClasses(position === 0, isLast), 'min-h-14 px-1')}>
      <IconButton
        icon={CircleMinus}
        variant="danger"
        label={getText('watchlists.remove', { name: symbol })}
        onPress={() => removeItemWithUndo(item)}
      />
      <AppText variant="subheading" className="min-w-0 flex-1">
        {symbol}
      </AppText>
      <MoveButtons
        name={symbol}
        index={position}
        isLast={isLast}
        onMove={(toIndex) => moveItem(item, toIndex)}
      />
      {/* Hidden from screen readers, which reorder with the arrows. */}
      <Pressable
        testID={`drag-handle-${symbol}`}
        aria-hidden
        tabIndex={-1}
        onPressIn={handleGrab}
        style={tw('h-11 w-11 items-center justify-center')}
      >
        <Icon icon={GripVertical} color="secondary" />
      </Pressable>
    </View>
  );
}
