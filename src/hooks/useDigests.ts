import { useQuery } from '@tanstack/react-query';
import {
  LATEST_DIGEST_ID,
  PORTFOLIO_DIGEST_ID,
  type Digest,
  type PortfolioDigest,
} from '@tickpane/core';

import { fetchMarketDigest, refreshPortfolioDigest } from '@/lib/digests/refreshDigests';
import { useMarketDigestStore } from '@/stores/marketDigest';
import { usePortfolioDigestStore } from '@/stores/portfolioDigest';

/** With no digest, no error and no request in flight, the server has no such digest. */
export interface DigestQuery<Data extends Digest> {
  readonly digest: Data | null;
  readonly error: Error | null;
  readonly isFetching: boolean;
  readonly refetch: () => Promise<unknown>;
}

/** Falls back to the stored copy while the request is pending or failing. */
export function useMarketDigest(id: string): DigestQuery<Digest> {
  const stored = useMarketDigestStore((state) => state.digest);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['digests', id],
    queryFn: () => fetchMarketDigest(id),
  });
  const isStored = id === LATEST_DIGEST_ID || id === stored?.id;
  return { digest: isStored ? stored : (data ?? null), error, isFetching, refetch };
}

/** The digest is held only by its store, so clearing the store leaves no copy in the query cache. */
export function usePortfolioDigest(): DigestQuery<PortfolioDigest> {
  const digest = usePortfolioDigestStore((state) => state.digest);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['digests', PORTFOLIO_DIGEST_ID],
    queryFn: () => refreshPortfolioDigest().then(() => null),
    staleTime: 0,
    // `refreshAll` handles these, and checks the plan first so that a downgrade causes no 403.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  return { digest, error, isFetching, refetch };
}
