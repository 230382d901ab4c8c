import { Big } from 'big.js';

import type { Decimal } from '../decimal';
import { isPossibleSplit } from '../market/splits';
import { roundMoney, sumMoney, type ExchangeRates } from './money';
import {
  createValueLookup,
  getSecurityKey,
  indexBySecurity,
  scaleLastKnownValue,
} from './positions';
import { repricePosition } from './repricing';
import type { Money } from './schemas';
import type { MarketPrices, Position, SyncedAccount } from './types';

type AccountAmounts = Pick<SyncedAccount, 'currency' | 'cash' | 'positions'>;

/** The account's value for its daily snapshot, in its own currency and with every box included. */
export function computeSnapshotValue(account: SyncedAccount, market: MarketPrices): Decimal {
  return sumAccount(account, market.rates, (item) => repricePosition(item, market).lastKnownValue)
    .total;
}

/** The smallest flow that explains the change between two syncs, after price moves and trades. */
export function estimateFlow(
  previous: SyncedAccount,
  current: SyncedAccount,
  market: MarketPrices,
): Decimal {
  const currentByKey = indexBySecurity(current.positions);
  const hasExpiredOption = previous.positions
    .filter((position) => !currentByKey.has(getSecurityKey(position)))
    .some(({ contract }) => contract && contract.expiry <= market.sessionDate);
  // An expired option can settle for any amount.
  if (hasExpiredOption) return roundMoney(0);

  const total = new Big(sumAccount(current, market.rates, (item) => item.lastKnownValue).total);
  const sumPrevious = (selectBound: (...values: number[]) => number): Decimal =>
    sumAccount({ ...previous, currency: current.currency }, market.rates, (position) => {
      const values = listPossibleValues(
        position,
        currentByKey.get(getSecurityKey(position)),
        market,
      );
      return roundMoney(selectBound(...values.map(Number)));
    }).total;
  const minFlow = total.minus(sumPrevious(Math.max));
  const maxFlow = total.minus(sumPrevious(Math.min));
  if (minFlow.gt(0)) return roundMoney(minFlow);
  return roundMoney(maxFlow.lt(0) ? maxFlow : 0);
}

/** The first value of amounts that had none at linking. Like the opening value, it is a flow. */
export function computeOpeningFlow(
  previous: SyncedAccount,
  current: SyncedAccount,
  rates: ExchangeRates,
): Decimal {
  const positions = previous.positions.filter(({ lastKnownValue }) => lastKnownValue === null);
  const findCurrentValue = createValueLookup(previous.positions, current);
  const unvalued = { currency: current.currency, cash: previous.neverConverted, positions };
  return sumAccount(unvalued, rates, (position) => findCurrentValue(position) ?? null).total;
}

/** See `SyncedAccount.neverConverted`. */
export function listNeverConverted(
  previous: SyncedAccount | undefined,
  current: AccountAmounts,
  rates: ExchangeRates,
): Money[] {
  const { unconverted } = sumAccount(current, rates, (position) => position.lastKnownValue);
  if (!previous) return unconverted;
  const currencies = previous.neverConverted.map(({ currency }) => currency);
  return unconverted.filter(({ currency }) => currencies.includes(currency));
}

/** What a position of the previous sync, or the proceeds of its sale, can be worth now. */
function listPossibleValues(
  previous: Position,
  current: Position | undefined,
  market: MarketPrices,
): (Decimal | null)[] {
  if (!current) return [previous.lastKnownValue, repricePosition(previous, market).lastKnownValue];

  const valueAtCurrentPrice = scaleLastKnownValue(current, previous.quantity);
  const mayHaveSplit =
    !current.contract &&
    previous.price &&
    current.price &&
    isPossibleSplit(previous.price, current.price);
  return mayHaveSplit ? [valueAtCurrentPrice, current.lastKnownValue] : [valueAtCurrentPrice];
}

function sumAccount(
  { currency, cash, positions }: AccountAmounts,
  rates: ExchangeRates,
  getValue: (position: Position) => Decimal | null,
): { total: Decimal; unconverted: Money[] } {
  const values = positions.map((position) => ({
    currency: position.currency,
    amount: getValue(position) ?? '0',
  }));
  return sumMoney([...cash, ...values], currency, rates);
}
