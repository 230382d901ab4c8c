import { formatTimestamp } from '../../format/dates';
import type { NewsItem } from '../../market';
import type { LayoutContext, WidgetContent } from '../layout/context';
import {
  createColumn,
  createRow,
  measureHeight,
  measureWidth,
  SPACER,
  type Child,
} from '../layout/nodes';
import { createParagraph, createText } from '../layout/text';
import type { StackNode } from '../tree';
import { createNoDataNotice } from './notice';
import { createRule, insertBetween, RULE_THICKNESS } from './rules';

/** A list takes the first of these sizes at which it holds more than one headline. */
const LIST_TEXT_SIZES = [13, 12] as const;
const MIN_SPACING = 10;
const MAX_SPACING = 24;
const LEAD_MARGIN = 5;

const BYLINE_GAP = 5;
const MIN_SOURCE_WIDTH = 56;

/** As many whole headlines as fit. A headline that is alone grows to fill the body. */
export function createNewsContent(
  context: LayoutContext,
  news: readonly NewsItem[],
  { showsSymbol }: { readonly showsSymbol: boolean },
): Pick<WidgetContent, 'summary' | 'asOf' | 'body'> {
  const items = showsSymbol ? news : news.map((item) => ({ ...item, symbol: null }));
  const [firstItem] = items;
  if (!firstItem) return createNoDataNotice(context, 'No headlines yet');

  const headlines = createFittingHeadlines(context, items);
  const newest = items.reduce((a, b) =>
    Date.parse(b.publishedAt) > Date.parse(a.publishedAt) ? b : a,
  );
  return {
    summary: items
      .slice(0, headlines?.length ?? 1)
      .map(({ symbol, title, source }) => [symbol, title, source].filter(Boolean).join(', ')),
    // "As of" would make a quiet news day look like a failed refresh.
    asOf: { instant: newest.publishedAt, prefix: 'Latest story' },
    body: headlines ? [spreadHeadlines(context, headlines)] : createLeadStory(context, firstItem),
  };
}

/** The title under a line that names the item's symbol, if it has one, its source and its time. */
export function createHeadline(
  context: LayoutContext,
  item: NewsItem,
  size: number = LIST_TEXT_SIZES[0],
): StackNode {
  const maxLineCount = context.size === 'small' ? 5 : 2;
  const lines = createParagraph(context.style, item.title, context.area, {
    role: 'headline',
    size,
    maxLineCount,
  });
  return createColumn([createByline(context, item), ...lines]);
}

/** Null when fewer than two fit. */
function createFittingHeadlines(
  context: LayoutContext,
  items: readonly NewsItem[],
): StackNode[] | null {
  for (const size of LIST_TEXT_SIZES) {
    const headlines: StackNode[] = [];
    for (const item of items) {
      const headline = createHeadline(context, item, size);
      const height = measureHeight(...headlines, headline) + headlines.length * MIN_SPACING;
      if (height > context.area.height) break;
      headlines.push(headline);
    }
    if (headlines.length > 1) return headlines;
  }
  return null;
}

function spreadHeadlines(
  { style, area }: LayoutContext,
  headlines: readonly StackNode[],
): StackNode {
  const freeHeight = area.height - measureHeight(...headlines);
  // The top and the bottom each take a quarter of one spacing.
  const spacing = Math.min(MAX_SPACING, freeHeight / (headlines.length - 0.5));
  return createColumn(insertBetween(headlines, createRule(style)), {
    gap: (spacing - RULE_THICKNESS) / 2,
    padding: [spacing / 4, 0],
  });
}

function createLeadStory(context: LayoutContext, item: NewsItem): Child[] {
  const { style, area } = context;
  const byline = createByline(context, item);
  const titleArea = {
    width: area.width,
    height: area.height - measureHeight(byline) - LEAD_MARGIN,
  };
  const lines = createParagraph(style, item.title, titleArea, {
    role: 'headline',
    size: 17,
    minSize: 11,
  });
  return [SPACER, byline, ...lines, SPACER];
}

function createByline({ style, size, area, time }: LayoutContext, item: NewsItem): StackNode {
  const symbol =
    !!item.symbol &&
    createText(style, item.symbol, {
      role: 'symbol',
      size: 10,
      color: 'accent',
      maxWidth: area.width,
    });
  const maxWidth = area.width - (symbol ? measureWidth(symbol) + BYLINE_GAP : 0);
  const text =
    size === 'small' ? item.source : `${item.source} · ${formatTimestamp(item.publishedAt, time)}`;
  const source =
    maxWidth >= MIN_SOURCE_WIDTH &&
    createText(style, text, { role: 'caption', size: 10, maxWidth });
  return createRow([symbol, source], { gap: BYLINE_GAP });
}
