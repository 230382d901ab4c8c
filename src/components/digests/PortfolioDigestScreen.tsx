import { hasFeature } from '@tickpane/core';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { StackScreen } from '@/components/shell/Screen';
import { Button, EmptyState } from '@/components/ui';
import { usePortfolioDigest } from '@/hooks/useDigests';
import { useSignIn } from '@/hooks/useSignIn';
import { getText } from '@/i18n';
import { openAiPlan } from '@/lib/navigation';
import { useIsSignedIn, useTier } from '@/stores/session';

import { AttributionSection } from './AttributionSection';
import { DigestArticle } from './DigestArticle';
import { DigestFallback } from './DigestFallback';

export function PortfolioDigestScreen() {
  const isEntitled = hasFeature(useTier(), 'portfolioDigest');
  const isSignedIn = useIsSignedIn();
  if (isEntitled && isSignedIn) return <UnlockedScreen />;
  return (
    <StackScreen title={getText('digest.portfolio')}>
      {isEntitled ? <SignInState /> : <LockedState />}
    </StackScreen>
  );
}

function UnlockedScreen() {
  const query = usePortfolioDigest();
  const { digest } = query;
  return (
    <StackScreen title={getText('digest.portfolio')} onRefresh={query.refetch}>
      {digest ? (
        <DigestArticle
          digest={digest}
          moves={[
            { name: getText('digest.yourPortfolio'), changePct: digest.dayReturnPct },
            ...digest.indexMoves,
          ]}
        >
          <AttributionSection digest={digest} />
        </DigestArticle>
      ) : (
        <DigestFallback query={query}>
          <EmptyState
            icon={Sparkles}
            title={getText('digest.empty.title')}
            message={getText('digest.empty.portfolio')}
          >
            <Button
              label={getText('digest.empty.action')}
              onPress={() => router.dismissTo('/portfolio')}
            />
          </EmptyState>
        </DigestFallback>
      )}
    </StackScreen>
  );
}

function LockedState() {
  return (
    <EmptyState
      icon={Lock}
      title={getText('common.upgradeToView')}
      message={getText('digest.locked.message')}
    >
      <Button label={getText('common.seePlans')} onPress={openAiPlan} />
    </EmptyState>
  );
}

function SignInState() {
  const { signIn, isSigningIn } = useSignIn();
  return (
    <EmptyState
      icon={Sparkles}
      title={getText('digest.signIn.title')}
      message={getText('digest.signIn.message')}
    >
      <Button label={getText('digest.signIn.action')} isLoading={isSigningIn} onPress={signIn} />
    </EmptyState>
  );
}
