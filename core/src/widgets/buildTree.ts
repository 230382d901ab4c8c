import { getEffectiveTier, hasFeature } from '../tiers';
import type { TimeContext } from '../time';
import { WIDGET_CATALOG, type WidgetDimensions, type WidgetSize, type WidgetType } from './catalog';
import type { WidgetData } from './data';
import type { LayoutContext, WidgetContent, WidgetLayout } from './layout/context';
import { replaceDotMatrixPunctuation } from './layout/dotMatrix';
import { scaleNode } from './layout/scale';
import { LINKS } from './links';
import { createFrame, describeContent, getBodyArea } from './parts/frame';
import { createLockedNotice } from './parts/notice';
import type { WidgetOptions } from './setup';
import { buildPalettes } from './styles/palettes';
import { STYLE_TOKENS } from './styles/tokens';
import type { WidgetTree } from './tree';
import { layOutDigest } from './types/digest';
import { layOutIndexDashboard } from './types/indexDashboard';
import { layOutMarketNews } from './types/marketNews';
import { layOutMarketStatus } from './types/marketStatus';
import { layOutPerformance } from './types/performance';
import { layOutPortfolioGraph } from './types/portfolioGraph';
import { layOutPortfolioNews } from './types/portfolioNews';
import { layOutSingleStock } from './types/singleStock';
import { layOutSplitWatchlist, layOutWatchlist } from './types/watchlist';

const LAYOUTS: Record<WidgetType, WidgetLayout> = {
  singleStock: layOutSingleStock,
  watchlist: layOutWatchlist,
  splitWatchlist: layOutSplitWatchlist,
  indexDashboard: layOutIndexDashboard,
  marketStatus: layOutMarketStatus,
  marketNews: layOutMarketNews,
  digest: layOutDigest,
  portfolioGraph: layOutPortfolioGraph,
  portfolioNews: layOutPortfolioNews,
  performance: layOutPerformance,
};

const LARGER_TEXT_SCALE = 1.16;

/** Layouts need this many points on each side. A smaller widget is a scaled-down drawing. */
const MIN_LAYOUT_LENGTH = 127;
const MIN_MEDIUM_WIDTH = 250;
const MIN_LARGE_HEIGHT = 260;

export function getWidgetSize({ width, height }: WidgetDimensions): WidgetSize {
  if (width < MIN_MEDIUM_WIDTH) return 'small';
  return height < MIN_LARGE_HEIGHT ? 'medium' : 'large';
}

export function buildWidgetTree(
  options: WidgetOptions,
  data: WidgetData,
  { width, height }: WidgetDimensions,
  time: TimeContext,
): WidgetTree {
  // Larger text lays out a smaller widget and magnifies it, so no layout needs to know about it.
  const textScale = options.largerText ? LARGER_TEXT_SCALE : 1;
  const scale = Math.min(textScale, width / MIN_LAYOUT_LENGTH, height / MIN_LAYOUT_LENGTH);
  const dimensions = { width: Math.floor(width / scale), height: Math.floor(height / scale) };

  const style = STYLE_TOKENS[options.style];
  const size = getWidgetSize(dimensions);
  const context = { options, data, time, style, size, area: getBodyArea(dimensions, size) };
  const content = layOutContent(context);
  return {
    width,
    height,
    palettes: buildPalettes(options, data.changeColors),
    radius: style.cornerRadius,
    link: content.link,
    label: describeContent(content, time),
    root: scaleNode(replaceDotMatrixPunctuation(createFrame(context, content, dimensions)), scale),
  };
}

function layOutContent(context: LayoutContext): WidgetContent {
  const { options, data, time } = context;
  const { title, requiredFeature } = WIDGET_CATALOG[options.type];
  const tier = getEffectiveTier(data.entitlement, time.now);
  if (requiredFeature && !hasFeature(tier, requiredFeature)) {
    return { title, link: LINKS.plans, ...createLockedNotice(context) };
  }
  return LAYOUTS[options.type](context);
}
