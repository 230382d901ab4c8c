import {
  ALLOCATION_SORT_FIELDS,
  formatPercent,
  formatSignedPercent,
  sortAllocation,
  type AllocationEntry,
  type AllocationSort,
  type Portfolio,
} from '@tickpane/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { View } from 'react-native';

import { ChangeBadge } from '@/components/quotes/ChangeBadge';
import { AppText, Button, RowGroup, Section, SegmentedControl } from '@/components/ui';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useIsQuoteStale } from '@/hooks/useIsQuoteStale';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { HoldingSheet } from './HoldingSheet';
import { ValueRow } from './ValueRow';

const COLLAPSED_ROW_COUNT = 12;
const CHANGE_COLUMN_CLASSES = 'min-w-[72px]';

type ChangeField = 'dayGainPct' | 'gainPct';

export function HoldingsSection({ portfolio }: { readonly portfolio: Portfolio }) {
  const [sort, setSort] = useState<AllocationSort>({ field: 'marketValue', isDescending: true });
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const entries = sortAllocation(portfolio.allocation, sort);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
  const selectedEntry = entries.find(({ id }) => id === selectedId);
  const changeField = sort.field === 'gainPct' ? 'gainPct' : 'dayGainPct';

  return (
    <Section title={getText('portfolio.holdings')}>
      <SortControl sort={sort} onChange={setSort} />
      <RowGroup>
        <ColumnHeaders changeField={changeField} />
        {visibleEntries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            portfolio={portfolio}
            changeField={changeField}
            onPress={() => setSelectedId(entry.id)}
          />
        ))}
        {visibleEntries.length < entries.length && (
          <Button
            label={getText('portfolio.holdings.showAll', { count: entries.length })}
            variant="bare"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {selectedEntry && (
        <HoldingSheet
          entry={selectedEntry}
          portfolio={portfolio}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}

interface SortControlProps {
  readonly sort: AllocationSort;
  readonly onChange: (sort: AllocationSort) => void;
}

/** Pressing the selected column again reverses the order. */
function SortControl({ sort, onChange }: SortControlProps) {
  const choices = ALLOCATION_SORT_FIELDS.map((value) => {
    const label = getText(`portfolio.holdings.${value}`);
    if (value !== sort.field) return { value, label };
    const direction = sort.isDescending ? 'descending' : 'ascending';
    const spokenLabel = getText(`portfolio.holdings.${direction}`, { column: label });
    return { value, label, spokenLabel, icon: sort.isDescending ? ArrowDown : ArrowUp };
  });

  return (
    <SegmentedControl
      label={getText('portfolio.holdings.sort')}
      choices={choices}
      value={sort.field}
      onChange={(field) =>
        onChange({
          field,
          isDescending: field === sort.field ? !sort.isDescending : field !== 'symbol',
        })
      }
    />
  );
}

function ColumnHeaders({ changeField }: { readonly changeField: ChangeField }) {
  const { tw } = useTheme();
  const textProps = { variant: 'caption', color: 'secondary' } as const;
  return (
    <View aria-hidden style={tw('flex-row gap-2.5 px-4 py-2')}>
      <AppText {...textProps} className="flex-1">
        {getText('portfolio.holdings.symbol')}
      </AppText>
      <AppText {...textProps}>{getText('portfolio.holdings.valueAndShare')}</AppText>
      <AppText {...textProps} className={[CHANGE_COLUMN_CLASSES, 'text-center']}>
        {getText(`portfolio.holdings.${changeField}`)}
      </AppText>
    </View>
  );
}

interface EntryRowProps {
  readonly entry: AllocationEntry;
  readonly portfolio: Portfolio;
  readonly changeField: ChangeField;
  readonly onPress: () => void;
}

function EntryRow({ entry, portfolio, changeField, onPress }: EntryRowProps) {
  const { formatAmount } = useAmountFormat();
  const isStale = useIsQuoteStale(portfolio);
  const change = entry[changeField];
  return (
    <ValueRow
      title={entry.symbol}
      caption={entry.name}
      value={formatAmount(entry.marketValue, portfolio.currency)}
      valueCaption={entry.percent ? formatPercent(entry.percent) : undefined}
      trailing={
        <ChangeBadge
          changePct={change}
          isStale={isStale}
          className={[CHANGE_COLUMN_CLASSES, 'justify-center']}
        />
      }
      trailingLabel={getText(`portfolio.holdings.${changeField}.spoken`, {
        change: formatSignedPercent(change),
      })}
      onPress={onPress}
    />
  );
}
