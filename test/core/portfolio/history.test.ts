import { getRangeHistory, timeWeightedReturn } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

import {
  BOX_ID,
  buildBoxLegs,
  buildShares,
  buildSnapshot,
  buildSyncedAccount,
  valueRecords,
} from './builders';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-04', '2027-01-05', '2027-01-06'];

function valueCashHistory(snapshots, records = {}) {
  const { value, date } = snapshots.findLast(({ accountId }) => accountId === 'main');
  const accounts = [buildSyncedAccount({ cash: value })];
  return valueRecords({ accounts, snapshots, ...records }, { sessionDate: date });
}

describe('timeWeightedReturn', () => {
  it.each([
    ['counts money in from the start of its day', 16_500, 5000, 0.1],
    ['counts money out at the end of its day', 6000, -5000, 0.1],
    ['keeps the return of a day on which everything is withdrawn', 0, -11_000, 0.1],
    ['counts a fee as return', 9900, 0, -0.01],
  ])('%s', (_name, value, flow, expected) => {
    const points = [buildSnapshot(MONDAY, 10_000), buildSnapshot(TUESDAY, value, flow)];
    expect(timeWeightedReturn(points)).toBeCloseTo(expected, 12);
  });

  it('skips a period with no capital', () => {
    const points = [
      buildSnapshot(MONDAY, 0),
      buildSnapshot(TUESDAY, 0),
      buildSnapshot(WEDNESDAY, 1100, 1000),
    ];
    expect(timeWeightedReturn(points)).toBeCloseTo(0.1, 12);
  });

  it('is zero with fewer than two points', () => {
    expect([timeWeightedReturn([]), timeWeightedReturn([buildSnapshot(MONDAY, 5, 1)])]).toEqual([
      0, 0,
    ]);
  });
});

describe('performance', () => {
  const second = { accountId: 'second' };

  it('tells deposits apart from gains', () => {
    const { performance } = valueCashHistory([
      buildSnapshot(MONDAY, 10_000),
      buildSnapshot(TUESDAY, 16_500, 5000),
      buildSnapshot(WEDNESDAY, 15_675),
    ]);
    expect(performance.All).toMatchObject({
      gain: '675.00',
      deposits: '5000.00',
      returnPct: '4.50',
    });
  });

  it('counts linking an account as a deposit', () => {
    const { performance } = valueRecords({
      accounts: [
        buildSyncedAccount({ cash: 1100 }),
        buildSyncedAccount({ id: 'second', cash: 5000 }),
      ],
      snapshots: [
        buildSnapshot(MONDAY, 1000),
        buildSnapshot(TUESDAY, 1100),
        buildSnapshot(WEDNESDAY, 5000, 0, second),
      ],
    });
    expect(performance.All).toMatchObject({
      gain: '100.00',
      deposits: '5000.00',
      returnPct: '10.00',
    });
  });

  it('counts removing an account as a withdrawal', () => {
    const { performance } = valueCashHistory([
      buildSnapshot(MONDAY, 1000),
      buildSnapshot(MONDAY, 1000, 0, second),
      buildSnapshot(TUESDAY, 1200, 0, second),
      buildSnapshot(WEDNESDAY, 1000),
    ]);
    expect(performance.All).toMatchObject({
      gain: '200.00',
      deposits: '-1200.00',
      returnPct: '10.00',
    });
  });

  it('sees no loss when cash moves into an excluded box', () => {
    const { history, performance } = valueRecords({
      accounts: [buildSyncedAccount({ cash: 40_000, positions: buildBoxLegs() })],
      excludedGroupIds: [BOX_ID],
      snapshots: [buildSnapshot(MONDAY, 49_700), buildSnapshot(TUESDAY, 49_750)],
      excludedBoxSnapshots: [buildSnapshot(TUESDAY, 9750, 9700)],
    });
    expect(history.map(({ value }) => value)).toEqual(['49700.00', '40000.00', '40000.00']);
    expect(performance.All).toMatchObject({ gain: '0.00', returnPct: '0.00' });
  });

  it('sees no loss when a position loses its price', () => {
    const previous = buildSyncedAccount({ positions: [buildShares('A', 10, 100)] });
    const accounts = [buildSyncedAccount({ positions: [buildShares('A', 10, null)], previous })];
    const { performance } = valueRecords({ accounts, snapshots: [buildSnapshot(MONDAY, 1000)] });
    expect(performance.All.returnPct).toBe('0.00');
  });

  it('sees no gain when part of a position with no price is sold', () => {
    const previous = buildSyncedAccount({ positions: [buildShares('A', 10, 100)] });
    const positions = [buildShares('A', 4, null)];
    const accounts = [buildSyncedAccount({ cash: 600, positions, previous })];
    const { performance } = valueRecords({ accounts, snapshots: [buildSnapshot(MONDAY, 1000)] });
    expect(performance.All.returnPct).toBe('0.00');
  });

  it('measures the S&P 500 over the same dates', () => {
    const benchmarkCloses = [
      { date: MONDAY, close: '5000' },
      { date: TUESDAY, close: '6000' },
      { date: WEDNESDAY, close: '6060' },
    ];
    const snapshots = [buildSnapshot(TUESDAY, 100), buildSnapshot(WEDNESDAY, 100)];
    expect(valueCashHistory(snapshots, { benchmarkCloses }).performance.All.benchmarkPct).toBe(
      '1.00',
    );
  });

  it('has no return on the day of linking', () => {
    const { performance } = valueCashHistory([buildSnapshot(WEDNESDAY, 100)]);
    expect(performance.All).toMatchObject({ returnPct: null, deposits: '0.00', gain: '0.00' });
  });
});

describe('the history', () => {
  it('uses the exchange rate of each day', () => {
    const yen = { accountId: 'jp', currency: 'JPY' };
    const records = {
      accounts: [
        buildSyncedAccount({ cash: 5000 }),
        buildSyncedAccount({ id: 'jp', currency: 'JPY', cash: 150_000 }),
      ],
      snapshots: [
        buildSnapshot(MONDAY, 5000),
        buildSnapshot(MONDAY, 150_000, 0, yen),
        buildSnapshot(TUESDAY, 5000),
      ],
      pastRates: [
        { date: MONDAY, currency: 'JPY', unitsPerUsd: '100' },
        { date: TUESDAY, currency: 'JPY', unitsPerUsd: '125' },
      ],
    };
    const { history } = valueRecords(records, { rates: { JPY: '150' } });
    expect(history.map(({ value }) => value)).toEqual(['6500.00', '6200.00', '6000.00']);
  });

  it('starts at linking and marks longer ranges as partial', () => {
    const { performance } = valueCashHistory([
      buildSnapshot(MONDAY, 100),
      buildSnapshot(TUESDAY, 101),
    ]);
    expect(performance['1Y']).toMatchObject({ startDate: MONDAY, isPartial: true });
  });

  it('starts a month at the last point on or before the end of a shorter month', () => {
    const dates = ['2027-02-25', '2027-02-26', '2027-03-01', '2027-03-31'];
    const portfolio = valueCashHistory(dates.map((date) => buildSnapshot(date, 100)));
    expect(getRangeHistory(portfolio, '1M').map(({ date }) => date)).toEqual(dates.slice(1));
  });
});

describe('an account in another currency', () => {
  // Each JPY 100 converts to 0.67, while the account's JPY 300 converts to 2.00.
  const positions = ['A', 'B', 'C'].map((symbol) =>
    buildShares(symbol, 1, 100, { currency: 'JPY' }),
  );
  const records = {
    accounts: [
      buildSyncedAccount({ cash: 1000 }),
      buildSyncedAccount({ id: 'yen', currency: 'JPY', positions }),
    ],
    snapshots: [
      buildSnapshot(TUESDAY, 1000),
      buildSnapshot(TUESDAY, 300, 0, { accountId: 'yen', currency: 'JPY' }),
    ],
  };
  const market = { rates: { JPY: '150' } };

  it('rounds to the same cent in the total and in the history', () => {
    const { total, performance } = valueRecords(records, market);
    expect([total, performance.All.startValue]).toEqual(['1002.00', '1002.00']);
  });

  it('has rows that add up to its converted value', () => {
    const values = valueRecords(records, market).allocation.map(({ marketValue }) => marketValue);
    expect(values).toEqual(['0.66', '0.67', '0.67']);
  });
});
