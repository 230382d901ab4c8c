import { Big } from 'big.js';

import { sumDecimals, type Decimal } from '../decimal';
import { assignBoxes } from './boxes';
import {
  apportionAmount,
  convertAmount,
  divideAmount,
  roundMoney,
  sumMoney,
  type ExchangeRates,
} from './money';
import type { Money } from './schemas';
import type {
  BoxedPosition,
  Position,
  ReportedHoldings,
  ReportedPosition,
  SyncedAccount,
} from './types';

type SyncedHoldings = Pick<SyncedAccount, 'cash' | 'positions'>;

const UNREPORTED_CASH_NAME = 'Cash not reported';

/** Identifies a security across accounts and syncs. */
export function getSecurityKey({ quoteSymbol, symbol, currency }: ReportedPosition): string {
  return `${quoteSymbol ?? symbol}:${currency}`;
}

export function indexBySecurity(positions: readonly Position[]): Map<string, Position> {
  return new Map(positions.map((position) => [getSecurityKey(position), position]));
}

/** What `quantity` units are worth at the last known price of `position`. */
export function scaleLastKnownValue(position: Position, quantity: Decimal | null): Decimal | null {
  const { lastKnownValue } = position;
  if (!lastKnownValue || !quantity || !position.quantity) return lastKnownValue;
  return divideAmount(new Big(lastKnownValue).times(quantity), position.quantity);
}

/**
 * Returns a lookup of what each of `accountPositions` is worth according to `otherSync` of their
 * account. The lookup returns undefined for a position that `otherSync` does not hold.
 */
export function createValueLookup(
  accountPositions: readonly ReportedPosition[],
  otherSync: SyncedHoldings,
): (position: ReportedPosition) => Decimal | null | undefined {
  const otherByKey = indexBySecurity(otherSync.positions);
  return (position) => {
    const match = otherByKey.get(getSecurityKey(position));
    if (match) return scaleLastKnownValue(match, position.quantity);

    const balance = otherSync.cash.find(({ currency }) => currency === position.currency);
    if (!balance || position.name !== UNREPORTED_CASH_NAME) return undefined;
    // A reported balance includes the cash equivalents that are listed beside an unreported one.
    const cashEquivalentValues = accountPositions
      .filter(({ isCashEquivalent, currency }) => isCashEquivalent && currency === balance.currency)
      .map((equivalent) => computePositionValue(equivalent, equivalent.price) ?? 0);
    return roundMoney(new Big(balance.amount).minus(sumDecimals(cashEquivalentValues)));
  };
}

/** The value of `position` at `price`, or null when any factor is unknown. */
export function computePositionValue(
  { quantity, multiplier }: ReportedPosition,
  price: Decimal | null,
): Decimal | null {
  if (quantity === null || price === null || multiplier === null) return null;
  return roundMoney(new Big(quantity).times(price).times(multiplier));
}

/** Values one account's report. `previous` is its last sync, if any. */
export function valueReportedHoldings(
  accountId: string,
  report: ReportedHoldings,
  previous: SyncedHoldings | undefined,
  rates: ExchangeRates,
): SyncedHoldings {
  const cash = report.cash.flatMap(({ currency, amount }) =>
    amount ? [{ currency, amount }] : [],
  );
  const positions = assignBoxes(accountId, listCountedPositions(report, cash));
  const remainderValues = apportionRemainder(report.total, cash, positions, rates);
  // Three legs of a box can be worth many times the whole, so a box is valued whole or not at all.
  const unpricedBoxes = positions.filter(({ price }) => price === null).map(({ box }) => box);
  const findPreviousValue = previous && createValueLookup(positions, previous);

  function findLastKnownValue(position: ReportedPosition): Decimal | null {
    if (!findPreviousValue) return null;
    const previousValue = findPreviousValue(position);
    return previousValue === undefined ? roundMoney(0) : previousValue;
  }

  function valuePosition(position: BoxedPosition): Position {
    const value =
      position.box && unpricedBoxes.includes(position.box)
        ? null
        : (remainderValues.get(position) ?? computePositionValue(position, position.price));
    const lastKnownValue = value ?? findLastKnownValue(position);
    return { ...position, value, lastKnownValue, costBasis: computeCost(position, value) };
  }
  return { cash, positions: positions.map(valuePosition) };
}

function listCountedPositions(
  report: ReportedHoldings,
  cash: readonly Money[],
): ReportedPosition[] {
  const isInCashBalance = ({ isCashEquivalent, currency }: ReportedPosition): boolean =>
    isCashEquivalent && cash.some((balance) => balance.currency === currency);
  const positions = report.positions.filter(
    (position) => !isInCashBalance(position) && Number(position.quantity ?? NaN) !== 0,
  );

  const isItemized = positions.length > 0 || cash.length > 0;
  if (!isItemized && report.total && Number(report.total.amount) !== 0) {
    return [buildUnpricedPosition('Other', 'Not itemized', report.total.currency, null)];
  }
  const unknownBalances = report.cash
    .filter(({ amount }) => amount === null)
    .map(({ currency }) => buildUnpricedPosition(currency, 'Cash not reported', currency, '1'));
  return [...positions, ...unknownBalances];
}

function buildUnpricedPosition(
  symbol: string,
  name: string,
  currency: string,
  multiplier: Decimal | null,
): ReportedPosition {
  return {
    symbol,
    name,
    currency,
    multiplier,
    quoteSymbol: null,
    quantity: null,
    price: null,
    averageCost: null,
    isCashEquivalent: false,
    contract: null,
  };
}

/**
 * A bond's price can be per unit, per 100 or per 1,000. Positions with an unknown unit share what
 * remains of `brokerTotal` after everything else, in proportion to quantity × price.
 */
function apportionRemainder(
  brokerTotal: Money | null,
  cash: readonly Money[],
  positions: readonly ReportedPosition[],
  rates: ExchangeRates,
): Map<ReportedPosition, Decimal | null> {
  const recipients = positions.filter(({ multiplier }) => multiplier === null);
  if (!brokerTotal || recipients.length === 0) return new Map();

  const knownValues = positions.map((position) => ({
    currency: position.currency,
    amount: computePositionValue(position, position.price) ?? '0',
  }));
  const known = sumMoney([...cash, ...knownValues], brokerTotal.currency, rates);
  if (known.unconverted.length > 0) return new Map();

  const weights = recipients.map(({ quantity, price }) =>
    recipients.length === 1 ? new Big(1) : new Big(quantity ?? 0).times(price ?? 0).abs(),
  );
  if (sumDecimals(weights).eq(0)) return new Map();

  const shares = apportionAmount(new Big(brokerTotal.amount).minus(known.total), weights);
  return new Map(
    recipients.map((position, index) => {
      const share = weights[index]?.gt(0) ? (shares[index] ?? null) : null;
      return [position, convertAmount(share, brokerTotal.currency, position.currency, rates)];
    }),
  );
}

function computeCost(position: ReportedPosition, value: Decimal | null): Decimal | null {
  const { averageCost, price, multiplier } = position;
  // Brokerages report a cost of 0 for transferred positions whose cost they do not know.
  if (averageCost === null || Number(averageCost) === 0) return null;
  const unitCost = new Big(averageCost).abs();
  if (multiplier !== null) return computePositionValue(position, unitCost.toFixed());
  return value && price && Number(price) !== 0
    ? roundMoney(unitCost.times(value).div(price))
    : null;
}
