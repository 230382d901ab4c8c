import {
  getIndexSetSymbols,
  INDEX_SET_IDS,
  INDEX_SETS,
  splitIntoChunks,
  type IndexSetId,
} from '@tickpane/core';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ChipGroup } from '@/components/ui';
import { useQuotePolling } from '@/hooks/useMarketData';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { IndexCard } from './IndexCard';

const SET_CHOICES = INDEX_SET_IDS.map((id) => ({ value: id, label: INDEX_SETS[id].name }));

/** Above this text size a price needs the full width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export function IndexCards() {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [indexSetId, setIndexSetId] = useState<IndexSetId>('us');
  const { isPending } = useQuotePolling(getIndexSetSymbols(indexSetId));
  const columnCount = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;

  return (
    <View style={tw('gap-2')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={tw('-mx-4')}
        contentContainerStyle={tw('px-4')}
      >
        <ChipGroup
          label={getText('market.indexes')}
          choices={SET_CHOICES}
          value={indexSetId}
          onChange={setIndexSetId}
        />
      </ScrollView>
      {splitIntoChunks(INDEX_SETS[indexSetId].members, columnCount).map((members, rowIndex) => (
        <View key={rowIndex} style={tw('flex-row gap-2')}>
          {members.map((member) => (
            <IndexCard key={member.symbol} {...member} isPending={isPending} />
          ))}
        </View>
      ))}
    </View>
  );
}
