import { randomUUID } from 'node:crypto';

import {
  WIDGET_CATALOG,
  WIDGET_TYPES,
  WidgetOptionsSchema,
  WidgetSetupSchema,
} from '@tickpane/core';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { buildWidgetOptions } from '../../fixtures/widgets';

test('native names never change, since a rename removes placed widgets', () => {
  const names = Object.fromEntries(
    WIDGET_TYPES.map((type) => [type, WIDGET_CATALOG[type].nativeName]),
  );

  expect(names).toEqual({
    singleStock: 'SingleStockWidget',
    watchlist: 'WatchlistWidget',
    splitWatchlist: 'SplitWatchlistWidget',
    indexDashboard: 'IndexDashboardWidget',
    marketStatus: 'MarketStatusWidget',
    marketNews: 'MarketNewsWidget',
    digest: 'DigestWidget',
    portfolioGraph: 'PortfolioGraphWidget',
    portfolioNews: 'PortfolioNewsWidget',
    performance: 'PerformanceWidget',
  });
});

test.each([
  [0, true],
  [35, true],
  [100, true],
  [33, false],
  [-5, false],
  [105, false],
])('an opacity of %i is valid: %s', (opacity, expected) => {
  expect(v.is(WidgetOptionsSchema, buildWidgetOptions({ opacity }))).toBe(expected);
});

test.each([
  ['singleStock', '^GSPC', true],
  ['singleStock', null, true],
  ['singleStock', 'A B', false],
  ['watchlist', 'deleted-list', true],
])('a %s setup with the source %s is valid: %s', (type, sourceRef, expected) => {
  const setup = {
    ...buildWidgetOptions({ type, sourceRef }),
    id: randomUUID(),
    setupNumber: 1,
    widgetId: null,
    size: 'small',
    updatedAt: '2027-01-06T16:00:00.000Z',
  };

  expect(v.is(WidgetSetupSchema, setup)).toBe(expected);
});
