import { formatClockTime, formatMonthDay, formatWeekday } from '../../format/dates';
import type { MarketStatus, TradingSession } from '../../market';
import type { Instant } from '../../time';
import type { LayoutContext, WidgetContent } from '../layout/context';
import {
  createBox,
  createColumn,
  createDot,
  createRow,
  measureHeight,
  measureWidth,
  SPACER,
  type Child,
} from '../layout/nodes';
import { createText, createWholeText } from '../layout/text';
import { LINKS } from '../links';
import {
  MARKET_STATES,
  MARKET_TITLE,
  summarizeMarket,
  type MarketSummary,
} from '../parts/marketState';
import { createMeter } from '../parts/meter';
import { createNoDataNotice } from '../parts/notice';
import { createRule } from '../parts/rules';
import { describeTicker, getIndexTickers, getLatestAsOf } from '../parts/ticker';
import { createTickerList, getRowCapacity } from '../parts/tickerList';
import { DEFAULT_INDEX_SET_ID } from '../sources';
import type { StackNode, TextNode, WidgetColor } from '../tree';

const SEGMENT_GAP = 4;
const STATE_DOT_DIAMETER = 9;
const STATE_GAP = 7;
const MIN_INDEX_LIST_HEIGHT = 44;

/** Widths are fixed shares of the bar, so that the labels fit on early-close days too. */
const SEGMENTS = [
  { state: 'pre', name: 'Pre-market', start: 'preOpen', end: 'open', share: 0.29 },
  { state: 'open', name: 'Regular', start: 'open', end: 'close', share: 0.42 },
  { state: 'post', name: 'After hours', start: 'close', end: 'postClose', share: 0.29 },
] as const;

export function layOutMarketStatus(context: LayoutContext): WidgetContent {
  const { data, time, style, size, area } = context;
  const status = data.marketStatus;
  const market = summarizeMarket(status, time);
  const heading = { title: MARKET_TITLE, link: LINKS.market };
  if (!status || !market) return { ...heading, ...createNoDataNotice(context) };

  const state = createState(context, market);
  const session = status.sessions.find(({ postClose }) => Date.parse(postClose) > time.now);
  const createBar = size === 'small' ? createRegularHoursBar : createSessionBar;
  const bar = session ? createBar(context, session, market) : null;
  const summary = [MARKET_STATES[market.state].name, market.nextChangeText];
  const asOf = { instant: status.fetchedAt };
  const margin = createBox({ height: size === 'large' ? 10 : 7 });
  const top = [createBox({ height: 2 }), state, margin, bar, margin, createRule(style)];
  const bottom = size === 'large' ? createHolidayRow(context, status.nextHoliday) : [];
  const listArea = { width: area.width, height: area.height - measureHeight(...top, ...bottom) };
  if (listArea.height < MIN_INDEX_LIST_HEIGHT) {
    const hasRoomForBar = measureHeight(state, margin, bar) <= area.height;
    const body = hasRoomForBar
      ? [SPACER, state, SPACER, SPACER, bar, SPACER]
      : [SPACER, state, SPACER];
    return { ...heading, summary, asOf, body };
  }

  const tickers = getIndexTickers(context, DEFAULT_INDEX_SET_ID, getRowCapacity(listArea));
  return {
    ...heading,
    summary: [...summary, ...tickers.map(describeTicker)],
    asOf: getLatestAsOf(tickers) ?? asOf,
    body: [...top, createTickerList(style, tickers, listArea), ...bottom],
  };
}

function createState({ style, size, area }: LayoutContext, market: MarketSummary): StackNode {
  const { name, color } = MARKET_STATES[market.state];
  const isSmall = size === 'small';
  const nextChange = createWholeText(style, market.nextChangeText, {
    role: 'caption',
    size: 13,
    color: 'ink',
    maxWidth: isSmall ? area.width : area.width / 2,
  });
  const dot = style.header !== 'dot' && createDot(STATE_DOT_DIAMETER, color);
  const maxWidth =
    area.width -
    measureWidth(dot) -
    (isSmall ? STATE_GAP : measureWidth(nextChange) + 3 * STATE_GAP);
  const stateName = createWholeText(style, name, {
    role: 'display',
    size: isSmall ? 27 : 32,
    maxWidth,
  });
  return isSmall
    ? createColumn([createRow([stateName, dot], { gap: STATE_GAP }), nextChange])
    : createRow([stateName, dot, SPACER, nextChange], { gap: STATE_GAP });
}

function createSessionBar(
  context: LayoutContext,
  session: TradingSession,
  market: MarketSummary,
): StackNode {
  const { style, area } = context;
  const segments = SEGMENTS.map(({ state, name, start, end, share }) => {
    const width = Math.floor((area.width - 2 * SEGMENT_GAP) * share);
    const isCurrent = state === market.state;
    const color = isCurrent ? MARKET_STATES[state].color : 'muted';
    return createColumn(
      [
        createProgress(context, [session[start], session[end]], width, color),
        createBox({ height: 6 }),
        createWholeText(style, name, {
          role: 'symbol',
          size: 11,
          maxWidth: width,
          ...(!isCurrent && { color }),
        }),
        createTimeLabel(context, session[start]),
      ],
      { width },
    );
  });
  return createRow(segments, { gap: SEGMENT_GAP });
}

function createRegularHoursBar(
  context: LayoutContext,
  { open, close }: TradingSession,
  market: MarketSummary,
): StackNode {
  const color = market.state === 'open' ? MARKET_STATES.open.color : 'muted';
  const labels = createRow([
    createTimeLabel(context, open),
    SPACER,
    createTimeLabel(context, close),
  ]);
  return createColumn([createProgress(context, [open, close], context.area.width, color), labels], {
    gap: 4,
  });
}

function createProgress(
  { style, time }: LayoutContext,
  [start, end]: readonly [Instant, Instant],
  width: number,
  color: WidgetColor,
): StackNode {
  const fraction = (time.now - Date.parse(start)) / (Date.parse(end) - Date.parse(start));
  return createMeter(style, { width, fraction, color });
}

function createTimeLabel({ style, time }: LayoutContext, instant: Instant): TextNode {
  return createText(style, formatClockTime(instant, time), { role: 'caption', size: 10 });
}

function createHolidayRow(
  { style, area }: LayoutContext,
  holiday: MarketStatus['nextHoliday'],
): Child[] {
  if (!holiday) return [];
  const dateText = `Closed ${formatWeekday(holiday.date)}, ${formatMonthDay(holiday.date)}`;
  const date = createText(style, dateText, { role: 'caption', size: 11 });
  const maxWidth = area.width - measureWidth(date) - 8;
  const name = createText(style, holiday.name, {
    role: 'caption',
    size: 11,
    color: 'ink',
    maxWidth,
  });
  return [createRule(style), createBox({ height: 9 }), createRow([name, SPACER, date])];
}
