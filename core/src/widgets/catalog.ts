import type { PaidFeature } from '../tiers';

// The Expo config loads this file in plain Node, so it must have no runtime imports.

export const WIDGET_TYPES = [
  'singleStock',
  'watchlist',
  'splitWatchlist',
  'indexDashboard',
  'marketStatus',
  'marketNews',
  'digest',
  'portfolioGraph',
  'portfolioNews',
  'performance',
] as const;
export type WidgetType = (typeof WIDGET_TYPES)[number];

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

export const LOCK_SCREEN_FAMILIES = ['inline', 'circular', 'rectangular'] as const;
export type LockScreenFamily = (typeof LOCK_SCREEN_FAMILIES)[number];

/** In points. */
export interface WidgetDimensions {
  readonly width: number;
  readonly height: number;
}

/** The sizes on a 393-point-wide iPhone, for use where the real size is unknown. */
export const WIDGET_DIMENSIONS: Record<WidgetSize, WidgetDimensions> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

/** What a setup's `sourceRef` holds: a symbol, a watchlist id or an index set id. */
type WidgetSourceKind = 'symbol' | 'watchlist' | 'indexSet';

interface WidgetDefinition {
  readonly title: string;
  readonly description: string;
  /** Permanent: both systems remove placed widgets when their native name changes. */
  readonly nativeName: string;
  readonly defaultSize: WidgetSize;
  readonly requiredFeature?: PaidFeature;
  readonly sourceKind?: WidgetSourceKind;
  /** Applies in addition to style, opacity, text color and larger text. */
  readonly extraOption?: 'chartRange' | 'sortOrder';
  readonly supportsLockScreen?: boolean;
}

export const WIDGET_CATALOG: Record<WidgetType, WidgetDefinition> = {
  singleStock: {
    title: 'Single Stock',
    description: 'One price, with its change and chart.',
    nativeName: 'SingleStockWidget',
    defaultSize: 'small',
    sourceKind: 'symbol',
    extraOption: 'chartRange',
    supportsLockScreen: true,
  },
  watchlist: {
    title: 'Watchlist',
    description: 'Prices and charts for one of your lists.',
    nativeName: 'WatchlistWidget',
    defaultSize: 'medium',
    sourceKind: 'watchlist',
    extraOption: 'sortOrder',
  },
  splitWatchlist: {
    title: 'Split Watchlist',
    description: 'Twice as many symbols, in two columns.',
    nativeName: 'SplitWatchlistWidget',
    defaultSize: 'medium',
    sourceKind: 'watchlist',
    extraOption: 'sortOrder',
  },
  indexDashboard: {
    title: 'Index Dashboard',
    description: 'The major indexes, side by side.',
    nativeName: 'IndexDashboardWidget',
    defaultSize: 'medium',
    sourceKind: 'indexSet',
  },
  marketStatus: {
    title: 'Market Status',
    description: 'Whether the US market is open, and until when.',
    nativeName: 'MarketStatusWidget',
    defaultSize: 'small',
    supportsLockScreen: true,
  },
  marketNews: {
    title: 'Market News',
    description: 'The latest market headlines.',
    nativeName: 'MarketNewsWidget',
    defaultSize: 'medium',
  },
  digest: {
    title: 'Digest',
    description: 'The trading day in a few sentences.',
    nativeName: 'DigestWidget',
    defaultSize: 'medium',
  },
  portfolioGraph: {
    title: 'Portfolio Graph',
    description: 'Your total value and how it has moved.',
    nativeName: 'PortfolioGraphWidget',
    defaultSize: 'medium',
    requiredFeature: 'portfolio',
  },
  portfolioNews: {
    title: 'Portfolio News',
    description: 'Headlines about what you own.',
    nativeName: 'PortfolioNewsWidget',
    defaultSize: 'medium',
    requiredFeature: 'portfolio',
  },
  performance: {
    title: 'Performance',
    description: 'Your returns, from today to the past year.',
    nativeName: 'PerformanceWidget',
    defaultSize: 'medium',
    requiredFeature: 'portfolio',
  },
};
