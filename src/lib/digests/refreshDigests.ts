import { replaceEqualDeep } from '@tanstack/react-query';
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

let requestCount = 0;

/** Replies to requests up to this number are outdated, by a newer reply or by a clearing. */
let outdatedRequestNumber = 0;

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

  const requestNumber = ++requestCount;
  const url = `/digests/${PORTFOLIO_DIGEST_ID}`;
  const digest = await requestWithSession(PortfolioDigestSchema, { url }).catch(ignoreNotFound);
  if (requestNumber <= outdatedRequestNumber) return;
  outdatedRequestNumber = requestNumber;
  // An unchanged digest must not republish the widgets.
  usePortfolioDigestStore.setState((state) => replaceEqualDeep(state, { digest }));
}

export function clearPortfolioDigest(): Promise<void> {
  outdatedRequestNumber = requestCount;
  return usePortfolioDigestStore.clear();
}

function ignoreNotFound(error: unknown): null {
  if (hasStatus(error, 404)) return null;
  throw error;
}
