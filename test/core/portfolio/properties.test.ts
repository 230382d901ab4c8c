import { sumDecimals, timeWeightedReturn } from '@tickpane/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  BOX_ID,
  buildBoxLegs,
  buildForward,
  buildShares,
  buildSnapshot,
  buildSyncedAccount,
  valueOneAccount,
  valueRecords,
} from './builders';

const PARAMETERS = { seed: 20_270_106, numRuns: 200 };

const amountArbitrary = fc.integer({ min: 100, max: 1e9 }).map((cents) => (cents / 100).toFixed(2));
const quantityArbitrary = fc.integer({ min: -200, max: 1000 }).filter(Boolean);
const positionsArbitrary = fc
  .array(fc.tuple(quantityArbitrary, amountArbitrary), { minLength: 1, maxLength: 60, size: 'max' })
  .map((pairs) =>
    pairs.map(([quantity, price], index) => buildShares(`S${index}`, quantity, price)),
  );
const snapshotsArbitrary = fc
  .array(amountArbitrary, { minLength: 1, maxLength: 9 })
  .map((values) => values.map((value, index) => buildSnapshot(`2026-12-0${index + 1}`, value)));

describe('for any portfolio', () => {
  it('the shown allocation sums to exactly 100', () => {
    const property = fc.property(positionsArbitrary, (positions) => {
      const { allocation, total } = valueOneAccount({ positions });
      fc.pre(Number(total) > 0);
      expect(sumDecimals(allocation.map(({ percent }) => percent)).toFixed()).toBe('100');
    });
    fc.assert(property, PARAMETERS);
  });

  it('each shown percentage is within 0.01 of the exact one', () => {
    const property = fc.property(positionsArbitrary, (positions) => {
      const { allocation, total } = valueOneAccount({ positions });
      fc.pre(Number(total) > 0);
      for (const { percent, marketValue } of allocation) {
        const exactPercent = (Number(marketValue) / Number(total)) * 100;
        expect(Math.abs(Number(percent) - exactPercent)).toBeLessThan(0.01);
      }
    });
    fc.assert(property, PARAMETERS);
  });

  it('a deposit alone changes no return', () => {
    const property = fc.property(snapshotsArbitrary, amountArbitrary, (points, deposit) => {
      const value = sumDecimals([points.at(-1).value, deposit]).toFixed();
      const laterPoints = [...points, { date: '2026-12-31', value, flow: deposit }];
      expect(timeWeightedReturn(laterPoints)).toBe(timeWeightedReturn(points));
    });
    fc.assert(property, PARAMETERS);
  });

  it('an excluded box gives the figures of a portfolio that never held it', () => {
    const property = fc.property(positionsArbitrary, quantityArbitrary, (positions, quantity) => {
      const accounts = [
        buildSyncedAccount({ positions: [...positions, ...buildBoxLegs(quantity)] }),
      ];
      const { total, allocation } = valueRecords({ accounts, excludedGroupIds: [BOX_ID] });
      expect(valueOneAccount({ positions })).toMatchObject({ total, allocation });
    });
    fc.assert(property, PARAMETERS);
  });

  it('boxes at any shared strikes account for every contract', () => {
    const quantitiesArbitrary = fc.array(quantityArbitrary, { minLength: 1, maxLength: 6 });
    const property = fc.property(quantitiesArbitrary, (quantities) => {
      const positions = [...quantities, sumDecimals(quantities).neg().toNumber()].flatMap(
        (quantity, index) => buildForward(5000 + index * 100, quantity),
      );
      const expected = sumDecimals(
        positions.map((leg) => Number(leg.quantity) * Number(leg.price) * 100),
      );
      const { groups } = valueOneAccount({ positions });
      expect(sumDecimals(groups.map(({ marketValue }) => marketValue)).toFixed()).toBe(
        expected.toFixed(),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('excluding and including again changes nothing', () => {
    const property = fc.property(positionsArbitrary, snapshotsArbitrary, (positions, snapshots) => {
      const accounts = [buildSyncedAccount({ positions: [...positions, ...buildBoxLegs()] })];
      const excludedBoxSnapshots = snapshots.map(({ date }) => buildSnapshot(date, 9800));
      const expected = structuredClone(valueRecords({ accounts, snapshots }));
      valueRecords({ accounts, snapshots, excludedGroupIds: [BOX_ID], excludedBoxSnapshots });
      expect(valueRecords({ accounts, snapshots })).toEqual(expected);
    });
    fc.assert(property, PARAMETERS);
  });
});
