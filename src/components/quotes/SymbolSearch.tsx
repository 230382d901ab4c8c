import {
  isValidSymbol,
  MAX_SEARCH_QUERY_LENGTH,
  normalizeSymbol,
  type SymbolMatch,
} from '@tickpane/core';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { Button, EmptyState, ErrorState, RowsSkeleton, TextField } from '@/components/ui';
import { useSymbolSearch } from '@/hooks/useSymbolSearch';
import { getText } from '@/i18n';

interface SymbolSearchProps {
  readonly renderMatches: (matches: readonly SymbolMatch[]) => ReactNode;
  /** Offered when the search fails and the typed text is a valid symbol. */
  readonly onUseTypedSymbol: (symbol: string) => void;
}

/** A search field with its results. `children` are shown while the field is empty. */
export function SymbolSearch({ children, ...resultProps }: PropsWithChildren<SymbolSearchProps>) {
  const [query, setQuery] = useState('');
  return (
    <>
      <TextField
        label={getText('search.placeholder')}
        isLabelHidden
        icon={Search}
        placeholder={getText('search.placeholder')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {query.trim() ? <SearchResults query={query} {...resultProps} /> : children}
    </>
  );
}

function SearchResults({
  query,
  renderMatches,
  onUseTypedSymbol,
}: SymbolSearchProps & { readonly query: string }) {
  const { data: matches, error, refetch } = useSymbolSearch(query);
  const symbol = normalizeSymbol(query);

  if (error) {
    return (
      <>
        <ErrorState
          isCompact
          title={getText('search.errorTitle')}
          error={error}
          onRetry={refetch}
        />
        {isValidSymbol(symbol) && (
          <Button
            label={getText('search.addTyped', { symbol })}
            variant="outlined"
            onPress={() => onUseTypedSymbol(symbol)}
          />
        )}
      </>
    );
  }
  if (!matches) return <RowsSkeleton rowCount={4} />;
  if (matches.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={SearchX}
        title={getText('search.noResults.title')}
        message={getText('search.noResults.message')}
      />
    );
  }
  return renderMatches(matches);
}
