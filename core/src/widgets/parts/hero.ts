import type { LayoutContext } from '../layout/context';
import {
  createBox,
  createColumn,
  createRow,
  measureHeight,
  measureWidth,
  SPACER,
  type Child,
} from '../layout/nodes';
import { createNumber } from '../layout/text';
import type { StackNode, TextNode } from '../tree';
import { createChangeBadge, createChangeText, createValueText } from './change';
import { createGrowingChart } from './chart';
import { createEmptyPanel } from './notice';
import type { Ticker } from './ticker';

const FIGURE_GAP = 7;

/**
 * One large value with its change, above a chart that takes the height left by `footer`.
 * `detail` is the change as an amount, or the period while amounts are hidden.
 */
export function createHero(
  context: LayoutContext,
  ticker: Ticker,
  detail: string | undefined,
  footer: readonly Child[],
): Child[] {
  const { style, size, area } = context;
  const createFigures = size === 'small' ? createStackedFigures : createInlineFigures;
  const figures = createFigures(context, ticker, detail);
  const margin = createBox({ height: 5 });
  const height = area.height - measureHeight(figures, margin, ...footer);
  const chart = ticker.sparkline?.points.length
    ? createGrowingChart(style, ticker, { ...area, height })
    : createEmptyPanel(style, 'No chart yet', height);
  return [figures, margin, chart, ...footer];
}

function createStackedFigures(context: LayoutContext, ticker: Ticker, detail?: string): StackNode {
  const { style, area } = context;
  const badge = hasBadge(ticker) && createChangeBadge(style, ticker, 12);
  const amount = !!detail && createNumber(style, detail, { role: 'caption', size: 11.5 });
  const showsAmount = measureWidth(badge, amount) + FIGURE_GAP <= area.width;
  return createColumn([
    createMainFigure(context, ticker, 27, area.width),
    createRow([badge, showsAmount && amount], { gap: FIGURE_GAP }),
  ]);
}

function createInlineFigures(context: LayoutContext, ticker: Ticker, detail?: string): StackNode {
  const { style, size, area } = context;
  const badge = hasBadge(ticker) && createChangeBadge(style, ticker, 14);
  const freeWidth = area.width - measureWidth(badge) - 3 * FIGURE_GAP;
  const figure = createMainFigure(context, ticker, size === 'large' ? 34 : 30, freeWidth);
  const amount = !!detail && createNumber(style, detail, { role: 'caption', size: 13 });
  const showsAmount = measureWidth(figure, amount) <= freeWidth;
  return createRow([figure, SPACER, showsAmount && amount, badge], { gap: FIGURE_GAP });
}

/** The value, or the percent change while the value is hidden. */
function createMainFigure(
  { style }: LayoutContext,
  ticker: Ticker,
  size: number,
  maxWidth: number,
): TextNode {
  const options = { role: 'display', size, maxWidth } as const;
  return createValueText(style, ticker, options) ?? createChangeText(style, ticker, options);
}

function hasBadge({ value, changePct }: Ticker): boolean {
  return value !== undefined && changePct !== null;
}
