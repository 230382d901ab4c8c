import {
  MAX_WATCHLIST_NAME_LENGTH,
  SKIP_REASONS,
  TIER_RULES,
  WatchlistNameSchema,
} from '@tickpane/core';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';

import { StackScreen } from '@/components/shell/Screen';
import { Button, ChipGroup, EmptyState, Section, TextField, type Choice } from '@/components/ui';
import { getPluralText, getText } from '@/i18n';
import { navigateBack } from '@/lib/navigation';
import type { ImportPreview } from '@/stores/importPreview';
import { useTier } from '@/stores/session';
import { showToast } from '@/stores/toast';
import {
  addSymbols,
  createWatchlist,
  previewAddSymbols,
  selectWatchlist,
  useSelectedWatchlist,
  useWatchlistsStore,
} from '@/stores/watchlists';
import { useTheme } from '@/theme';

import { EntryGroup } from './EntryGroup';

export function ImportPreviewScreen({ sourceName, list }: ImportPreview) {
  const { tw } = useTheme();
  const limits = TIER_RULES[useTier()];
  const watchlists = useWatchlistsStore((state) => state.watchlists);
  const selectedWatchlist = useSelectedWatchlist();
  // Null means a new list.
  const [targetId, setTargetId] = useState(selectedWatchlist?.id ?? null);
  const [newListName, setNewListName] = useState(getText('import.defaultListName'));

  const target = watchlists.find(({ id }) => id === targetId);
  const { added, duplicates, overLimit } = previewAddSymbols(target?.items ?? [], list.symbols);
  const choices: Choice<string | null>[] = watchlists.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  if (watchlists.length < limits.maxWatchlists)
    choices.push({ value: null, label: getText('watchlists.new') });

  function importSymbols(): void {
    const watchlist = target ?? createWatchlist(newListName);
    if (!watchlist) return;
    addSymbols(watchlist.id, added);
    selectWatchlist(watchlist.id);
    showToast({
      kind: 'success',
      message: getPluralText('import.done', added.length, { name: watchlist.name }),
    });
    router.dismissTo('/');
  }

  const footer = (
    <>
      {added.length > 0 && (
        <Button
          label={getPluralText('import.submit', added.length)}
          isDisabled={!target && !v.is(WatchlistNameSchema, newListName)}
          onPress={importSymbols}
        />
      )}
      <Button
        label={getText('import.changeSource')}
        variant="bare"
        size="small"
        onPress={navigateBack}
      />
    </>
  );

  return (
    <StackScreen title={getText('import.title')} subtitle={sourceName} footer={footer}>
      {list.symbols.length === 0 ? (
        <EmptyState
          isCompact
          icon={SearchX}
          title={getText('import.noSymbols.title')}
          message={getText('import.noSymbols.message')}
        />
      ) : (
        <Section title={getText('import.destination')}>
          {watchlists.length > 0 && (
            <ChipGroup
              label={getText('import.destination')}
              choices={choices}
              value={targetId}
              onChange={setTargetId}
            />
          )}
          {!target && (
            <TextField
              label={getText('watchlists.name')}
              value={newListName}
              onChangeText={setNewListName}
              maxLength={MAX_WATCHLIST_NAME_LENGTH}
            />
          )}
        </Section>
      )}
      <View style={tw('gap-3')}>
        <EntryGroup title={getText('import.group.added')} tone="success" entries={added} />
        <EntryGroup
          title={getText('import.group.overLimit', { limit: limits.maxSymbolsPerWatchlist })}
          tone="warning"
          entries={overLimit}
        />
        <EntryGroup title={getText('import.group.duplicates')} entries={duplicates} />
        {SKIP_REASONS.map((reason) => (
          <EntryGroup
            key={reason}
            title={getText(`import.group.${reason}`)}
            entries={list.skipped
              .filter((entry) => entry.reason === reason)
              .map((entry) => entry.text)}
          />
        ))}
      </View>
    </StackScreen>
  );
}
