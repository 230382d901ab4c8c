import { useEffect } from 'react';

import { getText } from '@/i18n';
import { submitPurchase } from '@/lib/account/purchases';
import { refreshAccount } from '@/lib/account/refreshAccount';
import { getServices } from '@/services/registry';
import { useCurrentTimeStore } from '@/stores/currentTime';
import { acknowledgeSessionExpiry, isRenewalDue, useSessionStore } from '@/stores/session';
import { showToast } from '@/stores/toast';

import { useSignIn } from './useSignIn';

/** Keeps the plan in step with the store and the server while the app is open. */
export function useAccountSync(): void {
  useStorePurchases();
  useRenewalCheck();
  useSessionExpiryToast();
}

function useStorePurchases(): void {
  useEffect(
    () =>
      getServices().billing.onEntitlementChange((purchase) => {
        submitPurchase(purchase).catch((error) =>
          console.warn('Could not submit a purchase', error),
        );
      }),
    [],
  );
}

function useRenewalCheck(): void {
  const session = useSessionStore();
  const isDue = useCurrentTimeStore((time) => isRenewalDue(session, time.now));
  useEffect(() => {
    if (isDue)
      refreshAccount().catch((error) => console.warn('Could not confirm a renewal', error));
  }, [isDue]);
}

function useSessionExpiryToast(): void {
  const hasExpired = useSessionStore((session) => session.hasExpired);
  const { signIn } = useSignIn();
  useEffect(() => {
    if (!hasExpired) return;
    const action = { label: getText('account.signIn'), onPress: signIn };
    showToast({ kind: 'warning', message: getText('account.sessionExpired'), action });
    acknowledgeSessionExpiry();
  }, [hasExpired, signIn]);
}
