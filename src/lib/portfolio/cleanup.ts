import { clearPortfolioDigest } from '@/lib/digests/refreshDigests';
import { waitForHydration } from '@/lib/storage/persistedStore';
import { clearPortfolioStore, usePortfolioStore } from '@/stores/portfolio';
import { isSignedIn, useSessionStore } from '@/stores/session';

/** Removes the device's copies. The widgets follow, because they subscribe to these stores. */
export async function clearPortfolioData(): Promise<void> {
  await Promise.all([clearPortfolioStore(), clearPortfolioDigest()]);
}

/** Clears the data whenever the user changes: on sign-out, a 401 and account deletion. */
export function startPortfolioCleanup(): void {
  void waitForHydration().then(() => {
    // The app may have been killed between a change of user and the clearing.
    const { userId } = useSessionStore.getState();
    const ownerId = usePortfolioStore.getState().connections?.[0]?.userId ?? userId;
    if (!isSignedIn() || ownerId !== userId) void clearPortfolioData();

    useSessionStore.subscribe((session, previous) => {
      if (session.userId !== previous.userId) void clearPortfolioData();
    });
  });
}
