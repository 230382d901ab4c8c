import { PRIVACY_PATH, TERMS_PATH } from '@tickpane/core';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/shell/Screen';
import { AppText, Banner, Button } from '@/components/ui';
import { useIsStoreBusy, useProducts, useRestorePurchases } from '@/hooks/usePlans';
import { useSignIn } from '@/hooks/useSignIn';
import { getText } from '@/i18n';
import { getPlanName, getStoreName } from '@/lib/account/planText';
import { openServerPage } from '@/lib/links';
import { getServices } from '@/services/registry';
import { useIsSignedIn, useTier } from '@/stores/session';
import { useTheme } from '@/theme';

import { PaidPlanCard } from './PaidPlanCard';
import { PlanCard } from './PlanCard';

const LEGAL_LINKS = [
  { path: PRIVACY_PATH, labelKey: 'plans.privacyLink' },
  { path: TERMS_PATH, labelKey: 'plans.termsLink' },
] as const;

export function PlansScreen() {
  const { tw } = useTheme();
  const currentTier = useTier();
  const isSignedIn = useIsSignedIn();
  const products = useProducts();
  const { tier: requestedTier } = useLocalSearchParams();
  const [initial] = useState({ tier: currentTier, isSignedIn });

  // A user who buys Live here keeps it first. One who arrives with it has only AI left to buy.
  const isAiFirst = requestedTier === 'ai' || currentTier === 'ai' || initial.tier === 'live';
  const tiers = isAiFirst ? (['ai', 'live'] as const) : (['live', 'ai'] as const);

  function renderNextStep(): ReactNode {
    if (!isSignedIn) return <SignInPrompt hasPlan={currentTier !== 'free'} />;
    const hadPortfolioAccess = initial.isSignedIn && initial.tier !== 'free';
    if (currentTier === 'free' || hadPortfolioAccess) return null;
    return (
      <Button
        label={getText('plans.openPortfolio')}
        onPress={() => router.dismissTo('/portfolio')}
      />
    );
  }

  return (
    <StackScreen
      // Resets the scroll position when the order changes.
      key={tiers[0]}
      title={getText('plans.title')}
      subtitle={getText('plans.subtitle', { plan: getPlanName(currentTier) })}
      actions={<RestoreButton />}
      footer={renderNextStep()}
    >
      <AppText role="heading" variant="headline" className="max-w-72 px-1 pt-1">
        {getText(`plans.headline.${tiers[0]}`)}
      </AppText>
      <View style={tw('gap-3')}>
        {products.isError && (
          <Banner
            icon={CloudOff}
            title={getText('plans.lookupFailed')}
            action={{ label: getText('common.retry'), onPress: () => void products.refetch() }}
          />
        )}
        {tiers.map((tier) => (
          <PaidPlanCard key={tier} tier={tier} products={products} />
        ))}
        <PlanCard tier="free" isCurrent={currentTier === 'free'} />
      </View>
      <SubscriptionTerms />
    </StackScreen>
  );
}

function RestoreButton() {
  const { mutate, isPending } = useRestorePurchases();
  const isStoreBusy = useIsStoreBusy();
  return (
    <Button
      label={getText('plans.restore')}
      variant="bare"
      isLoading={isPending}
      isDisabled={isStoreBusy}
      onPress={() => mutate()}
      className="px-3"
    />
  );
}

function SignInPrompt({ hasPlan }: { readonly hasPlan: boolean }) {
  const { signIn, isSigningIn } = useSignIn();
  const buttonProps = { isLoading: isSigningIn, onPress: signIn };
  if (!hasPlan) {
    return (
      <Button
        label={getText('plans.subscriberSignIn')}
        variant="bare"
        size="small"
        {...buttonProps}
      />
    );
  }
  return (
    <>
      <AppText variant="small" color="secondary" className="text-center">
        {getText('plans.signInMessage')}
      </AppText>
      <Button label={getText('account.signIn')} {...buttonProps} />
    </>
  );
}

function SubscriptionTerms() {
  const { tw } = useTheme();
  const { billing } = getServices();
  return (
    <View style={tw('gap-1')}>
      <AppText variant="caption" color="secondary" className="px-2 text-center">
        {getText('plans.terms', { store: getStoreName(billing.store) })}
      </AppText>
      <View style={tw('flex-row flex-wrap justify-center')}>
        {LEGAL_LINKS.map(({ path, labelKey }) => (
          <Button
            key={path}
            label={getText(labelKey)}
            variant="bare"
            size="small"
            onPress={() => void openServerPage(path)}
          />
        ))}
      </View>
    </View>
  );
}
