import Newspaper from 'lucide-react-native/icons/newspaper';

import { Card, EmptyState, ErrorState, RowGroup, RowsSkeleton } from '@/components/ui';
import { refetchMarketData, useNews } from '@/hooks/useMarketData';
import { getText } from '@/i18n';

import { NewsRow } from './NewsRow';

/** The news of `symbol`, or market news when it is omitted. */
export function NewsList({ symbol }: { readonly symbol?: string }) {
  const { data: news, error } = useNews(symbol);

  if (news?.length) {
    return (
      <RowGroup>
        {news.map((item) => (
          <NewsRow key={item.id} item={item} />
        ))}
      </RowGroup>
    );
  }
  if (!news && !error) return <RowsSkeleton rowCount={3} />;
  return (
    <Card className="p-0">
      {error ? (
        <ErrorState
          error={error}
          title={getText('news.errorTitle')}
          onRetry={refetchMarketData}
          isCompact
        />
      ) : (
        <EmptyState
          icon={Newspaper}
          tone="neutral"
          title={getText('news.empty.title')}
          message={getText('news.empty.message')}
          isCompact
        />
      )}
    </Card>
  );
}
