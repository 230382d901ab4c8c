import ChartPie from 'lucide-react-native/icons/chart-pie';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import { ActivityIndicator } from 'react-native';

import { Button, EmptyState, Skeleton, SkeletonBlock } from '@/components/ui';
import { usePortfolioMutation } from '@/hooks/usePortfolio';
import { useSignIn } from '@/hooks/useSignIn';
import { getText } from '@/i18n';
import { openPlans } from '@/lib/navigation';
import { linkBrokerage } from '@/lib/portfolio/connections';
import { useIsSignedIn } from '@/stores/session';
import { useTheme } from '@/theme';

export function LockedState() {
  const isSignedIn = useIsSignedIn();
  return (
    <EmptyState
      icon={ChartPie}
      title={getText('portfolio.locked.title')}
      message={getText('portfolio.locked.message')}
    >
      <Button label={getText('common.seePlans')} onPress={openPlans} />
      {!isSignedIn && <SignInButton variant="bare" />}
    </EmptyState>
  );
}

export function SignedOutState() {
  return (
    <EmptyState
      icon={UserRound}
      title={getText('portfolio.signedOut.title')}
      message={getText('portfolio.signedOut.message')}
    >
      <SignInButton variant="filled" />
    </EmptyState>
  );
}

export function EmptyLinkState() {
  const link = usePortfolioMutation(() => linkBrokerage());
  return (
    <EmptyState
      icon={Landmark}
      title={getText('portfolio.empty.title')}
      message={getText('portfolio.empty.message')}
    >
      <Button
        label={getText('brokerage.link')}
        isLoading={link.isPending}
        onPress={() => link.mutate()}
      />
    </EmptyState>
  );
}

export function ImportingState({ institution }: { readonly institution: string }) {
  const { colors } = useTheme();
  return (
    <EmptyState
      icon={CloudDownload}
      title={getText('brokerage.importing.title', { institution })}
      message={getText('brokerage.importing.message')}
    >
      <ActivityIndicator aria-label={getText('common.loading')} color={colors.accent} />
    </EmptyState>
  );
}

export function LoadingState() {
  return (
    <Skeleton className="grow">
      <SkeletonBlock className="h-3 w-24" />
      <SkeletonBlock className="h-9 w-52" />
      <SkeletonBlock className="mb-5 w-40" />
      <SkeletonBlock className="h-80 rounded-2xl" />
      <SkeletonBlock className="h-16 rounded-2xl" />
    </Skeleton>
  );
}

function SignInButton({ variant }: { readonly variant: 'filled' | 'bare' }) {
  const { signIn, isSigningIn } = useSignIn();
  return (
    <Button
      label={getText('portfolio.signIn')}
      variant={variant}
      isLoading={isSigningIn}
      onPress={signIn}
    />
  );
}
