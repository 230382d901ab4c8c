import { formatTimestamp } from '../../format/dates';
import type { NewsItem } from '../../market';
import type { WidgetSize } from '../catalog';
import type { LayoutContext, WidgetContent } from '../layout/context';
import { createColumn, createRow, measureHeight, measureWidth, SPACER } from '../layout/nodes';
import { createParagraph, createText } from '../layout/text';
import type { StackNode } from '../tree';
import { createNoDataNotice } from './notice';
import { createRule, insertBetween } from './rules';

const MAX_HEADLINE_COUNT = 8;

/** The least space that each headline needs around it. */
const MIN_SPACING: Record<WidgetSize, number> = { small: 4, medium: 6, large: 11 };

interface HeadlineOptions {
  readonly height: number;
  readonly showsSymbol?: boolean;
}

/** As many whole headlines as fit, spread evenly over the body. */
export function createNewsContent(
  context: LayoutContext,
  news: readonly NewsItem[],
  { showsSymbol }: Pick<HeadlineOptions, 'showsSymbol'>,
): Pick<WidgetContent, 'summary' | 'asOf' | 'body'> {
  const { style, size, area } = context;
  const [newest] = [...news].sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
  if (!newest) return createNoDataNotice(context, 'No headlines yet');

  const headlines: StackNode[] = [];
  const height = area.height - MIN_SPACING[size];
  for (const item of news.slice(0, MAX_HEADLINE_COUNT)) {
    const headline = createHeadline(context, item, { height, showsSymbol });
    if (measureHeight(...headlines, headline) + headlines.length * MIN_SPACING[size] > height)
      break;
    headlines.push(headline);
  }
  const children = insertBetween(insertBetween(headlines, createRule(style)), SPACER);
  return {
    summary: news
      .slice(0, headlines.length)
      .map(({ symbol, title, source }) =>
        [showsSymbol && symbol, title, source].filter(Boolean).join(', '),
      ),
    asOf: { instant: newest.publishedAt },
    body: [SPACER, ...children, SPACER],
  };
}

/** A line naming the holding, source and time, above the title. At most `height` tall. */
export function createHeadline(
  { style, size, area, time }: LayoutContext,
  item: NewsItem,
  { height, showsSymbol }: HeadlineOptions,
): StackNode {
  const symbol =
    !!showsSymbol &&
    !!item.symbol &&
    createText(style, item.symbol, {
      role: 'symbol',
      size: 10,
      color: 'accent',
      maxWidth: area.width * 0.7,
    });
  const credit =
    size === 'small' ? item.source : `${item.source} · ${formatTimestamp(item.publishedAt, time)}`;
  const maxWidth = area.width - (symbol ? measureWidth(symbol) + 5 : 0);
  const byline = createRow(
    [symbol, createText(style, credit, { role: 'caption', size: 10, maxWidth })],
    { gap: 5 },
  );

  const titleArea = { width: area.width, height: height - measureHeight(byline) };
  const titleLines = createParagraph(style, item.title, titleArea, {
    role: 'headline',
    ...(size === 'small'
      ? { size: 15, minSize: 11, maxLineCount: 6 }
      : { size: 13, maxLineCount: 2 }),
  });
  return createColumn([byline, ...titleLines]);
}
