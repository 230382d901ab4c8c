import { listWidgetTexts } from '@tickpane/core';
import { describe, expect, test } from 'vitest';

import { buildQuote } from '../../fixtures/market';
import {
  buildListData,
  buildTexts,
  buildTree,
  findTextNode,
  listCharts,
  listLinks,
  SMALLEST_SIZES,
} from './sampleTrees';

describe('Single Stock', () => {
  test('shows the first symbol of the first list by default', () => {
    expect(buildTexts('singleStock')).toEqual([
      'AAPL',
      'Apple',
      'as of 11:00 AM',
      '244.60',
      '+3.07',
      '+1.27%',
    ]);
  });

  test('shows the S&P 500 when there is no list', () => {
    expect(buildTexts('singleStock', { data: { watchlists: [] } })).toContain('S&P 500');
  });

  test('encodes the symbol in its link once', () => {
    expect(buildTree('singleStock', { sourceRef: 'M&M.NS' }).link).toBe('/stock/M%26M.NS');
  });

  test('says that a delayed quote is delayed', () => {
    const data = buildListData([buildQuote({ delayed: true })]);

    expect(buildTexts('singleStock', { data })).toContain('as of 11:00 AM · delayed');
  });

  test.each([
    ['before staleAt', { now: '2027-01-06T16:19:59Z' }, 'ink'],
    ['at staleAt', { now: '2027-01-06T16:20:00Z' }, 'muted'],
    ['offline', { data: { isOffline: true } }, 'muted'],
  ])('colors the price %s', (_, overrides, expectedColor) => {
    expect(findTextNode(buildTree('singleStock', overrides), '244.60').color).toBe(expectedColor);
  });

  test('shows Friday’s close undimmed on Saturday, and names the day', () => {
    const quote = buildQuote({ asOf: '2027-01-08T21:00:00Z', staleAt: '2027-01-11T14:30:00Z' });

    const tree = buildTree('singleStock', {
      data: buildListData([quote]),
      now: '2027-01-09T17:00:00Z',
    });

    expect(listWidgetTexts(tree)).toContain('as of Fri 4:00 PM');
    expect(findTextNode(tree, '202.01').color).toBe('ink');
  });

  function buildMonthTree(barOverrides) {
    const bar = { t: '2027-01-05T14:30:00Z', o: '205', h: '211', l: '204', c: '210', v: 1 };
    const bars = [
      {
        symbol: 'AAPL',
        range: '1M',
        prevClose: '200',
        utcOffsetMinutes: -300,
        bars: [{ ...bar, ...barOverrides }],
      },
    ];
    return buildTree('singleStock', { chartRange: '1M', data: { bars } });
  }

  test('measures a longer range from the close before its first bar', () => {
    const texts = listWidgetTexts(buildMonthTree());

    expect(texts).toEqual(expect.arrayContaining(['1M', '+44.60', '+22.30%']));
  });

  test('shows the day when the cached bars end weeks before the quote', () => {
    expect(buildMonthTree({ t: '2026-12-07T14:30:00Z' })).toEqual(buildTree('singleStock'));
  });

  test('shows the day when the cached bars predate a split', () => {
    expect(buildMonthTree({ c: '2100' })).toEqual(buildTree('singleStock'));
  });

  test('shows the day until the bars of a longer range are cached', () => {
    expect(buildTree('singleStock', { chartRange: '1Y' })).toEqual(buildTree('singleStock'));
  });

  test('adds the day range and a headline when large', () => {
    const text = buildTexts('singleStock', {
      size: 'large',
      data: buildListData([buildQuote()]),
    }).join(' ');

    expect(text).toContain('199.50 Day range 203.00');
    expect(text).toContain('Apple suppliers report a stronger holiday quarter');
  });
});

describe('lists', () => {
  test('give a stale price its own time when the list has a newer one', () => {
    const staleQuote = buildQuote({
      symbol: 'MSFT',
      asOf: '2027-01-05T21:00:00Z',
      staleAt: '2027-01-06T14:30:00Z',
    });
    const data = buildListData([buildQuote(), staleQuote]);

    expect(buildTexts('watchlist', { data, size: SMALLEST_SIZES.large })).toContain('Tue 4:00 PM');
  });

  test.each([
    ['watchlist', 'small', 3],
    ['watchlist', 'medium', 4],
    ['watchlist', 'large', 8],
    ['splitWatchlist', 'small', 4],
    ['splitWatchlist', 'medium', 6],
    ['splitWatchlist', 'large', 16],
  ])('a %s of the smallest %s size links %i symbols', (type, size, expectedCount) => {
    expect(listLinks(buildTree(type, { size: SMALLEST_SIZES[size] }))).toHaveLength(expectedCount);
  });

  test('counts the symbols that do not fit', () => {
    expect(buildTexts('watchlist')).toContain('+12');
  });

  test.each([
    ['list', ['B', 'C', 'A', 'AA']],
    ['symbol', ['A', 'AA', 'B', 'C']],
    ['gainers', ['C', 'A', 'B', 'AA']],
    ['losers', ['B', 'A', 'C', 'AA']],
  ])('sorts by %s', (sortOrder, expectedSymbols) => {
    const changes = { B: '-2.00', C: '10.00', A: '9.00' };
    const quotes = Object.entries(changes).map(([symbol, changePct]) =>
      buildQuote({ symbol, changePct }),
    );

    const tree = buildTree('watchlist', { sortOrder, data: buildListData(quotes, ['AA']) });

    expect(listLinks(tree)).toEqual(expectedSymbols.map((symbol) => `/stock/${symbol}`));
  });

  test('gives a symbol without a quote a row of dashes', () => {
    expect(buildTexts('watchlist', { data: buildListData([], ['NEW']) })).toEqual([
      'Mine',
      'NEW',
      '—',
      '—',
    ]);
  });

  test('drops the sparklines to keep long symbols and prices whole', () => {
    const data = buildListData([
      buildQuote({ symbol: 'RELIANCE.NS', last: '2950.4' }),
      buildQuote({ symbol: 'BRK-A', last: '712345' }),
    ]);

    const tree = buildTree('watchlist', { size: SMALLEST_SIZES.small, data });

    expect(listWidgetTexts(tree)).toEqual(
      expect.arrayContaining(['RELIANCE.NS', '2,950.40', 'BRK-A', '712,345.00']),
    );
    expect(listCharts(tree)).toEqual([]);
  });

  test('keeps the pence suffix in lower case in an upper-case style', () => {
    const data = buildListData([buildQuote({ symbol: 'OCDO.L', last: '308.8', currency: 'GBp' })]);

    expect(buildTexts('watchlist', { style: 'terminal', data })).toContain('308.80p');
  });

  test('names an index rather than showing its symbol', () => {
    const data = buildListData([buildQuote({ symbol: '^DJI' })]);

    expect(buildTexts('watchlist', { size: 'small', data })).toContain('Dow');
  });

  test('speaks each row with its direction in words', () => {
    expect(buildTree('watchlist').label).toContain('TSLA, 355.84, down 1.73%');
  });

  test('asks for another list once its own is deleted', () => {
    const tree = buildTree('watchlist', { sourceRef: 'deleted-list' });

    expect(listWidgetTexts(tree)).toContain('Choose a list');
    expect(tree.link).toBe('/widgets');
  });

  test('shows the US indexes until a list exists', () => {
    expect(buildTexts('watchlist', { data: { watchlists: [] } })).toContain('6,912.40');
  });
});

test('Index Dashboard shows the chosen index set', () => {
  expect(buildTexts('indexDashboard', { sourceRef: 'europe' })).toEqual(
    expect.arrayContaining(['Europe Indexes', 'FTSE 100', 'DAX']),
  );
});
