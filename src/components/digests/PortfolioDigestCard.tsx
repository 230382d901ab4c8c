import { hasFeature } from '@tickpane/core';
import Lock from 'lucide-react-native/icons/lock';

import { AppText, Button, Card } from '@/components/ui';
import { usePortfolioDigest } from '@/hooks/useDigests';
import { getText } from '@/i18n';
import { openPlans } from '@/lib/navigation';
import { useTier } from '@/stores/session';

import { DigestCard, DigestCardHeader } from './DigestCard';

export function PortfolioDigestCard() {
  const tier = useTier();
  if (hasFeature(tier, 'portfolioDigest')) return <UnlockedCard />;
  return (
    <Card className="gap-3">
      <DigestCardHeader kind="portfolio" />
      <AppText color="secondary">{getText('digest.locked.message')}</AppText>
      <Button
        label={getText('common.upgradeToView')}
        icon={Lock}
        variant="tinted"
        size="small"
        onPress={openPlans}
      />
    </Card>
  );
}

function UnlockedCard() {
  const query = usePortfolioDigest();
  return <DigestCard kind="portfolio" query={query} />;
}
