import { splitIntoChunks } from '@tickpane/core';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Button, Card } from '@/components/ui';
import { getText } from '@/i18n';
import { useTheme, type Tone } from '@/theme';

// A native text view is drawn into one bitmap, so the amount of text in each is bounded.
const PARAGRAPH_ENTRY_COUNT = 60;
const MAX_ENTRY_LENGTH = 80;

interface EntryGroupProps {
  readonly title: string;
  readonly tone?: Tone;
  readonly entries: readonly string[];
}

/** The entries of an imported file that share one outcome. */
export function EntryGroup({ title, tone, entries }: EntryGroupProps) {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;

  const visibleEntries = isExpanded ? entries : entries.slice(0, PARAGRAPH_ENTRY_COUNT);
  return (
    <Card className="gap-1.5">
      <View style={tw('flex-row items-center gap-3')}>
        <AppText role="heading" weight="semibold" className="flex-1">
          {title}
        </AppText>
        <Badge label={String(entries.length)} tone={tone} />
      </View>
      {splitIntoChunks(visibleEntries, PARAGRAPH_ENTRY_COUNT).map((paragraphEntries, index) => (
        <AppText key={index} variant="small" color="secondary">
          {paragraphEntries.map((entry) => entry.slice(0, MAX_ENTRY_LENGTH)).join(', ')}
        </AppText>
      ))}
      {visibleEntries.length < entries.length && (
        <Button
          label={getText('import.showAll', { count: entries.length })}
          variant="bare"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
