import { AlertsButton } from '@/components/alerts/AlertsButton';
import { MarketDigestCard } from '@/components/digests/MarketDigestCard';
import { NewsList } from '@/components/news/NewsList';
import { TabScreen } from '@/components/shell/Screen';
import { Section } from '@/components/ui';
import { refetchMarketData } from '@/hooks/useMarketData';
import { getText } from '@/i18n';
import { refreshMarketDigest } from '@/lib/digests/refreshDigests';

import { IndexCards } from './IndexCards';
import { MarketStatusBanner } from './MarketStatusBanner';

export function MarketScreen() {
  return (
    <TabScreen
      title={getText('tabs.market')}
      actions={<AlertsButton />}
      onRefresh={() => Promise.allSettled([refetchMarketData(), refreshMarketDigest()])}
    >
      <MarketStatusBanner />
      <IndexCards />
      <MarketDigestCard />
      <Section title={getText('market.news')}>
        <NewsList />
      </Section>
    </TabScreen>
  );
}
