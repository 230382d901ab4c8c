import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, OptionRow, Row, Sheet } from '@/components/ui';
import { getPluralText, getText } from '@/i18n';
import {
  moveWatchlist,
  selectWatchlist,
  useSelectedWatchlist,
  useWatchlistsStore,
} from '@/stores/watchlists';
import { useTheme } from '@/theme';

import { MoveButtons } from './MoveButtons';

interface WatchlistPickerSheetProps {
  readonly onCreate: () => void;
  readonly onClose: () => void;
}

export function WatchlistPickerSheet({ onCreate, onClose }: WatchlistPickerSheetProps) {
  const { tw } = useTheme();
  const watchlists = useWatchlistsStore((state) => state.watchlists);
  const selectedId = useSelectedWatchlist()?.id;
  const [isReordering, setIsReordering] = useState(false);

  function chooseWatchlist(watchlistId: string): void {
    selectWatchlist(watchlistId);
    onClose();
  }

  const footer = (
    <View style={tw('flex-row flex-wrap gap-2')}>
      {watchlists.length > 1 && (
        <Button
          label={getText(isReordering ? 'common.done' : 'watchlists.picker.reorder')}
          icon={isReordering ? undefined : ArrowUpDown}
          variant="tinted"
          onPress={() => setIsReordering(!isReordering)}
          className="grow"
        />
      )}
      <Button label={getText('watchlists.new')} icon={Plus} onPress={onCreate} className="grow" />
    </View>
  );

  return (
    <Sheet title={getText('watchlists.picker.title')} onClose={onClose} footer={footer}>
      <View>
        {watchlists.length === 0 && (
          <AppText color="secondary">{getText('watchlists.picker.empty')}</AppText>
        )}
        {watchlists.map((watchlist, index) => {
          const { id, name, items } = watchlist;
          const content = {
            title: name,
            caption: getPluralText('watchlists.symbolCount', items.length),
          };
          const moveButtons = (
            <MoveButtons
              name={name}
              index={index}
              isLast={index === watchlists.length - 1}
              onMove={(toIndex) => moveWatchlist(watchlist, toIndex)}
            />
          );
          return isReordering ? (
            <Row key={id} {...content} trailing={moveButtons} />
          ) : (
            <OptionRow
              key={id}
              {...content}
              isSelected={id === selectedId}
              onPress={() => chooseWatchlist(id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
