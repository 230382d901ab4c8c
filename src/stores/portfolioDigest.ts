import { PortfolioDigestSchema } from '@tickpane/core';
import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

export const usePortfolioDigestStore = createPersistedStore({
  key: 'tickpane.cache.portfolioDigest',
  version: 1,
  schema: v.object({ digest: v.nullable(PortfolioDigestSchema) }),
  initialState: { digest: null },
});
