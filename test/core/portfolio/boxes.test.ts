import { computeBoxSnapshots } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

import {
  BOX_EXPIRY,
  BOX_ID,
  buildBoxLegs,
  buildForward,
  buildMarket,
  buildOption,
  buildShares,
  buildSyncedAccount,
  valueOneAccount,
  valueRecords,
} from './builders';

function valueBoxPortfolio(legs, excludedGroupIds = []) {
  const account = buildSyncedAccount({ positions: [...legs, buildShares('VOO', 80, 500)] });
  return valueRecords({ accounts: [account], excludedGroupIds });
}

function changeFirstLeg(changes, contractChanges = {}) {
  const [first, ...others] = buildBoxLegs();
  return [{ ...first, ...changes, contract: { ...first.contract, ...contractChanges } }, ...others];
}

describe('a box', () => {
  it.each([
    ['bought', 1, '9800.00', '49800.00'],
    ['sold', -1, '-9800.00', '30200.00'],
  ])('that was %s is one group in the total', (_name, quantity, marketValue, total) => {
    expect(valueBoxPortfolio(buildBoxLegs(quantity))).toMatchObject({
      total,
      groups: [{ id: BOX_ID, marketValue, excluded: false }],
    });
  });

  it.each([1, -1])('of quantity %s leaves the total and allocation when excluded', (quantity) => {
    expect(valueBoxPortfolio(buildBoxLegs(quantity), [BOX_ID])).toMatchObject({
      total: '40000.00',
      accounts: [{ totalValue: '40000.00' }],
      allocation: [{ symbol: 'VOO', percent: '100.00' }],
    });
  });

  it('excludes its four legs together', () => {
    const { holdings } = valueBoxPortfolio(buildBoxLegs(), [BOX_ID]);
    expect(holdings.filter(({ isBoxLeg, excluded }) => isBoxLeg && excluded)).toHaveLength(4);
  });

  it('keeps its id when its quantity changes', () => {
    expect(valueBoxPortfolio(buildBoxLegs(3)).groups[0].id).toBe(BOX_ID);
  });

  it('has no value when one leg has no price', () => {
    const portfolio = valueBoxPortfolio(changeFirstLeg({ price: null }));
    expect(portfolio).toMatchObject({ total: '40000.00', groups: [{ marketValue: null }] });
  });
});

describe('box detection', () => {
  const ironCondor = [
    buildOption('put', 4800, 1, 20),
    buildOption('put', 4900, -1, 30),
    buildOption('call', 5100, -1, 30),
    buildOption('call', 5200, 1, 20),
  ];

  it.each([
    ['an iron condor', ironCondor],
    ['three legs', buildBoxLegs().slice(1)],
    ['unmatched quantities', changeFirstLeg({ quantity: '2' })],
    [
      'one strike with more contracts than the other',
      [...buildForward(5000, 2), ...buildForward(5100, -1)],
    ],
    ['two multipliers', changeFirstLeg({ multiplier: '10' })],
    ['two expiries', changeFirstLeg({}, { expiry: '2028-01-21' })],
    ['two underlyings', changeFirstLeg({}, { underlying: 'NDX' })],
  ])('rejects %s', (_name, positions) => {
    expect(valueOneAccount({ positions }).groups).toEqual([]);
  });

  it('rejects legs in two accounts', () => {
    const accounts = [
      buildSyncedAccount({ id: 'a', positions: buildBoxLegs().slice(0, 2) }),
      buildSyncedAccount({ id: 'b', positions: buildBoxLegs().slice(2) }),
    ];
    expect(valueRecords({ accounts }).groups).toEqual([]);
  });

  it('separates two boxes with one expiry', () => {
    const higherLegs = buildBoxLegs().map(({ contract, quantity, price }) =>
      buildOption(contract.type, Number(contract.strike) + 500, quantity, price),
    );
    expect(valueOneAccount({ positions: [...higherLegs, ...buildBoxLegs()] }).groups).toMatchObject(
      [
        { lowStrike: '5500', highStrike: '5600' },
        { lowStrike: '5000', highStrike: '5100' },
      ],
    );
  });
});

describe('two boxes that share a strike', () => {
  const buildLegs = (quantities) =>
    quantities.flatMap((quantity, index) => buildForward(5000 + index * 100, quantity));

  it.each([
    ['low', [2, -1, -1], ['5000/5100 9800.00', '5000/5200 19600.00']],
    ['high', [-1, -2, 3], ['5000/5200 -19600.00', '5100/5200 -19600.00']],
    ['middle', [1, -2, 1], ['5000/5100 9800.00', '5100/5200 -9800.00']],
  ])('are two groups when it is the %s one', (_name, quantities, expected) => {
    const { groups } = valueBoxPortfolio(buildLegs(quantities));
    const labels = groups.map((box) => `${box.lowStrike}/${box.highStrike} ${box.marketValue}`);
    expect(labels).toEqual(expected);
  });

  it('are excluded separately', () => {
    expect(valueBoxPortfolio(buildLegs([2, -1, -1]), [BOX_ID]).total).toBe('59600.00');
  });

  it('leave the first box unchanged when the second is bought', () => {
    const [previous, current] = [
      [1, -1],
      [3, -1, -2],
    ].map((quantities) => buildSyncedAccount({ positions: buildLegs(quantities) }));
    expect(computeBoxSnapshots(previous, current, buildMarket())).toMatchObject([
      { groupId: BOX_ID, value: '9800.00', flow: '0.00' },
      { value: '39200.00', flow: '39200.00' },
    ]);
  });
});

describe('the daily record of a box', () => {
  function computeSnapshot(previousLegs, currentLegs, sessionDate?) {
    const [previous, current] = [previousLegs, currentLegs].map((positions) =>
      buildSyncedAccount({ positions }),
    );
    return computeBoxSnapshots(previous, current, buildMarket({ sessionDate }))[0];
  }

  function addCosts(costs) {
    return buildBoxLegs().map((leg, index) => ({ ...leg, averageCost: String(costs[index]) }));
  }

  it('has no flow while the box is held', () => {
    expect(computeSnapshot(buildBoxLegs(), buildBoxLegs())).toMatchObject({
      value: '9800.00',
      flow: '0.00',
    });
  });

  it('opens with what the box cost', () => {
    expect(computeSnapshot([], addCosts([299, 240, 190, 152])).flow).toBe('9700.00');
  });

  it('opens with the value when costs are reported per contract', () => {
    expect(computeSnapshot([], addCosts([29_900, 24_000, 19_000, 15_200])).flow).toBe('9800.00');
  });

  it('opens with its first value when it had no price at linking', () => {
    expect(computeSnapshot(changeFirstLeg({ price: null }), buildBoxLegs()).flow).toBe('9800.00');
  });

  it('counts added contracts', () => {
    expect(computeSnapshot(buildBoxLegs(), buildBoxLegs(3)).flow).toBe('19600.00');
  });

  it('closes early with the last value', () => {
    expect(computeSnapshot(buildBoxLegs(), [])).toMatchObject({ value: '0.00', flow: '-9800.00' });
  });

  it('closes at expiry with the payoff', () => {
    expect(computeSnapshot(buildBoxLegs(), [], BOX_EXPIRY).flow).toBe('-10000.00');
  });
});
