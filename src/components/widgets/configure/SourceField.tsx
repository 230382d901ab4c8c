import {
  INDEX_SET_IDS,
  INDEX_SETS,
  resolveWidgetSourceRef,
  WIDGET_CATALOG,
  type WidgetOptions,
  type WidgetWatchlist,
} from '@tickpane/core';

import { ChipGroup } from '@/components/ui';
import { getText } from '@/i18n';

import { OptionField } from '../OptionField';
import { SymbolField } from './SymbolField';

const INDEX_SET_CHOICES = INDEX_SET_IDS.map((id) => ({ value: id, label: INDEX_SETS[id].name }));

interface SourceFieldProps {
  readonly options: WidgetOptions;
  readonly watchlists: readonly WidgetWatchlist[];
  readonly onChange: (sourceRef: string) => void;
}

/** Chooses the symbol, list or index set. Renders nothing for a type that has no source. */
export function SourceField({ options, watchlists, onChange }: SourceFieldProps) {
  const { sourceKind } = WIDGET_CATALOG[options.type];
  if (!sourceKind) return null;

  const value = resolveWidgetSourceRef(options, watchlists) ?? '';
  if (sourceKind === 'symbol') {
    const listedSymbols = [...new Set(watchlists.flatMap((list) => list.symbols))];
    return <SymbolField value={value} listedSymbols={listedSymbols} onChange={onChange} />;
  }

  const label = getText(`configure.${sourceKind}`);
  const watchlistChoices = watchlists.map(({ id, name }) => ({ value: id, label: name }));
  const choices = sourceKind === 'indexSet' ? INDEX_SET_CHOICES : watchlistChoices;
  if (choices.length === 0) {
    return <OptionField label={label} hint={getText('configure.noWatchlist')} />;
  }
  return (
    <OptionField label={label}>
      <ChipGroup label={label} choices={choices} value={value} onChange={onChange} />
    </OptionField>
  );
}
