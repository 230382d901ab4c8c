import { Big } from 'big.js';

import { groupItems } from './grouping';
import { roundMoney } from './money';
import type { Box, OptionContract, ReportedPosition } from './types';

interface OptionLeg extends OptionContract {
  readonly position: ReportedPosition;
  readonly quantity: Big;
  readonly multiplier: Big;
}

/** A call and the opposite quantity of the put with the same strike. */
interface SyntheticForward {
  readonly call: OptionLeg;
  readonly put: OptionLeg;
}

/** Maps each box leg among one account's `positions` to its box. */
export function detectBoxes(
  accountId: string,
  positions: readonly ReportedPosition[],
): Map<ReportedPosition, Box> {
  const legsBySeries = groupItems(positions.flatMap(toOptionLegs), getSeriesKey);
  const boxByPosition = new Map<ReportedPosition, Box>();
  for (const legs of legsBySeries.values()) {
    for (const [low, high] of pairOppositeForwards(findSyntheticForwards(legs))) {
      const box = buildBox(accountId, low.call, high.call);
      for (const leg of [low.call, low.put, high.call, high.put]) {
        boxByPosition.set(leg.position, box);
      }
    }
  }
  return boxByPosition;
}

function toOptionLegs(position: ReportedPosition): OptionLeg[] {
  const { contract, quantity, multiplier } = position;
  if (!contract || !quantity || !multiplier) return [];
  return [{ ...contract, position, quantity: new Big(quantity), multiplier: new Big(multiplier) }];
}

function getSeriesKey({ underlying, expiry, multiplier }: OptionLeg): string {
  return [underlying.replace(/\W/g, ''), expiry, multiplier].join('_');
}

/** In ascending order of strike. */
function findSyntheticForwards(legs: readonly OptionLeg[]): SyntheticForward[] {
  const puts = legs.filter(({ type }) => type === 'put');
  return legs
    .filter(({ type }) => type === 'call')
    .sort((a, b) => new Big(a.strike).cmp(b.strike))
    .flatMap((call) => {
      const put = puts.find(({ strike }) => new Big(strike).eq(call.strike));
      return put && isOppositeQuantity(call, put) ? [{ call, put }] : [];
    });
}

function pairOppositeForwards(
  forwards: readonly SyntheticForward[],
): [SyntheticForward, SyntheticForward][] {
  const pairs: [SyntheticForward, SyntheticForward][] = [];
  let unpaired: SyntheticForward[] = [];
  for (const high of forwards) {
    const low = unpaired.find(({ call }) => isOppositeQuantity(call, high.call));
    if (low) pairs.push([low, high]);
    unpaired = low ? unpaired.filter((forward) => forward !== low) : [high, ...unpaired];
  }
  return pairs;
}

function isOppositeQuantity(a: OptionLeg, b: OptionLeg): boolean {
  return a.quantity.plus(b.quantity).eq(0);
}

/** The id omits quantities and prices, so that an exclusion survives syncs and resizing. */
function buildBox(accountId: string, lowCall: OptionLeg, highCall: OptionLeg): Box {
  const lowStrike = new Big(lowCall.strike).toFixed();
  const highStrike = new Big(highCall.strike).toFixed();
  const width = new Big(highStrike).minus(lowStrike);
  return {
    id: [accountId, getSeriesKey(lowCall), lowStrike, highStrike].join('_'),
    accountId,
    underlying: lowCall.underlying,
    expiry: lowCall.expiry,
    lowStrike,
    highStrike,
    payoff: roundMoney(width.times(lowCall.multiplier).times(lowCall.quantity)),
  };
}
