import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';

import { StackScreen } from '@/components/shell/Screen';
import { Button, EmptyState } from '@/components/ui';
import { getText } from '@/i18n';
import { selectWatchlist, useWatchlistsStore } from '@/stores/watchlists';

/** Selects the linked list and hands over to the Watchlists tab. */
export default function WatchlistLinkRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isKnown = useWatchlistsStore(({ watchlists }) => watchlists.some((list) => list.id === id));

  useFocusEffect(() => {
    if (!isKnown) return;
    selectWatchlist(id);
    router.dismissTo('/');
  });

  if (isKnown) return null;
  return (
    <StackScreen title={getText('tabs.watchlists')}>
      <EmptyState
        icon={ListX}
        title={getText('watchlists.unknown.title')}
        message={getText('watchlists.unknown.message')}
      >
        <Button label={getText('notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
