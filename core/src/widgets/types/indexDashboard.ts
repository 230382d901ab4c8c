import { INDEX_SETS } from '../../market';
import type { WidgetDimensions } from '../catalog';
import type { LayoutContext, WidgetContent } from '../layout/context';
import {
  createBox,
  createColumn,
  createRow,
  measureHeight,
  measureWidth,
  SPACER,
} from '../layout/nodes';
import { createText } from '../layout/text';
import { LINKS } from '../links';
import { createChangeText, createValueText } from '../parts/change';
import { createGrowingChart } from '../parts/chart';
import { createCardGrid } from '../parts/grid';
import { describeTicker, getIndexTickers, getLatestAsOf, type Ticker } from '../parts/ticker';
import { createTickerList, getRowCapacity } from '../parts/tickerList';
import { resolveIndexSetId } from '../sources';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode } from '../tree';

const MIN_FOUR_CARD_WIDTH = 380;
const MIN_TWO_ROW_HEIGHT = 164;

/** A wider card puts the change beside the name. */
const MIN_WIDE_CARD_WIDTH = 112;

export function layOutIndexDashboard(context: LayoutContext): WidgetContent {
  const { options, style, size, area } = context;
  const setId = resolveIndexSetId(options.sourceRef);
  const { columnCount, rowCount } = getGridShape(context);
  const count = size === 'small' ? getRowCapacity(area) : columnCount * rowCount;
  const tickers = getIndexTickers(context, setId, count);

  const body =
    size === 'small'
      ? createTickerList(style, tickers, area)
      : createCardGrid(style, {
          items: tickers,
          columnCount,
          area,
          createCard: (ticker, cardArea) => createIndexCard(style, ticker, cardArea),
        });
  const { name, members } = INDEX_SETS[setId];
  return {
    title: members[0]?.symbol.startsWith('^') ? `${name} Indexes` : name,
    link: LINKS.market,
    summary: tickers.map(describeTicker),
    asOf: getLatestAsOf(tickers),
    body: [body],
  };
}

function getGridShape({ size, area }: LayoutContext): { columnCount: number; rowCount: number } {
  if (size === 'large') return { columnCount: 2, rowCount: 3 };
  if (area.height >= MIN_TWO_ROW_HEIGHT) return { columnCount: 3, rowCount: 2 };
  return { columnCount: area.width >= MIN_FOUR_CARD_WIDTH ? 4 : 3, rowCount: 1 };
}

function createIndexCard(style: StyleTokens, ticker: Ticker, area: WidgetDimensions): StackNode {
  const isWide = area.width >= MIN_WIDE_CARD_WIDTH;
  const change = createChangeText(style, ticker, { size: 12, maxWidth: area.width });
  const maxWidth = isWide ? area.width - measureWidth(change) - 4 : area.width;
  const title = createText(style, ticker.title, { role: 'symbol', size: 12, maxWidth });
  const value = createValueText(style, ticker, {
    role: isWide ? 'display' : 'price',
    size: isWide ? 18 : 14,
    maxWidth: area.width,
  });

  const figures = isWide ? [createRow([title, SPACER, change]), value] : [title, value, change];
  const margin = createBox({ height: 4 });
  const height = area.height - measureHeight(...figures, margin);
  return createColumn([...figures, margin, createGrowingChart(style, ticker, { ...area, height })]);
}
