import { StockAlertsSection } from '@/components/alerts/StockAlertsSection';
import { ChartCard } from '@/components/chart/ChartCard';
import { NewsList } from '@/components/news/NewsList';
import { StackScreen } from '@/components/shell/Screen';
import { Disclaimer, ErrorState, Section } from '@/components/ui';
import { refetchMarketData, useQuoteDetail, useQuotePolling } from '@/hooks/useMarketData';
import { getText } from '@/i18n';
import { hasStatus } from '@/lib/api/errors';
import { useQuote } from '@/stores/quotes';

import { AddToListButton } from './AddToListButton';
import { KeyStats } from './KeyStats';
import { QuoteSummary } from './QuoteSummary';
import { UnknownSymbolScreen } from './UnknownSymbolScreen';

export function StockScreen({ symbol }: { readonly symbol: string }) {
  const quote = useQuote(symbol);
  const { isPending } = useQuotePolling([symbol]);
  const { data: detail, error } = useQuoteDetail(symbol);
  const hasFailed = !quote && !isPending && error !== null;
  if (hasFailed && hasStatus(error, 404)) return <UnknownSymbolScreen text={symbol} />;

  return (
    <StackScreen
      title={symbol}
      subtitle={quote?.name}
      actions={<AddToListButton symbol={symbol} />}
      onRefresh={refetchMarketData}
    >
      {hasFailed ? (
        <ErrorState
          error={error}
          title={getText('stock.errorTitle', { symbol })}
          onRetry={refetchMarketData}
        />
      ) : (
        <>
          <QuoteSummary quote={quote} detail={detail} isPending={isPending} />
          <ChartCard symbol={symbol} currency={quote?.currency ?? null} />
          {quote && <KeyStats quote={quote} detail={detail} />}
          <StockAlertsSection symbol={symbol} />
          <Section title={getText('stock.news')}>
            <NewsList symbol={symbol} />
          </Section>
          <Disclaimer />
        </>
      )}
    </StackScreen>
  );
}
