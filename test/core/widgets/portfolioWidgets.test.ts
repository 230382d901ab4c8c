import { FREE_ENTITLEMENT, listWidgetTexts } from '@tickpane/core';
import { describe, expect, test } from 'vitest';

import { buildPortfolioDigest } from '../../fixtures/digests';
import { buildPortfolio } from '../../fixtures/portfolio';
import {
  buildAllVariants,
  buildTexts,
  buildTree,
  listCharts,
  PORTFOLIO_TYPES,
} from './sampleTrees';

function buildHistory(rows) {
  return rows.map(([date, value, flow = '0']) => ({ date, value, flow, benchmark: null }));
}

describe.each(PORTFOLIO_TYPES)('%s', (type) => {
  test('is locked below Live and opens Plans', () => {
    const tree = buildTree(type, { data: { entitlement: FREE_ENTITLEMENT } });

    expect(listWidgetTexts(tree).slice(1)).toEqual(['Upgrade to view', 'Included with Live']);
    expect(tree.link).toBe('/plans');
  });

  test('locks at the instant the plan lapses', () => {
    const data = {
      entitlement: { tier: 'live', expiresAt: '2027-01-06T17:00:00Z', source: 'apple' },
    };

    expect(buildTree(type, { data, now: '2027-01-06T16:59:59Z' }).link).toBe('/portfolio');
    expect(buildTree(type, { data, now: '2027-01-06T17:00:00Z' }).link).toBe('/plans');
  });

  test('asks a signed-out subscriber to sign in', () => {
    expect(buildTexts(type, { data: { isSignedIn: false } })).toContain('Sign in');
  });

  test('asks for a brokerage when none is linked', () => {
    const portfolio = buildPortfolio({ connections: [], accounts: [] });

    expect(buildTexts(type, { data: { portfolio } })).toContain('Link a brokerage');
  });
});

describe('Hide amounts', () => {
  const AMOUNT_KEYS = [
    'total',
    'cash',
    'dayGain',
    'gain',
    'marketValue',
    'value',
    'flow',
    'startValue',
    'deposits',
    'amount',
  ];

  function doubleAmounts(data) {
    return JSON.parse(JSON.stringify(data), (key, value) =>
      AMOUNT_KEYS.includes(key) ? String(2 * value) : value,
    );
  }

  const data = { portfolio: buildPortfolio(), portfolioDigest: buildPortfolioDigest() };

  test.each([...PORTFOLIO_TYPES, 'digest'])(
    'makes every %s tree independent of the amounts',
    (type) => {
      const hiddenData = { ...data, hideAmounts: true };

      expect(buildAllVariants(type, { data: doubleAmounts(hiddenData) })).toEqual(
        buildAllVariants(type, { data: hiddenData }),
      );
    },
  );

  test('shows the amounts while it is off', () => {
    expect(buildTexts('portfolioGraph', { data: doubleAmounts(data) })).toEqual(
      expect.arrayContaining(['$100,000', '+$800.00']),
    );
  });

  test('keeps the percentages', () => {
    expect(buildTexts('portfolioGraph', { data: { ...data, hideAmounts: true } })).toContain(
      '+0.81%',
    );
  });
});

describe('Portfolio Graph', () => {
  test('draws a flat line through a deposit', () => {
    const history = buildHistory([
      ['2027-01-04', '10000'],
      ['2027-01-05', '15000', '5000'],
      ['2027-01-06', '15000'],
    ]);

    const [chart] = listCharts(
      buildTree('portfolioGraph', { data: { portfolio: buildPortfolio({ history }) } }),
    );

    expect(chart.points).toEqual([50, 50, 50]);
  });

  test('says that there is no chart on the day of linking', () => {
    const portfolio = buildPortfolio({ history: buildHistory([['2027-01-06', '50000']]) });

    expect(buildTexts('portfolioGraph', { data: { portfolio } })).toContain('No chart yet');
  });

  test('marks a total that omits an unpriced holding', () => {
    const portfolio = buildPortfolio({ unpricedCount: 1 });

    expect(buildTexts('portfolioGraph', { data: { portfolio } })).toContain('Partial');
  });
});

describe('Performance', () => {
  test('never presents a short history as a full period', () => {
    const history = buildHistory([
      ['2026-12-28', '10000'],
      ['2027-01-06', '10500'],
    ]);

    const { label } = buildTree('performance', {
      data: { portfolio: buildPortfolio({ history }) },
    });

    expect(label).toContain('up 0.81%. Since Dec 28, +$500.00, up 5.00%. As of');
  });

  test('says that there is no history on the day of linking', () => {
    const portfolio = buildPortfolio({ history: buildHistory([['2027-01-06', '50000']]) });

    expect(buildTexts('performance', { data: { portfolio } })).toContain('No history yet');
  });

  test('names the session’s weekday once it is no longer today', () => {
    expect(buildTexts('performance', { now: '2027-01-07T12:00:00Z' })).toContain('Wed');
  });

  test('ranks contributors by the amount that they added or lost', () => {
    const text = buildTexts('performance', { size: 'large' }).join(' ');

    expect(text).toMatch(/Helped most NVDA .* AAPL .* VTI .* Hurt most TSLA .* AMZN .* BND/);
  });
});
