import { refreshAccount } from '@/lib/account/refreshAccount';
import { syncAlerts } from '@/lib/alerts/syncAlerts';
import { refreshPortfolioDigest } from '@/lib/digests/refreshDigests';
import { refreshPortfolio } from '@/lib/portfolio/refreshPortfolio';
import { flushStores, waitForHydration } from '@/lib/storage/persistedStore';
import { setIsMarketDataDown } from '@/stores/connectivity';
import { evictUnusedQuotes } from '@/stores/quotes';
import { publishWidgets } from '@/widgets/publishing';

import { fetchMarketNeeds, getMarketNeeds } from './marketNeeds';

// Android stops a widget's headless task after 30 seconds. The difference is left for publishing.
const FETCH_TIMEOUT_MS = 18_000;
const REFRESH_TIMEOUT_MS = 25_000;

/**
 * Fetches, saves, then publishes the widgets. Needs no mounted screen and never rejects. It takes
 * no lock, so a call that hangs or is killed cannot block the next one.
 */
export async function refreshAll(): Promise<void> {
  try {
    await waitWithTimeout(runRefresh(), REFRESH_TIMEOUT_MS);
  } catch (error) {
    console.warn('Could not complete the refresh', error);
  }
}

async function runRefresh(): Promise<void> {
  await waitForHydration();
  const needs = getMarketNeeds();
  // With no symbol to request, no reply would report the end of an outage.
  if (needs.symbols.length === 0) setIsMarketDataDown(false);
  const requests = Promise.all([fetchMarketNeeds(needs), fetchUserData()]);
  await waitWithTimeout(requests, FETCH_TIMEOUT_MS);
  // The needs are read again because symbols may have been added during the requests.
  evictUnusedQuotes(new Set(getMarketNeeds().symbols));
  await flushStores();
  await publishWidgets();
}

async function fetchUserData(): Promise<void> {
  // The account comes first because its tier decides which of the other requests apply.
  await Promise.allSettled([refreshAccount()]);
  await Promise.allSettled([syncAlerts(), refreshPortfolio(), refreshPortfolioDigest()]);
}

/** Resolves after `timeoutMs` at the latest. `operation` is not canceled. */
function waitWithTimeout(operation: Promise<unknown>, timeoutMs: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
