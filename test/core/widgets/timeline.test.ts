import {
  getIndexSetSymbols,
  getWidgetNeeds,
  getWidgetTimeline,
  toInstant,
  WIDGET_TYPES,
} from '@tickpane/core';
import { describe, expect, test } from 'vitest';

import { buildQuote } from '../../fixtures/market';
import { buildWidgetData, buildWidgetOptions } from '../../fixtures/widgets';
import { buildAllVariants, buildListData, SAMPLE_DATA, SAMPLE_TIME } from './sampleTrees';

describe('getWidgetNeeds', () => {
  function getNeeds(...widgets) {
    return getWidgetNeeds(widgets.map(buildWidgetOptions), buildWidgetData());
  }

  test('lists a symbol once however many widgets show it', () => {
    const needs = getNeeds({ type: 'watchlist' }, { sourceRef: 'AAPL' }, { sourceRef: 'MSFT' });

    expect(needs.symbols).toEqual(['AAPL', 'MSFT']);
  });

  test('asks for bars once per symbol and range, and not for 1D', () => {
    const needs = getNeeds({ chartRange: '1D' }, { chartRange: '1Y' }, { chartRange: '1Y' });

    expect(needs.bars).toEqual([{ symbol: 'AAPL', range: '1Y' }]);
  });

  test('asks for nothing for a deleted list', () => {
    expect(getNeeds({ type: 'watchlist', sourceRef: 'deleted-list' }).symbols).toEqual([]);
  });

  test('falls back to the US set for an unknown index set', () => {
    expect(getNeeds({ type: 'indexDashboard', sourceRef: 'constructor' }).symbols).toEqual(
      getIndexSetSymbols('us'),
    );
  });

  test.each(WIDGET_TYPES)('covers everything that %s draws', (type) => {
    const needs = getWidgetNeeds([buildWidgetOptions({ type })], SAMPLE_DATA);
    const pickKeys = (record, keys) => Object.fromEntries(keys.map((key) => [key, record[key]]));
    const data = {
      quotes: pickKeys(SAMPLE_DATA.quotes, needs.symbols),
      companyNews: pickKeys(SAMPLE_DATA.companyNews, needs.newsSymbols),
      ...(!needs.marketNews && { marketNews: [] }),
      ...(!needs.marketStatus && { marketStatus: null }),
      ...(!needs.marketDigest && { marketDigest: null }),
      ...(!needs.portfolio && { portfolio: null, portfolioNews: [] }),
      ...(!needs.portfolioDigest && { portfolioDigest: null }),
    };

    expect(buildAllVariants(type, { data })).toEqual(buildAllVariants(type));
  });
});

describe('getWidgetTimeline', () => {
  function getInstants(type, data, time = SAMPLE_TIME) {
    return getWidgetTimeline([buildWidgetOptions({ type })], { ...SAMPLE_DATA, ...data }, time).map(
      toInstant,
    );
  }

  test('has entries for now, the dimming, the next day and the next week', () => {
    expect(getInstants('singleStock')).toEqual([
      '2027-01-06T16:00:00.000Z',
      '2027-01-06T16:20:00.000Z',
      '2027-01-07T05:00:00.000Z',
      '2027-01-13T05:00:00.000Z',
    ]);
  });

  test('dims prices that go stale seconds apart in one entry, after the last of them', () => {
    const data = buildListData([
      buildQuote({ symbol: 'A', staleAt: '2027-01-06T16:19:10.000Z' }),
      buildQuote({ symbol: 'B', staleAt: '2027-01-06T16:19:55.000Z' }),
      buildQuote({ symbol: 'C.L', staleAt: '2027-01-06T16:30:00.000Z' }),
    ]);

    expect(getInstants('watchlist', data).slice(1, 3)).toEqual([
      '2027-01-06T16:19:55.000Z',
      '2027-01-06T16:30:00.000Z',
    ]);
  });

  test('follows the market through to the next open', () => {
    const changes = SAMPLE_DATA.marketStatus.changes.slice(0, 4).map(({ at }) => at);

    expect(getInstants('marketStatus')).toEqual(expect.arrayContaining(changes));
  });

  test('has at most eight entries', () => {
    const quotes = Array.from({ length: 12 }, (_, index) =>
      buildQuote({
        symbol: `S${index}`,
        staleAt: toInstant(SAMPLE_TIME.now + (index + 1) * 600_000),
      }),
    );

    expect(getInstants('watchlist', buildListData(quotes))).toHaveLength(8);
  });

  test.each([
    ['portfolioGraph', true],
    ['digest', true],
    ['watchlist', false],
  ])('%s has an entry for a lapsing plan: %s', (type, expected) => {
    const entitlement = { tier: 'ai', expiresAt: '2027-02-01T00:00:00.000Z', source: 'apple' };

    expect(getInstants(type, { entitlement }).includes(entitlement.expiresAt)).toBe(expected);
  });

  test('finds midnight across a daylight saving change', () => {
    const changeAt = Date.parse('2027-03-14T07:00:00Z');
    const time = {
      now: Date.parse('2027-03-14T06:00:00Z'),
      getUtcOffsetMinutes: (epochMs) => (epochMs < changeAt ? -300 : -240),
    };

    expect(getInstants('marketNews', {}, time)[1]).toBe('2027-03-15T04:00:00.000Z');
  });
});
