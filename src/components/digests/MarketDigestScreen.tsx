import { LATEST_DIGEST_ID } from '@tickpane/core';
import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';

import { StackScreen } from '@/components/shell/Screen';
import { Button, EmptyState } from '@/components/ui';
import { useMarketDigest } from '@/hooks/useDigests';
import { getText } from '@/i18n';

import { DigestArticle } from './DigestArticle';
import { DigestFallback } from './DigestFallback';

export function MarketDigestScreen({ id }: { readonly id: string }) {
  const query = useMarketDigest(id);
  const { digest, refetch } = query;
  return (
    <StackScreen title={getText('digest.market')} onRefresh={refetch}>
      {digest ? (
        <DigestArticle digest={digest} moves={digest.indexMoves} />
      ) : (
        <DigestFallback query={query}>
          {id === LATEST_DIGEST_ID ? <NoDigestState onRetry={refetch} /> : <UnknownDigestState />}
        </DigestFallback>
      )}
    </StackScreen>
  );
}

function NoDigestState({ onRetry }: { readonly onRetry: () => void }) {
  return (
    <EmptyState
      icon={Newspaper}
      title={getText('digest.empty.title')}
      message={getText('digest.empty.market')}
    >
      <Button label={getText('common.retry')} variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}

function UnknownDigestState() {
  return (
    <EmptyState
      icon={Newspaper}
      title={getText('digest.unknown.title')}
      message={getText('digest.unknown.message')}
    >
      <Button
        label={getText('digest.unknown.action')}
        onPress={() => router.setParams({ id: LATEST_DIGEST_ID })}
      />
    </EmptyState>
  );
}
