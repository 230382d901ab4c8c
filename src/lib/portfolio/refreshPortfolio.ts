import { hasFeature, NewsResponseSchema, PortfolioSchema, type Portfolio } from '@tickpane/core';
import type { AxiosRequestConfig } from 'axios';

import { requestWithSession } from '@/lib/account/requestWithSession';
import { savePortfolioChange, savePortfolioRead } from '@/stores/portfolio';
import { getTier, isSignedIn } from '@/stores/session';

/** Rejects only if the portfolio cannot be fetched. News that fails keeps its stored copy. */
export async function refreshPortfolio(): Promise<void> {
  if (!isSignedIn() || !hasFeature(getTier(), 'portfolio')) return;
  const newsRequest = requestWithSession(NewsResponseSchema, { url: '/portfolio/news' });
  await Promise.all([
    savePortfolioRead(requestPortfolio({ url: '/portfolio' })),
    Promise.allSettled([savePortfolioRead(newsRequest)]),
  ]);
}

export function setGroupExcluded(groupId: string, excluded: boolean): Promise<void> {
  const url = `/portfolio/groups/${encodeURIComponent(groupId)}`;
  return savePortfolioChange(requestPortfolio({ method: 'PUT', url, data: { excluded } }));
}

export function setPortfolioCurrency(currency: string): Promise<void> {
  const url = '/portfolio/currency';
  return savePortfolioChange(requestPortfolio({ method: 'PUT', url, data: { currency } }));
}

async function requestPortfolio(
  config: AxiosRequestConfig,
): Promise<{ portfolio: Portfolio } & Pick<Portfolio, 'connections'>> {
  const portfolio = await requestWithSession(PortfolioSchema, config);
  return { portfolio, connections: portfolio.connections };
}
