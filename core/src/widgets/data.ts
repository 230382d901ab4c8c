import type { Digest, PortfolioDigest } from '../digests';
import type { BarSeries, MarketStatus, NewsItem, Quote } from '../market';
import type { Portfolio } from '../portfolio';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { FREE_ENTITLEMENT, type Entitlement } from '../tiers';

export interface WidgetWatchlist {
  readonly id: string;
  readonly name: string;
  readonly symbols: readonly string[];
}

/** Everything that a widget may show, whether it comes from the app's stores or the server. */
export interface WidgetData extends Pick<Settings, 'changeColors' | 'hideAmounts'> {
  readonly quotes: Readonly<Record<string, Quote | undefined>>;
  /** In the user's order. */
  readonly watchlists: readonly WidgetWatchlist[];
  readonly bars: readonly BarSeries[];
  readonly marketStatus: MarketStatus | null;
  readonly marketNews: readonly NewsItem[];
  readonly companyNews: Readonly<Record<string, readonly NewsItem[] | undefined>>;
  readonly marketDigest: Digest | null;
  readonly portfolio: Portfolio | null;
  readonly portfolioNews: readonly NewsItem[];
  readonly portfolioDigest: PortfolioDigest | null;
  readonly entitlement: Entitlement;
  readonly isSignedIn: boolean;
  readonly isOffline: boolean;
}

export const EMPTY_WIDGET_DATA: WidgetData = {
  quotes: {},
  watchlists: [],
  bars: [],
  marketStatus: null,
  marketNews: [],
  companyNews: {},
  marketDigest: null,
  portfolio: null,
  portfolioNews: [],
  portfolioDigest: null,
  entitlement: FREE_ENTITLEMENT,
  isSignedIn: false,
  isOffline: false,
  changeColors: DEFAULT_SETTINGS.changeColors,
  hideAmounts: DEFAULT_SETTINGS.hideAmounts,
};
