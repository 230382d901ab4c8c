import { sortAllocation } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

import {
  buildBond,
  buildOption,
  buildShares,
  buildSyncedAccount,
  valueOneAccount,
  valueRecords,
} from './builders';

const listField = (items, field) => items.map((item) => item[field]);

describe('the total', () => {
  const sweepFund = buildShares('SWEEP', 2500, 1, { isCashEquivalent: true });

  it('counts a sweep fund once when it is both cash and a position', () => {
    const portfolio = valueOneAccount({
      cash: 3000,
      positions: [sweepFund, buildShares('A', 70, 100)],
    });
    expect(portfolio).toMatchObject({ total: '10000.00', cash: '3000.00' });
  });

  it('keeps the sweep fund and is incomplete when the cash balance is unknown', () => {
    const portfolio = valueOneAccount({ cash: null, positions: [sweepFund] });
    expect(portfolio).toMatchObject({ total: '2500.00', unpricedCount: 1 });
  });

  it.each([
    [2, '100', '700.00'],
    [1, '10', '35.00'],
  ])('values %s calls at 3.50 with multiplier %s at %s', (quantity, multiplier, expected) => {
    const positions = [buildOption('call', 50, quantity, '3.50', { multiplier })];
    expect(valueOneAccount({ positions }).total).toBe(expected);
  });

  it('is incomplete when a position has no price', () => {
    const portfolio = valueOneAccount({
      positions: [buildShares('GONE', 5, null), buildShares('A', 10, 100)],
    });
    expect(portfolio).toMatchObject({ total: '1000.00', unpricedCount: 1 });
    expect(portfolio.allocation[1]).toMatchObject({
      symbol: 'GONE',
      marketValue: null,
      percent: null,
    });
  });

  it('equals the sum of the rounded rows', () => {
    const positions = ['A', 'B', 'C'].map((symbol) => buildShares(symbol, 1, '0.335'));
    expect(valueOneAccount({ positions }).total).toBe('1.02');
  });
});

describe('positions with an unknown price unit', () => {
  it('take the remainder of the brokerage total', () => {
    const positions = [buildShares('A', 10, 100), buildBond('BOND', 5000, '98.50')];
    const portfolio = valueOneAccount({ cash: 500, total: 6425, positions });
    expect(listField(portfolio.allocation, 'marketValue')).toEqual(['4925.00', '1000.00']);
  });

  it('share the remainder in proportion to quantity and price', () => {
    const positions = [buildBond('X', 10_000, 99), buildBond('Y', 5000, 98)];
    const portfolio = valueOneAccount({ total: 14_800, positions });
    expect(listField(portfolio.allocation, 'marketValue')).toEqual(['9900.00', '4900.00']);
  });

  it('have no value without a brokerage total', () => {
    const portfolio = valueOneAccount({ positions: [buildBond('BOND', 5000, '98.50')] });
    expect(portfolio).toMatchObject({ total: '0.00', unpricedCount: 1 });
  });

  it('scale their cost like their value', () => {
    const positions = [buildBond('BOND', 5000, '98.50', { averageCost: '97' })];
    expect(valueOneAccount({ total: 4925, positions }).allocation[0].gain).toBe('75.00');
  });
});

describe('the allocation', () => {
  it('omits cash and gives a short position a negative share', () => {
    const positions = [buildShares('LONG', 80, 100), buildShares('SHORT', -20, 100)];
    const portfolio = valueOneAccount({ cash: 4000, positions });
    expect(portfolio.total).toBe('10000.00');
    expect(listField(portfolio.allocation, 'percent')).toEqual(['133.33', '-33.33']);
  });

  it.each([-10, -30])('has no percentages when 10 long meet %s short', (shortQuantity) => {
    const positions = [buildShares('LONG', 10, 100), buildShares('SHORT', shortQuantity, 100)];
    expect(listField(valueOneAccount({ positions }).allocation, 'percent')).toEqual([null, null]);
  });

  it('makes three equal holdings sum to 100', () => {
    const positions = ['A', 'B', 'C'].map((symbol) => buildShares(symbol, 1, 100));
    const percents = listField(valueOneAccount({ positions }).allocation, 'percent');
    expect(percents).toEqual(['33.34', '33.33', '33.33']);
  });

  it('merges one security across accounts', () => {
    const accounts = ['a', 'b'].map((id) =>
      buildSyncedAccount({ id, positions: [buildShares('AAPL', 10, 100)] }),
    );
    expect(valueRecords({ accounts }).allocation).toMatchObject([{ marketValue: '2000.00' }]);
  });
});

describe('sortAllocation', () => {
  const positions = [
    buildShares('B', 1, 900),
    buildShares('A', 1, null),
    buildShares('C', 1, 1000),
  ];

  it.each([
    ['symbol', false, 'ABC'],
    ['marketValue', true, 'CBA'],
    ['marketValue', false, 'BCA'],
  ] as const)(
    'sorts by %s, descending %s, with unknown values last',
    (field, isDescending, expected) => {
      const entries = sortAllocation(valueOneAccount({ positions }).allocation, {
        field,
        isDescending,
      });
      expect(listField(entries, 'symbol').join('')).toBe(expected);
    },
  );
});

describe('the gain on cost', () => {
  it.each([
    ['a long position', buildShares('A', 10, 120, { averageCost: '100' }), '200.00', '20.00'],
    ['a short position', buildShares('A', -10, 80, { averageCost: '100' }), '200.00', '20.00'],
    ['an option', buildOption('call', 50, 2, 3, { averageCost: '4' }), '-200.00', '-25.00'],
    ['an unknown cost', buildShares('A', 10, 120), null, null],
    ['a cost of zero', buildShares('A', 10, 120, { averageCost: '0' }), null, null],
  ])('is right for %s', (_name, position, gain, gainPct) => {
    expect(valueOneAccount({ positions: [position] }).allocation).toMatchObject([
      { gain, gainPct },
    ]);
  });
});

describe('currencies', () => {
  const dollars = buildSyncedAccount({ id: 'us', cash: 1000 });
  const yen = buildSyncedAccount({ id: 'jp', currency: 'JPY', cash: 150_000 });

  it('are converted into one total', () => {
    const portfolio = valueRecords({ accounts: [dollars, yen] }, { rates: { JPY: '150' } });
    expect(portfolio).toMatchObject({ currency: 'USD', total: '2000.00', unconverted: [] });
  });

  it('are listed beside the total when they have no rate', () => {
    expect(valueRecords({ accounts: [yen, dollars] })).toMatchObject({
      currency: 'USD',
      total: '1000.00',
      unconverted: [{ currency: 'JPY', amount: '150000.00' }],
    });
  });

  it('default to that of the largest account', () => {
    const portfolio = valueRecords({ accounts: [dollars, yen] }, { rates: { JPY: '100' } });
    expect(portfolio).toMatchObject({ currency: 'JPY', total: '250000.00' });
  });

  it('follow the preference', () => {
    const records = { accounts: [dollars, yen], preferredCurrency: 'USD' };
    expect(valueRecords(records, { rates: { JPY: '100' } }).total).toBe('2500.00');
  });
});
