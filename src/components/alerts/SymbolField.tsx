import {
  formatPrice,
  isValidSymbol,
  MAX_SEARCH_QUERY_LENGTH,
  normalizeSymbol,
} from '@tickpane/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { ChangeBadge } from '@/components/quotes/ChangeBadge';
import {
  AppText,
  ChipGroup,
  FieldLabel,
  Icon,
  Row,
  RowGroup,
  RowsSkeleton,
  TextField,
  TouchableCard,
} from '@/components/ui';
import { useIsQuoteStale } from '@/hooks/useIsQuoteStale';
import { useSymbolSearch } from '@/hooks/useSymbolSearch';
import { getText } from '@/i18n';
import { getErrorText } from '@/lib/api/errors';
import { useQuote } from '@/stores/quotes';
import { useSelectedWatchlist } from '@/stores/watchlists';
import { useTheme } from '@/theme';

const MAX_MATCH_COUNT = 4;
const MAX_SUGGESTION_COUNT = 8;

interface SymbolFieldProps {
  readonly symbol: string | null;
  readonly onChange: (symbol: string | null) => void;
}

interface SelectProps {
  readonly onSelect: (symbol: string) => void;
}

export function SymbolField({ symbol, onChange }: SymbolFieldProps) {
  if (!symbol) return <SymbolSearch onSelect={onChange} />;
  return <SelectedSymbol symbol={symbol} onPress={() => onChange(null)} />;
}

function SelectedSymbol({
  symbol,
  onPress,
}: {
  readonly symbol: string;
  readonly onPress: () => void;
}) {
  const { tw } = useTheme();
  const quote = useQuote(symbol);
  const isStale = useIsQuoteStale(quote);
  return (
    <TouchableCard
      label={getText('alerts.form.symbol.change', { symbol })}
      onPress={onPress}
      className="min-h-[72px] flex-row items-center gap-3 py-3 pr-3"
    >
      <View style={tw('flex-1')}>
        <AppText variant="subheading">{symbol}</AppText>
        {quote && (
          <AppText variant="small" color="secondary" numberOfLines={1}>
            {quote.name}
          </AppText>
        )}
      </View>
      {quote && (
        <View style={tw('items-end gap-0.5')}>
          <AppText weight="bold" color={isStale ? 'secondary' : 'ink'} isNumeric>
            {formatPrice(quote.last, quote)}
          </AppText>
          <ChangeBadge changePct={quote.changePct} isStale={isStale} />
        </View>
      )}
      <Icon icon={ChevronDown} size={18} color="secondary" />
    </TouchableCard>
  );
}

function SymbolSearch({ onSelect }: SelectProps) {
  const { tw } = useTheme();
  const [query, setQuery] = useState('');
  return (
    // The minimum height stops the sheet from resizing with every keystroke.
    <View style={tw('min-h-64 gap-3')}>
      <TextField
        label={getText('alerts.form.symbol')}
        icon={Search}
        placeholder={getText('alerts.form.symbol.placeholder')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {query.trim() ? (
        <SymbolMatches query={query} onSelect={onSelect} />
      ) : (
        <WatchlistSuggestions onSelect={onSelect} />
      )}
    </View>
  );
}

function WatchlistSuggestions({ onSelect }: SelectProps) {
  const items = useSelectedWatchlist()?.items.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  if (items.length === 0) return null;
  const label = getText('alerts.form.symbol.suggestions');
  const choices = items.map(({ symbol }) => ({ value: symbol, label: symbol }));
  return (
    <View>
      <FieldLabel label={label} />
      <ChipGroup label={label} choices={choices} value="" onChange={onSelect} />
    </View>
  );
}

function SymbolMatches({ query, onSelect }: SelectProps & { readonly query: string }) {
  const { data: matches, error } = useSymbolSearch(query);
  const typedSymbol = normalizeSymbol(query);

  if (error && isValidSymbol(typedSymbol)) {
    const caption = getText('alerts.form.symbol.useTyped');
    return (
      <RowGroup>
        <Row title={typedSymbol} caption={caption} onPress={() => onSelect(typedSymbol)} />
      </RowGroup>
    );
  }
  if (error || matches?.length === 0) {
    return (
      <AppText role="status" variant="small" color="secondary">
        {error ? getErrorText(error) : getText('alerts.form.symbol.noMatches')}
      </AppText>
    );
  }
  if (!matches) return <RowsSkeleton rowCount={2} />;
  return (
    <RowGroup>
      {matches.slice(0, MAX_MATCH_COUNT).map(({ symbol, name, exchange }) => (
        <Row
          key={symbol}
          title={symbol}
          caption={`${name} · ${exchange}`}
          onPress={() => onSelect(symbol)}
        />
      ))}
    </RowGroup>
  );
}
