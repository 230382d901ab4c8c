import {
  useIsMutating,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getText } from '@/i18n';
import { getPlanName, getStoreName } from '@/lib/account/planText';
import { buyProduct, restorePurchases } from '@/lib/account/purchases';
import { refreshAccount } from '@/lib/account/refreshAccount';
import { ApiError, getErrorText } from '@/lib/api/errors';
import type { Product, PurchaseResult } from '@/services/billing/billing';
import { getServices } from '@/services/registry';
import { getTier } from '@/stores/session';
import { showToast } from '@/stores/toast';

const PRODUCTS_KEY = ['products'];
const STORE_MUTATION_KEY = ['store'];

/** Also fails if the current plan cannot be confirmed, so that nobody buys a plan they have. */
export function useProducts(): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: PRODUCTS_KEY,
    staleTime: 0,
    async queryFn() {
      const [products] = await Promise.all([getServices().billing.getProducts(), refreshAccount()]);
      if (products.length === 0) throw new Error('The store returned no products');
      return products;
    },
  });
}

/** A purchase or a restore is in progress. */
export function useIsStoreBusy(): boolean {
  return useIsMutating({ mutationKey: STORE_MUTATION_KEY }) > 0;
}

export function useBuyProduct(): UseMutationResult<PurchaseResult['status'], Error, Product> {
  return useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: (product) => buyProduct(product.id),
    onSuccess(status, product, _result, { client }) {
      if (status === 'pending') showToast({ kind: 'warning', message: getText('plans.pending') });
      if (status !== 'purchased') return;
      const key = getTier() === product.tier ? 'plans.purchased' : 'plans.switchScheduled';
      showToast({ kind: 'success', message: getText(key, { plan: getPlanName(product.tier) }) });
      // A purchase ends the customer's eligibility for trials.
      void client.invalidateQueries({ queryKey: PRODUCTS_KEY });
    },
    onError: showBillingError,
  });
}

export function useRestorePurchases(): UseMutationResult<boolean, Error, void> {
  return useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: restorePurchases,
    onSuccess(isRestored) {
      const plan = getPlanName(getTier());
      const store = getStoreName(getServices().billing.store);
      if (isRestored) showToast({ kind: 'success', message: getText('plans.restored', { plan }) });
      else showToast({ kind: 'warning', message: getText('plans.nothingToRestore', { store }) });
    },
    onError: showBillingError,
  });
}

export function useManageSubscription(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (productId) => getServices().billing.openSubscriptionSettings(productId),
    onError: showBillingError,
  });
}

function showBillingError(error: Error): void {
  showToast({ kind: 'error', message: getBillingErrorText(error) });
}

function getBillingErrorText(error: Error): string {
  if (!(error instanceof ApiError)) return getText('plans.storeFailed');
  return error.isOutage ? getText('plans.unconfirmed') : getErrorText(error);
}
