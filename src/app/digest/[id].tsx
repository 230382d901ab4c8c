import { isPortfolioDigestId } from '@tickpane/core';
import { useLocalSearchParams } from 'expo-router';

import { MarketDigestScreen } from '@/components/digests/MarketDigestScreen';
import { PortfolioDigestScreen } from '@/components/digests/PortfolioDigestScreen';

export default function DigestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return isPortfolioDigestId(id) ? <PortfolioDigestScreen /> : <MarketDigestScreen id={id} />;
}
