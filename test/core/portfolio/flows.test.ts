import { resolveFlows } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

const DATES = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-02-01'];
const buildActivity = (dayIndex, kind, amount) => ({ date: DATES[dayIndex], kind, amount });
const EARLIER_INTEREST = buildActivity(0, 'income', '1');

/** The flows of an account of 20,000. */
function listFlows(estimatedFlows, activities, options = { isFinal: false }) {
  const estimates = estimatedFlows.map((flow, index) => ({
    date: DATES[index],
    value: '20000',
    estimatedFlow: String(flow),
    openingFlow: '0',
  }));
  return resolveFlows(estimates, activities, options).map(({ flow }) => Number(flow));
}

function listFlowsWeeksLater(estimatedFlows, activities) {
  return listFlows([...estimatedFlows, 0], activities).slice(0, -1);
}

describe('resolveFlows', () => {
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
    expect(listFlowsWeeksLater([0, 5000, 0, 0], [EARLIER_INTEREST])).toEqual([0, 0, 0, 0]);
  });
});

describe('a transfer of shares with no amount', () => {
  it.each([1, 2, 3])('takes the largest nearby change when it is dated day %s', (dayIndex) => {
    const activities = [buildActivity(dayIndex, 'transfer', null)];
    expect(listFlowsWeeksLater([0, 400, 5000, -300], activities)).toEqual([0, 0, 5000, 0]);
  });

  it('leaves a dividend of the same day as return', () => {
    const activities = [buildActivity(1, 'transfer', null), buildActivity(1, 'income', '400')];
    expect(listFlowsWeeksLater([0, 5400, 0, 0], activities)).toEqual([0, 5000, 0, 0]);
  });

  it('does not take a larger change that a cash transfer explains', () => {
    const activities = [buildActivity(1, 'transfer', null), buildActivity(2, 'transfer', '9000')];
    expect(listFlowsWeeksLater([0, 700, 9000, 0], activities)).toEqual([0, 700, 9000, 0]);
  });

  it('does not take a larger gain from trading on a nearby day', () => {
    const activities = [buildActivity(1, 'transfer', null), buildActivity(2, 'trade', '2000')];
    expect(listFlowsWeeksLater([0, 700, 2000, 0], activities)).toEqual([0, 700, 0, 0]);
  });

  it('can arrive in two parts', () => {
    const activities = [1, 2].map((dayIndex) => buildActivity(dayIndex, 'transfer', null));
    expect(listFlowsWeeksLater([0, 5000, 700, 0], activities)).toEqual([0, 5000, 700, 0]);
  });
});

describe.each([
  ['the brokerage reports no activities', (changes) => listFlowsWeeksLater(changes, [])],
  [
    'the account is removed before its activities arrive',
    (changes) => listFlows(changes, [EARLIER_INTEREST], { isFinal: true }),
  ],
])('when %s', (_name, resolveChanges) => {
  it('a change the size of a dividend or a fee is return', () => {
    expect(resolveChanges([0, 400, -250, 0])).toEqual([0, 0, 0, 0]);
  });

  it('a change of a quarter of the account is a flow', () => {
    expect(resolveChanges([0, 5000, 0, 0])).toEqual([0, 5000, 0, 0]);
  });
});
