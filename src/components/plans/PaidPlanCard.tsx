import type { UseQueryResult } from '@tanstack/react-query';
import { PRODUCT_IDS, TIERS, type PaidTier } from '@tickpane/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Button, Skeleton, SkeletonBlock } from '@/components/ui';
import { useBuyProduct, useIsStoreBusy, useManageSubscription } from '@/hooks/usePlans';
import { getPluralText, getText } from '@/i18n';
import { describePlanTerm, getPlanName, getStoreName } from '@/lib/account/planText';
import type { Product } from '@/services/billing/billing';
import { getServices } from '@/services/registry';
import { useTimeContext } from '@/stores/currentTime';
import { useSessionStore, useTier } from '@/stores/session';
import { useTheme } from '@/theme';

import { PlanCard } from './PlanCard';

interface PaidPlanCardProps {
  readonly tier: PaidTier;
  readonly products: UseQueryResult<Product[]>;
}

interface ProductProps {
  readonly product: Product;
}

export function PaidPlanCard({ tier, products }: PaidPlanCardProps) {
  const currentTier = useTier();
  const source = useSessionStore((session) => session.entitlement.source);
  const product = products.isSuccess ? products.data.find((item) => item.tier === tier) : undefined;

  function renderAction(): ReactNode {
    // One store cannot replace another's subscription, so buying here would bill the user twice.
    if (currentTier !== 'free' && source && source !== getServices().billing.store) {
      return (
        <ActionNote>{getText('plans.otherStore', { store: getStoreName(source) })}</ActionNote>
      );
    }
    if (tier === currentTier) return <ManageAction tier={tier} />;
    if (product) return <BuyAction product={product} />;
    if (products.isPending) return <SkeletonBlock className="mb-6 h-12 rounded-xl" />;
    return products.isSuccess && <ActionNote>{getText('plans.notOffered')}</ActionNote>;
  }

  const price = product ? <Price product={product} /> : products.isPending && <PriceSkeleton />;
  return (
    <PlanCard tier={tier} isCurrent={tier === currentTier} price={price}>
      {renderAction()}
    </PlanCard>
  );
}

function Price({ product }: ProductProps) {
  const { tw } = useTheme();
  const { displayPrice, trial } = product;
  const isCurrent = useTier() === product.tier;
  return (
    <View style={tw('flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1')}>
      <AppText variant="headline">
        {displayPrice} <AppText color="secondary">{describePeriod(product)}</AppText>
      </AppText>
      {trial && !isCurrent && (
        <Badge label={getPluralText(`plans.trial.${trial.unit}`, trial.count)} tone="success" />
      )}
    </View>
  );
}

function PriceSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[34px] w-40" />
    </Skeleton>
  );
}

function BuyAction({ product }: ProductProps) {
  const { tw } = useTheme();
  const purchase = useBuyProduct();
  const isStoreBusy = useIsStoreBusy();
  const isDowngrade = TIERS.indexOf(product.tier) < TIERS.indexOf(useTier());
  const terms = { price: product.displayPrice, period: describePeriod(product) };
  return (
    <View style={tw('gap-2')}>
      <Button
        label={getText(isDowngrade ? 'plans.switch' : 'plans.buy', {
          plan: getPlanName(product.tier),
        })}
        variant={isDowngrade ? 'outlined' : 'filled'}
        isLoading={purchase.isPending}
        isDisabled={isStoreBusy}
        onPress={() => purchase.mutate(product)}
      />
      <ActionNote>
        {getText(product.trial ? 'plans.renewalAfterTrial' : 'plans.renewal', terms)}
      </ActionNote>
    </View>
  );
}

function ManageAction({ tier }: { readonly tier: PaidTier }) {
  const { tw } = useTheme();
  const term = describePlanTerm(useSessionStore(), useTimeContext());
  const { mutate } = useManageSubscription();
  return (
    <View style={tw('gap-2')}>
      <Button
        label={getText('plans.manage')}
        variant="tinted"
        onPress={() => mutate(PRODUCT_IDS[tier])}
      />
      {term ? <ActionNote>{term}</ActionNote> : null}
    </View>
  );
}

function ActionNote({ children }: PropsWithChildren) {
  return (
    <AppText variant="caption" color="secondary" className="text-center">
      {children}
    </AppText>
  );
}

function describePeriod({ period }: Product): string {
  return getPluralText(`plans.period.${period.unit}`, period.count);
}
