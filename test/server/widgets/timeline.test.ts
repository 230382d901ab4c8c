import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import {
  buildIosTimeline,
  DEFAULT_SETTINGS,
  FREE_WIDGET_TYPES,
  getIndexSetSymbols,
  listWidgetTexts,
} from '@tickpane/core';
import { beforeAll, describe, expect, test } from 'vitest';

import { buildTimelineInput, buildTimelineRequest } from '@/widgets/ios/timelineInput';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { buildWidgetData, buildWidgetOptions } from '../../fixtures/widgets';
import { setUpSharedStack } from '../support/testStack';

const TECH_LIST = { id: randomUUID(), name: 'Tech', symbols: ['AAPL', 'MSFT', 'VOD.L', 'NOSUCH'] };
const TOKYO_TIME = { now: Date.parse(MARKET_OPEN_INSTANT), getUtcOffsetMinutes: () => 9 * 60 };

const stack = setUpSharedStack();

async function fetchJson(url: string, query = {}) {
  return (await stack.app.inject({ url, query })).json();
}

function buildSetup(overrides = {}) {
  return { ...buildWidgetOptions({ sourceRef: 'AAPL' }), setupNumber: 1, ...overrides };
}

function postTimeline(overrides = {}) {
  const payload = {
    type: 'singleStock',
    setups: [buildSetup()],
    watchlists: [],
    changeColors: 'greenUp',
    screenWidth: 393,
    timeZone: 'America/New_York',
    ...overrides,
  };
  return stack.app.inject({ method: 'POST', url: '/widgets/timeline', payload });
}

async function fetchMediumText(overrides = {}) {
  const [entry] = (await postTimeline(overrides)).json();
  return listWidgetTexts(JSON.parse(entry.props.trees.setup1.systemMedium)).join(' ');
}

describe('with the data that the app would fetch', () => {
  let data;

  beforeAll(async () => {
    const symbols = [...TECH_LIST.symbols, ...getIndexSetSymbols('us')].join(',');
    const { quotes } = await fetchJson('/quotes', { symbols });
    data = buildWidgetData({
      watchlists: [TECH_LIST],
      changeColors: 'blueOrange',
      quotes: Object.fromEntries(quotes.map((quote) => [quote.symbol, quote])),
      bars: [await fetchJson('/bars', { symbol: 'AAPL', range: '1M' })],
      marketStatus: await fetchJson('/market/status'),
      marketNews: (await fetchJson('/news')).news,
      companyNews: { AAPL: (await fetchJson('/news', { symbol: 'AAPL' })).news },
      marketDigest: await fetchJson('/digests/latest'),
    });
  });

  test.each(FREE_WIDGET_TYPES)(
    'the %s timeline equals the one that the app builds',
    async (type) => {
      const setups = [
        buildSetup({ type, sourceRef: null, setupNumber: 4, style: 'paper', chartRange: '1M' }),
      ];
      const publication = { setups, data, time: TOKYO_TIME, settings: DEFAULT_SETTINGS };
      const input = buildTimelineInput(type, publication, 430);

      const response = await postTimeline(buildTimelineRequest(input, 'Asia/Tokyo'));

      expect(response.json()).toEqual(await buildIosTimeline(input, TOKYO_TIME, setImmediate));
    },
  );
});

test('the as-of time is in the requested time zone', async () => {
  expect(await fetchMediumText({ timeZone: 'Asia/Kolkata' })).toContain('9:30 PM');
});

test('a new price is drawn at the next request', async () => {
  await stack.control.inject({ method: 'PUT', url: '/prices/NVDA', payload: { last: '123.45' } });
  expect(await fetchMediumText({ setups: [buildSetup({ sourceRef: 'NVDA' })] })).toContain(
    '123.45',
  );
});

test('the reply holds no null, which UserDefaults cannot store', async () => {
  const values = [];
  JSON.parse((await postTimeline()).body, (_key, value) => values.push(value));
  expect(values).not.toContain(null);
});

test('the largest request that the app can make is accepted', async () => {
  const symbols = Array.from({ length: 200 }, (_, index) => String(index).padStart(20, 'A'));
  const watchlists = Array.from({ length: 6 }, () => ({
    id: randomUUID(),
    name: '株'.repeat(40),
    symbols,
  }));
  const setups = watchlists.map(({ id }, index) =>
    buildSetup({ sourceRef: id, setupNumber: index + 1 }),
  );
  expect((await postTimeline({ type: 'watchlist', setups, watchlists })).statusCode).toBe(200);
});

test.each(FREE_WIDGET_TYPES)(
  'malformed text in a %s source causes no server error',
  async (type) => {
    const setups = [buildSetup({ sourceRef: '\ud800\0' })];
    expect((await postTimeline({ type, setups })).statusCode).toBeLessThan(500);
  },
);

test.each([
  ['a portfolio type', { type: 'portfolioGraph' }, 'type'],
  ['seven setups', { setups: Array(7).fill(buildSetup()) }, 'setups'],
  ['a malformed symbol', { setups: [buildSetup({ sourceRef: 'A B' })] }, 'sourceRef'],
  [
    'a list of 201 symbols',
    { watchlists: [{ ...TECH_LIST, symbols: Array(201).fill('A') }] },
    'symbols',
  ],
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'timeZone'],
])('%s is refused with its cause', async (_name, overrides, field) => {
  const response = await postTimeline(overrides);
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(field);
});

test('a body over 32 KB is refused', async () => {
  expect((await postTimeline({ padding: 'x'.repeat(33_000) })).statusCode).toBe(413);
});
