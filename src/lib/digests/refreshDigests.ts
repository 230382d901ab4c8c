import {
  DigestSchema,
  hasFeature,
  LATEST_DIGEST_ID,
  PORTFOLIO_DIGEST_ID,
  PortfolioDigestSchema,
  type Digest,
} from '@tickpane/core';

import { requestWithSession } from '@/lib/account/requestWithSession';
import { requestApi } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/errors';
import { saveMarketDigest } from '@/stores/marketDigest';
import { usePortfolioDigestStore } from '@/stores/portfolioDigest';
import { getTier, isSignedIn } from '@/stores/session';

/** Incremented by each clear, so that a reply to an earlier request cannot restore deleted data. */
let clearCount = 0;

/** Resolves to null when the server has no digest with this `id`. */
export async function fetchMarketDigest(id: string): Promise<Digest | null> {
  const url = `/digests/${encodeURIComponent(id)}`;
  const digest = await requestApi(DigestSchema, { url }).catch(ignoreNotFound);
  if (digest) saveMarketDigest(digest);
  return digest;
}

export async function refreshMarketDigest(): Promise<void> {
  await fetchMarketDigest(LATEST_DIGEST_ID);
}

export async function refreshPortfolioDigest(): Promise<void> {
  if (!isSignedIn() || !hasFeature(getTier(), 'portfolioDigest')) return;

  const initialClearCount = clearCount;
  const url = `/digests/${PORTFOLIO_DIGEST_ID}`;
  const digest = await requestWithSession(PortfolioDigestSchema, { url }).catch(ignoreNotFound);
  if (clearCount === initialClearCount) usePortfolioDigestStore.setState({ digest });
}

export function clearPortfolioDigest(): Promise<void> {
  clearCount += 1;
  return usePortfolioDigestStore.clear();
}

function ignoreNotFound(error: unknown): null {
  if (hasStatus(error, 404)) return null;
  throw error;
}
