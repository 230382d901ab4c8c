import {
  computeGeometry,
  computeSeriesGeometry,
  getBarIndex,
  getPriceY,
} from '@/components/chart/geometry';
import { computeRangeChange } from '@/components/chart/rangeChange';
import { getBarDate, listTimeTicks } from '@/components/chart/timeAxis';
import { saveBars, useBarsStore } from '@/stores/bars';

import { buildBarSeries } from '../../fixtures/market';

const NEW_YORK_TIME = { now: 0, getUtcOffsetMinutes: () => -300 };
const GAP_UP_DAY = { '2027-01-06T14:30Z': 220, '2027-01-06T14:35Z': 210 };

describe('the one-day chart', () => {
  it('is measured from the previous close', () => {
    expect(computeRangeChange(buildBarSeries(GAP_UP_DAY)).percent).toBe('5.00');
  });

  it('has no change without a previous close', () => {
    expect(computeRangeChange(buildBarSeries(GAP_UP_DAY, { prevClose: null }))).toBeNull();
  });

  it('keeps the previous close within its scale', () => {
    expect(computeSeriesGeometry(buildBarSeries(GAP_UP_DAY), 300).minPrice).toBe(200);
  });
});

describe('the time axis', () => {
  it('gives a weekend no width', () => {
    const closes = { '2027-01-08T20:30Z': 200, '2027-01-08T20:45Z': 201, '2027-01-11T14:30Z': 202 };
    expect(listTimeTicks(buildBarSeries(closes, { range: '5D' }), NEW_YORK_TIME, 100)).toEqual([
      { index: 0, label: 'Fri' },
      { index: 2, label: 'Mon' },
    ]);
  });

  it('drops labels that would overlap', () => {
    const closes = Object.fromEntries(
      [4, 5, 6, 7, 8].map((day) => [`2027-01-0${day}T14:30Z`, 200]),
    );
    const ticks = listTimeTicks(buildBarSeries(closes, { range: '1M' }), NEW_YORK_TIME, 30);
    expect(ticks.map((tick) => tick.label)).toEqual(['Jan 4', 'Jan 6', 'Jan 8']);
  });

  it('dates a summer bar stamped at midnight correctly in winter', () => {
    const series = buildBarSeries(
      { '2026-07-05T23:00Z': 200 },
      { range: '1Y', utcOffsetMinutes: 0 },
    );
    expect(getBarDate(series, series.bars[0])).toBe('2026-07-06');
  });

  it('maps a touch outside the plot to the nearest bar', () => {
    const geometry = computeGeometry([1, 2], 10, 300);
    expect([-20, 900].map((x) => getBarIndex(geometry, x))).toEqual([0, 9]);
  });
});

describe('the price axis', () => {
  it.each([
    [[0.0000121, 0.0000129], '0.0000122'],
    [[1.0891, 1.0912], '1.0895'],
    [[711_000, 719_000], '712,000'],
  ])('labels the prices %j from %s', (prices, expected) => {
    expect(computeGeometry(prices, 2, 300).priceTicks[0].label).toBe(expected);
  });

  it('has a finite scale for a constant price', () => {
    expect(getPriceY(computeGeometry([1, 1], 2, 300), 1)).toBeGreaterThan(0);
  });
});

describe('the bar cache', () => {
  beforeEach(() => useBarsStore.setState({ series: {} }));
  const getCachedKeys = () => Object.keys(useBarsStore.getState().series);

  it.each([
    ['drops a symbol’s other ranges after a split', 101, ['AAPL:1D']],
    ['keeps a symbol’s other ranges after an ordinary move', 950, ['AAPL:1Y', 'AAPL:1D']],
  ])('%s', (_case, close, expectedKeys) => {
    saveBars(buildBarSeries({ '2027-01-05T14:30Z': 1000 }, { range: '1Y' }));
    saveBars(buildBarSeries({ '2027-01-06T14:30Z': close }));
    expect(getCachedKeys()).toEqual(expectedKeys);
  });

  it('keeps the 30 most recently saved series', () => {
    const symbols = Array.from({ length: 32 }, (_, index) => `S${index}`);
    for (const symbol of symbols) saveBars(buildBarSeries(GAP_UP_DAY, { symbol }));
    expect(getCachedKeys()).toEqual(symbols.slice(2).map((symbol) => `${symbol}:1D`));
  });
});
