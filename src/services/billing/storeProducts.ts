import { getProductTier } from '@tickpane/core';
import {
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';

import type { BillingPeriod, Product } from './billing';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Google Play's `RecurrenceMode.INFINITE_RECURRING`. */
const INFINITE_RECURRING = 1;

type Pricing = Pick<Product, 'displayPrice' | 'period' | 'trial'>;

/** Resolves to null for a product that cannot be sold, such as one with no recurring price. */
export async function convertProduct(product: ProductSubscription): Promise<Product | null> {
  const tier = getProductTier(product.id);
  const pricing =
    product.platform === 'ios' ? await getApplePricing(product) : getGooglePricing(product);
  return tier && pricing && { id: product.id, tier, ...pricing };
}

/**
 * Google Play lists only the offers for which the customer is eligible. Offers with a discounted
 * phase are skipped, because Plans does not describe them.
 */
export function selectGoogleOffer(
  product: ProductSubscriptionAndroid,
): SubscriptionOffer | undefined {
  const offers = product.subscriptionOffers;
  const trialOffer = offers.find((offer) => getPhases(offer).length === 2 && findFreePhase(offer));
  return trialOffer ?? offers.find((offer) => getPhases(offer).length === 1);
}

function getGooglePricing(product: ProductSubscriptionAndroid): Pricing | null {
  const offer = selectGoogleOffer(product);
  const recurringPhase = getPhases(offer).find(
    (phase) => phase.recurrenceMode === INFINITE_RECURRING,
  );
  const period = getPhaseDuration(recurringPhase);
  if (!recurringPhase || !period) return null;
  const trial = getPhaseDuration(findFreePhase(offer));
  return { displayPrice: recurringPhase.formattedPrice, period, trial };
}

function getPhases(offer: SubscriptionOffer | undefined): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function findFreePhase(offer: SubscriptionOffer | undefined): PricingPhaseAndroid | undefined {
  return getPhases(offer).find((phase) => Number(phase.priceAmountMicros) === 0);
}

/** `billingPeriod` is an ISO 8601 duration such as `P1M`. A recurring phase has zero cycles. */
function getPhaseDuration(phase: PricingPhaseAndroid | undefined): BillingPeriod | null {
  if (!phase) return null;
  const [, count, unit = ''] = /^P(\d+)([DWMY])$/.exec(phase.billingPeriod) ?? [];
  return buildPeriod(PERIOD_UNITS[unit], Number(count) * (phase.billingCycleCount || 1));
}

async function getApplePricing(product: ProductSubscriptionIOS): Promise<Pricing | null> {
  const period = buildPeriod(
    product.subscriptionPeriodUnitIOS,
    Number(product.subscriptionPeriodNumberIOS),
  );
  return (
    period && { displayPrice: product.displayPrice, period, trial: await getAppleTrial(product) }
  );
}

/** The App Store lists an introductory offer even for a customer who has already used it. */
async function getAppleTrial(product: ProductSubscriptionIOS): Promise<BillingPeriod | null> {
  const offer = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  const groupId = product.subscriptionGroupIdIOS;
  if (!offer?.period || !groupId || !(await isEligibleForIntroOfferIOS(groupId))) return null;
  return buildPeriod(offer.period.unit, offer.period.value * (offer.periodCount ?? 1));
}

function buildPeriod(unitName: string | null | undefined, count: number): BillingPeriod | null {
  const unit = Object.values(PERIOD_UNITS).find((name) => name === unitName);
  return unit && count > 0 ? { unit, count } : null;
}
