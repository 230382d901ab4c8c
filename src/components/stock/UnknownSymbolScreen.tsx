import { MAX_SEARCH_QUERY_LENGTH } from '@tickpane/core';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';

import { StackScreen } from '@/components/shell/Screen';
import { Button, EmptyState, Row, RowGroup, Section } from '@/components/ui';
import { useSymbolSearch } from '@/hooks/useSymbolSearch';
import { getText } from '@/i18n';

const MAX_SUGGESTION_COUNT = 3;

/** `text` comes from a link, so it need not be a well-formed symbol. */
export function UnknownSymbolScreen({ text }: { readonly text: string }) {
  const query = text.slice(0, MAX_SEARCH_QUERY_LENGTH);
  const { data: matches = [] } = useSymbolSearch(query);
  const suggestions = matches
    .filter(({ symbol }) => symbol !== text)
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <StackScreen title={query}>
      <EmptyState
        icon={SearchX}
        title={getText('stock.unknown.title', { symbol: query })}
        message={getText('stock.unknown.message')}
      >
        <Button
          label={getText('stock.unknown.search')}
          icon={Search}
          onPress={() => router.replace('/search')}
        />
      </EmptyState>
      {suggestions.length > 0 && (
        <Section title={getText('stock.unknown.similar')}>
          <RowGroup>
            {suggestions.map(({ symbol, name }) => (
              <Row
                key={symbol}
                title={symbol}
                caption={name}
                onPress={() => router.setParams({ symbol })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </StackScreen>
  );
}
