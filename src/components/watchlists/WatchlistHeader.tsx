import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertsButton } from '@/components/alerts/AlertsButton';
import { LightStatusBar } from '@/components/shell/LightStatusBar';
import { AppText, Icon, Touchable } from '@/components/ui';
import { getText } from '@/i18n';
import { showListLimitToast } from '@/lib/watchlistActions';
import { canCreateWatchlist, createWatchlist } from '@/stores/watchlists';
import { useTheme } from '@/theme';

import { WatchlistNameSheet } from './WatchlistNameSheet';
import { WatchlistPickerSheet } from './WatchlistPickerSheet';

export function WatchlistHeader({ listName }: { readonly listName: string | undefined }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState<'picker' | 'create' | null>(null);
  const title = listName ?? getText('tabs.watchlists');

  function startCreatingList(): void {
    const isAllowed = canCreateWatchlist();
    setOpenSheet(isAllowed ? 'create' : null);
    if (!isAllowed) showListLimitToast();
  }

  return (
    <View style={[tw('gap-3 rounded-b-3xl bg-header px-4 pb-4'), { paddingTop: insets.top + 12 }]}>
      <LightStatusBar />
      <View style={tw('flex-row items-center justify-between gap-3')}>
        <Touchable
          label={`${title}, ${getText('watchlists.choose')}`}
          onPress={() => setOpenSheet('picker')}
          className="shrink flex-row items-center gap-1.5 rounded-full bg-header-control pl-4 pr-3"
        >
          <AppText variant="heading" color="on-header" numberOfLines={1} className="shrink">
            {title}
          </AppText>
          <Icon icon={ChevronDown} size={18} color="on-header" strokeWidth={2.6} />
        </Touchable>
        <AlertsButton variant="header" />
      </View>
      <Touchable
        label={getText('search.label')}
        onPress={() => router.push('/search')}
        className="flex-row items-center gap-2 rounded-xl bg-surface px-3.5"
        pressedClassName="bg-muted"
      >
        <Icon icon={Search} size={18} color="secondary" />
        <AppText color="secondary">{getText('search.label')}</AppText>
      </Touchable>

      {openSheet === 'picker' && (
        <WatchlistPickerSheet onCreate={startCreatingList} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'create' && (
        <WatchlistNameSheet
          title={getText('watchlists.new')}
          submitLabel={getText('watchlists.create')}
          onSubmit={createWatchlist}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
