import { hasSplitBetween } from '@tickpane/core';
import { expect, it } from 'vitest';

import { buildBarSeries, buildQuote } from '../../fixtures/market';

it.each([
  ['a 10-for-1 split', true, '101', '100'],
  ['a reverse split', true, '5050', '5000'],
  ['a split with no previous close', true, '101', null],
  ['an ordinary move', false, '1010', '1000'],
  ['a real 50% fall', false, '500', '1000'],
])('hasSplitBetween, for bars cached before %s, is %s', (_case, expected, last, prevClose) => {
  const series = buildBarSeries({ '2027-01-05T14:30Z': 1000 });

  expect(hasSplitBetween(series, buildQuote({ last, prevClose }))).toBe(expected);
});
