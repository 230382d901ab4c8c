import { router, useIsFocused } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useTabBarInset } from '@/components/shell/FloatingTabBar';
import { StatusBanners } from '@/components/shell/StatusBanners';
import { Button, EmptyState } from '@/components/ui';
import { getText } from '@/i18n';
import { useSelectedWatchlist } from '@/stores/watchlists';
import { useTheme } from '@/theme';

import { QuoteList } from './QuoteList';
import { WatchlistEditor } from './WatchlistEditor';
import { WatchlistHeader } from './WatchlistHeader';
import { WatchlistToolbar } from './WatchlistToolbar';

export function WatchlistsScreen() {
  const { tw } = useTheme();
  const latestWatchlist = useSelectedWatchlist();
  const deferredWatchlist = useDeferredValue(latestWatchlist);
  // While another screen covers the list, that screen's response to a tap renders first.
  const watchlist = useIsFocused() ? latestWatchlist : deferredWatchlist;
  // Holding the id ends edit mode when another list is selected.
  const [editedId, setEditedId] = useState<string | null>(null);
  const isEditing = watchlist?.id === editedId;
  const items = watchlist?.items ?? [];

  return (
    <View style={tw('flex-1 bg-canvas')}>
      <WatchlistHeader listName={watchlist?.name} />
      <StatusBanners />
      {watchlist && (
        <WatchlistToolbar
          items={items}
          isEditing={isEditing}
          onToggleEditing={() => setEditedId(isEditing ? null : watchlist.id)}
        />
      )}
      {isEditing && <WatchlistEditor watchlist={watchlist} />}
      {!isEditing &&
        (items.length > 0 ? <QuoteList key={watchlist?.id} items={items} /> : <EmptyWatchlist />)}
    </View>
  );
}

function EmptyWatchlist() {
  const { tw } = useTheme();
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView contentContainerStyle={[tw('grow'), { paddingBottom }]}>
      <EmptyState
        icon={ChartLine}
        title={getText('watchlists.empty.title')}
        message={getText('watchlists.empty.message')}
      >
        <Button
          label={getText('watchlists.add')}
          icon={Plus}
          onPress={() => router.push('/search')}
        />
        <Button
          label={getText('import.title')}
          icon={FileUp}
          variant="tinted"
          onPress={() => router.push('/import')}
        />
      </EmptyState>
    </ScrollView>
  );
}
