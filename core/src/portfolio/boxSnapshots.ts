import { Big } from 'big.js';

import type { Decimal } from '../decimal';
import type { IsoDate } from '../time';
import { groupItems } from './grouping';
import {
  convertAmount,
  divideAmount,
  roundMoney,
  sumIfComplete,
  type ExchangeRates,
} from './money';
import type { MarketPrices, SyncedAccount } from './types';

/** A box trades at a discount to its payoff. A cost outside these bounds has the wrong unit. */
const MIN_COST_TO_PAYOFF = 0.5;
const MAX_COST_TO_PAYOFF = 1.05;

interface BoxSnapshot {
  readonly groupId: string;
  readonly value: Decimal;
  /** The money moved from cash into the box. It is a flow for a portfolio that excludes the box. */
  readonly flow: Decimal;
}

interface BoxAmounts {
  readonly expiry: IsoDate;
  /** Null for a box that has had no value since its account was linked. */
  readonly value: Decimal | null;
  readonly cost: Decimal | null;
  readonly payoff: Big;
}

/** One snapshot for each box held at either sync, in the account's currency. */
export function computeBoxSnapshots(
  previous: SyncedAccount | undefined,
  current: SyncedAccount,
  { rates, sessionDate }: MarketPrices,
): BoxSnapshot[] {
  const previousBoxes = sumBoxAmounts(previous ?? current, rates);
  const currentBoxes = sumBoxAmounts(current, rates);
  const heldSnapshots = [...currentBoxes].map(([groupId, box]) => ({
    groupId,
    value: box.value ?? roundMoney(0),
    flow: computePurchase(previousBoxes.get(groupId), box),
  }));
  const closedSnapshots = [...previousBoxes]
    .filter(([groupId]) => !currentBoxes.has(groupId))
    .map(([groupId, box]) => {
      const proceeds = box.expiry <= sessionDate ? box.payoff : new Big(box.value ?? 0);
      return { groupId, value: roundMoney(0), flow: roundMoney(proceeds.neg()) };
    });
  return [...heldSnapshots, ...closedSnapshots];
}

function sumBoxAmounts(account: SyncedAccount, rates: ExchangeRates): Map<string, BoxAmounts> {
  const boxes = new Map<string, BoxAmounts>();
  for (const legs of groupItems(account.positions, ({ box }) => box?.id ?? '').values()) {
    const [{ box, currency }] = legs;
    if (!box) continue;
    const sumInAccountCurrency = (amounts: (Decimal | null)[]): Decimal | null =>
      convertAmount(sumIfComplete(amounts), currency, account.currency, rates);
    const payoff = new Big(sumInAccountCurrency([box.payoff]) ?? 0);
    if (payoff.eq(0)) continue;
    boxes.set(box.id, {
      expiry: box.expiry,
      value: sumInAccountCurrency(legs.map((leg) => leg.lastKnownValue)),
      cost: sumInAccountCurrency(legs.map((leg) => leg.costBasis)),
      payoff,
    });
  }
  return boxes;
}

function computePurchase(previous: BoxAmounts | undefined, current: BoxAmounts): Decimal {
  const { value, cost, payoff } = current;
  const costRatio = Number(cost) / payoff.toNumber();
  const isCostPlausible = costRatio >= MIN_COST_TO_PAYOFF && costRatio <= MAX_COST_TO_PAYOFF;
  if (!previous && cost && isCostPlausible) return cost;
  const addedPayoff = previous?.value ? payoff.minus(previous.payoff) : payoff;
  return divideAmount(addedPayoff.times(value ?? 0), payoff);
}
