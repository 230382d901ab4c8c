import { estimateFlow, resolveFlows } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

import { buildShares, buildSyncedAccount } from './builders';

describe('estimateFlow', () => {
  const buildHolder = (cash, quantity, price) =>
    buildSyncedAccount({ cash, positions: [buildShares('A', quantity, price)] });

  it.each([
    ['a price move', buildHolder(1000, 100, 110), '0.00'],
    ['a deposit during a price move', buildHolder(6000, 100, 110), '5000.00'],
    ['a withdrawal', buildHolder(200, 100, 100), '-800.00'],
    ['a purchase', buildHolder(0, 110, 100), '0.00'],
    ['a sale of everything', buildHolder(11_000, 0, 100), '0.00'],
    ['shares transferred in', buildHolder(1000, 150, 102), '5100.00'],
    ['a split', buildHolder(1000, 1000, 10), '0.00'],
  ])('is right for %s', (_name, current, expected) => {
    expect(estimateFlow(buildHolder(1000, 100, 100), current, {})).toBe(expected);
  });
});

describe('resolveFlows', () => {
  const DATES = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
  const buildActivity = (dayIndex, kind, amount) => ({ date: DATES[dayIndex], kind, amount });
  const EARLIER_INTEREST = buildActivity(0, 'income', '1');

  function listFlows(estimatedFlows, activities, today = DATES[3]) {
    const estimates = DATES.map((date, index) => ({
      date,
      value: '20000',
      estimatedFlow: String(estimatedFlows[index]),
    }));
    return resolveFlows(estimates, activities, today).map(({ flow }) => Number(flow));
  }

  it('uses the estimate until the activity arrives', () => {
    expect(listFlows([0, 0, 0, 5000], [EARLIER_INTEREST])).toEqual([0, 0, 0, 5000]);
  });

  it('replaces the estimate with the reported amount', () => {
    expect(listFlows([0, 5500, 0, 0], [buildActivity(1, 'transfer', '5000')])).toEqual([
      0, 5000, 0, 0,
    ]);
  });

  it.each([1, 3])('moves a transfer dated day %s to the day the balance changed', (dayIndex) => {
    const activities = [buildActivity(dayIndex, 'transfer', '5000')];
    expect(listFlows([0, 0, 5000, 0], activities)).toEqual([0, 0, 5000, 0]);
  });

  it('counts two equal transfers once each when both are dated a day late', () => {
    const activities = [2, 3].map((dayIndex) => buildActivity(dayIndex, 'transfer', '5000'));
    expect(listFlows([0, 5000, 5000, 0], activities)).toEqual([0, 5000, 5000, 0]);
  });

  it.each([
    ['a dividend', buildActivity(1, 'income', '400')],
    ['a trade', buildActivity(1, 'trade', '-9000')],
  ])('treats a change that %s explains as return', (_name, activity) => {
    expect(listFlows([0, 400, 0, 0], [activity])).toEqual([0, 0, 0, 0]);
  });

  it('ignores a small unexplained change', () => {
    expect(listFlows([0, 0, 0, 60], [])).toEqual([0, 0, 0, 0]);
  });

  it('ignores a transfer from before linking', () => {
    const activities = [{ date: '2027-01-03', kind: 'transfer', amount: '4000' }];
    expect(listFlows([0, 5000, 0, 0], activities)).toEqual([0, 5000, 0, 0]);
  });

  it('does not move a transfer that the opening balance includes to a later day', () => {
    const activities = [0, 1].map((dayIndex) => buildActivity(dayIndex, 'transfer', '5000'));
    expect(listFlows([0, 5000, 0, 0], activities).slice(1)).toEqual([5000, 0, 0]);
  });

  it('drops an estimate that the brokerage never confirms', () => {
    expect(listFlows([0, 5000, 0, 0], [EARLIER_INTEREST], '2027-02-01')).toEqual([0, 0, 0, 0]);
  });

  it.each([
    ['a transfer of shares with no amount', [buildActivity(1, 'transfer', null)]],
    ['a brokerage that reports no activities', []],
  ])('keeps the estimate for %s', (_name, activities) => {
    expect(listFlows([0, 5000, 0, 0], activities, '2027-02-01')).toEqual([0, 5000, 0, 0]);
  });
});
