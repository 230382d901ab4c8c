import type { SymbolMatch } from '@tickpane/core';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { SymbolSearch } from '@/components/quotes/SymbolSearch';
import { OptionRow, Section, Sheet } from '@/components/ui';
import { getText } from '@/i18n';
import { useQuotesStore } from '@/stores/quotes';
import { useTheme } from '@/theme';

import { PickerButton } from './PickerButton';

const MAX_SUGGESTION_COUNT = 20;

interface SymbolFieldProps {
  readonly value: string;
  /** Suggested until the user types, and available offline. */
  readonly listedSymbols: readonly string[];
  readonly onChange: (symbol: string) => void;
}

export function SymbolField({ value, listedSymbols, onChange }: SymbolFieldProps) {
  const { tw } = useTheme();
  const [isSearching, setIsSearching] = useState(false);
  const quotes = useQuotesStore((state) => state.quotes);
  const suggestions = listedSymbols
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((symbol) => ({ symbol, name: quotes[symbol]?.name ?? '', exchange: '' }));

  function selectSymbol(symbol: string): void {
    setIsSearching(false);
    onChange(symbol);
  }

  function renderMatchList(title: string, matches: readonly SymbolMatch[]) {
    return (
      <Section title={title}>
        <View role="radiogroup" aria-label={title}>
          {matches.map(({ symbol, name, exchange }) => (
            <OptionRow
              key={symbol}
              title={symbol}
              caption={[name, exchange].filter(Boolean).join(' · ')}
              isSelected={symbol === value}
              onPress={() => selectSymbol(symbol)}
            />
          ))}
        </View>
      </Section>
    );
  }

  return (
    <>
      <PickerButton
        label={getText('configure.symbol')}
        value={value}
        icon={Search}
        isExpanded={isSearching}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <Sheet title={getText('configure.chooseSymbol')} onClose={() => setIsSearching(false)}>
          <View style={tw('min-h-80 gap-4')}>
            <SymbolSearch
              renderMatches={(matches) => renderMatchList(getText('search.results'), matches)}
              onUseTypedSymbol={selectSymbol}
            >
              {suggestions.length > 0 &&
                renderMatchList(getText('configure.listedSymbols'), suggestions)}
            </SymbolSearch>
          </View>
        </Sheet>
      )}
    </>
  );
}
