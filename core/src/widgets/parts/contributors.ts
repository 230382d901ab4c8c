import { getDirection, type Direction } from '../../decimal';
import type { Portfolio } from '../../portfolio';
import type { LayoutContext } from '../layout/context';
import { createBox, createColumn } from '../layout/nodes';
import { createText } from '../layout/text';
import type { StackNode } from '../tree';
import { createRuledColumns, getRuledColumnWidth } from './grid';
import { formatAmount, isPortfolioStale } from './portfolio';
import type { Ticker } from './ticker';
import { prepareTickerLists } from './tickerList';

const TOP_MARGIN = 12;
const HEADING_HEIGHT = 14;
const ROW_HEIGHT = 36;

/** The most of the body's height that the rows may take. */
const MAX_HEIGHT_SHARE = 0.42;

/** The holdings that added the most to the day's gain, beside those that took the most from it. */
export function createContributors(context: LayoutContext, portfolio: Portfolio): StackNode | null {
  const { style, area } = context;
  const groups = [
    { heading: 'Helped most', tickers: listContributors(context, portfolio, 'up') },
    { heading: 'Hurt most', tickers: listContributors(context, portfolio, 'down') },
  ];
  const rowCount = Math.max(...groups.map(({ tickers }) => tickers.length));
  if (rowCount === 0) return null;

  const listArea = { width: getRuledColumnWidth(area.width, 2), height: rowCount * ROW_HEIGHT };
  const allTickers = groups.flatMap(({ tickers }) => tickers);
  const createList = prepareTickerLists(style, allTickers, listArea, rowCount);
  const emptyText = createText(style, 'None', { role: 'body', size: 12.5, color: 'muted' });
  const columns = groups.map(({ heading, tickers }) =>
    createColumn([
      { ...createText(style, heading, { role: 'caption', size: 10.5 }), height: HEADING_HEIGHT },
      tickers.length > 0 ? createList(tickers) : { ...emptyText, height: ROW_HEIGHT },
    ]),
  );
  return createColumn([createBox({ height: TOP_MARGIN }), createRuledColumns(style, columns)], {
    height: TOP_MARGIN + HEADING_HEIGHT + listArea.height,
  });
}

function listContributors(
  context: LayoutContext,
  portfolio: Portfolio,
  direction: Direction,
): Ticker[] {
  return portfolio.allocation
    .filter(({ dayGain }) => getDirection(dayGain) === direction)
    .sort((a, b) => Math.abs(Number(b.dayGain)) - Math.abs(Number(a.dayGain)))
    .slice(0, Math.floor((context.area.height * MAX_HEIGHT_SHARE) / ROW_HEIGHT))
    .map((entry) => ({
      title: entry.symbol,
      value: formatAmount(context, entry.dayGain, { isSigned: true }),
      changePct: entry.dayGainPct,
      isStale: isPortfolioStale(context, portfolio),
    }));
}
