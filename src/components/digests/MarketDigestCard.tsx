import { LATEST_DIGEST_ID } from '@tickpane/core';

import { useMarketDigest } from '@/hooks/useDigests';

import { DigestCard } from './DigestCard';

export function MarketDigestCard() {
  const query = useMarketDigest(LATEST_DIGEST_ID);
  return <DigestCard kind="market" query={query} />;
}
