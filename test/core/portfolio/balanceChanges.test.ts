import { computeOpeningFlow, computeSnapshotValue, estimateFlow } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

import { BOX_EXPIRY, buildMarket, buildOption, buildShares, buildSyncedAccount } from './builders';

function buildShareAccount(cash, quantity, price, previous = null) {
  return buildSyncedAccount({ cash, positions: [buildShares('AAPL', quantity, price)], previous });
}

function buildOptionAccount(cash, quantity, price) {
  return buildSyncedAccount({ cash, positions: [buildOption('call', 5000, quantity, price)] });
}

describe('estimateFlow', () => {
  it.each([
    ['a price move', buildShareAccount(1000, 100, 110), '0.00'],
    ['a deposit during a price move', buildShareAccount(6000, 100, 110), '5000.00'],
    ['a withdrawal', buildShareAccount(200, 100, 100), '-800.00'],
    ['a purchase', buildShareAccount(0, 110, 100), '0.00'],
    ['a sale of everything', buildShareAccount(11_000, 0, 100), '0.00'],
    ['a sale of half after a rise of 30%', buildShareAccount(7500, 50, 130), '0.00'],
    ['shares transferred in', buildShareAccount(1000, 150, 102), '5100.00'],
    ['a split', buildShareAccount(1000, 1000, 10), '0.00'],
    ['a split during a price move', buildShareAccount(1000, 1000, '10.40'), '0.00'],
    ['a deposit during a split', buildShareAccount(6000, 1000, 10), '5000.00'],
  ])('is right for %s', (_name, current, expected) => {
    expect(estimateFlow(buildShareAccount(1000, 100, 100), current, buildMarket())).toBe(expected);
  });

  it('sees no deposit in the gain on shares that were all sold', () => {
    const market = buildMarket({ quotes: [{ last: '116', prevClose: '100' }] });
    const current = buildShareAccount(12_500, 0, 115);
    expect(estimateFlow(buildShareAccount(1000, 100, 100), current, market)).toBe('0.00');
  });

  it('sees no deposit when half of the options are sold after doubling', () => {
    const current = buildOptionAccount(2000, 1, 10);
    expect(estimateFlow(buildOptionAccount(1000, 2, 5), current, buildMarket())).toBe('0.00');
  });

  it.each([
    ['a bought option expires worthless', 2, 1000],
    ['a sold option expires worthless', -2, 1000],
    ['an option settles for more than its last price', 2, 9000],
  ])('sees no flow when %s', (_name, quantity, cash) => {
    const previous = buildOptionAccount(1000, quantity, 5);
    const market = buildMarket({ sessionDate: BOX_EXPIRY });
    expect(estimateFlow(previous, buildSyncedAccount({ cash }), market)).toBe('0.00');
  });
});

describe('computeOpeningFlow', () => {
  const pricedAccount = buildShareAccount(0, 100, 50);

  it('is the first value of a position that had no price at linking', () => {
    const unpricedAccount = buildShareAccount(0, 100, null, buildShareAccount(0, 100, null));
    expect(computeOpeningFlow(unpricedAccount, pricedAccount, {})).toBe('5000.00');
  });

  it('is zero for a position that was bought after linking', () => {
    const unpricedAccount = buildShareAccount(0, 100, null, buildSyncedAccount({ cash: 5000 }));
    expect(computeOpeningFlow(unpricedAccount, pricedAccount, {})).toBe('0.00');
  });

  it('is the first amount of a cash balance that was unreported at linking', () => {
    const linkedAccount = buildSyncedAccount({ cash: null });
    expect(computeOpeningFlow(linkedAccount, buildSyncedAccount({ cash: 3000 }), {})).toBe(
      '3000.00',
    );
  });

  it('is the first value of a currency that had no rate at linking', () => {
    const account = buildSyncedAccount({
      positions: [buildShares('7203.T', 100, 1500, { currency: 'JPY' })],
    });
    expect(computeOpeningFlow(account, account, { JPY: '150' })).toBe('1000.00');
  });
});

describe('computeSnapshotValue', () => {
  it('keeps the last cash balance, counting its sweep fund once, while none is reported', () => {
    const positions = [buildShares('SWEEP', 2500, 1, { isCashEquivalent: true })];
    const previous = buildSyncedAccount({ cash: 3000, positions });
    const account = buildSyncedAccount({ cash: null, positions, previous });
    expect(computeSnapshotValue(account, buildMarket())).toBe('3000.00');
  });
});
