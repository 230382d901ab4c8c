import { Big } from 'big.js';

import { sumDecimals } from '../decimal';
import { getEntryId } from './allocation';
import { convertAmount, roundMoney, sumMoney, type ExchangeRates } from './money';
import { listValues, type HeldPosition } from './repricing';
import type { Portfolio } from './schemas';
import type { SyncedAccount } from './types';

type Totals = Pick<Portfolio, 'total' | 'allocation'>;

/** The history converts whole accounts, which differs by a few cents from converting each row. */
export function computeRoundingDifference(
  accounts: readonly SyncedAccount[],
  positions: readonly HeldPosition[],
  toCurrency: string,
  rates: ExchangeRates,
): Big {
  const differences = accounts.map(({ id, cash, currency }) => {
    if (currency === toCurrency) return 0;
    const amounts = [...cash, ...listValues(positions.filter(({ accountId }) => accountId === id))];
    const accountTotal = sumMoney(amounts, currency, rates).total;
    const converted = convertAmount(accountTotal, currency, toCurrency, rates);
    return converted ? new Big(converted).minus(sumMoney(amounts, toCurrency, rates).total) : 0;
  });
  return sumDecimals(differences);
}

/** Adds `difference` to the total and to the largest converted entry, so the rows still add up. */
export function applyRoundingDifference(
  totals: Totals,
  difference: Big,
  convertedPositions: readonly HeldPosition[],
): Totals {
  const convertedIds = new Set(convertedPositions.map(getEntryId));
  const largest = totals.allocation.find(({ id }) => convertedIds.has(id));
  if (!largest?.marketValue) return totals;

  const adjusted = { ...largest, marketValue: roundMoney(difference.plus(largest.marketValue)) };
  return {
    total: roundMoney(difference.plus(totals.total)),
    allocation: totals.allocation.map((entry) => (entry === largest ? adjusted : entry)),
  };
}
