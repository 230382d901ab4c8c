import { DigestSchema, type Digest } from '@tickpane/core';
import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

/** The newest Market Digest, for the widgets and for reading offline. */
export const useMarketDigestStore = createPersistedStore({
  key: 'tickpane.cache.marketDigest',
  version: 1,
  schema: v.object({ digest: v.nullable(DigestSchema) }),
  initialState: { digest: null },
});

/** Ignores `digest` unless it is newer than the stored one. */
export function saveMarketDigest(digest: Digest): void {
  const stored = useMarketDigestStore.getState().digest;
  if (stored && Date.parse(stored.generatedAt) >= Date.parse(digest.generatedAt)) return;
  useMarketDigestStore.setState({ digest });
}
