import { Big } from 'big.js';

import { sumDecimals } from '../decimal';
import { groupItems } from './grouping';
import { roundMoney } from './money';
import type { Box, BoxedPosition, OptionContract, ReportedPosition } from './types';

interface OptionLeg extends OptionContract {
  readonly position: ReportedPosition;
  readonly quantity: Big;
  readonly multiplier: Big;
}

/** `quantity` calls, and the opposite quantity of puts with the same strike. */
interface SyntheticForward {
  readonly call: OptionLeg;
  readonly put: OptionLeg;
  readonly quantity: Big;
}

/** Two forwards with opposite quantities make a box. */
type ForwardPair = readonly [low: SyntheticForward, high: SyntheticForward];

/** Sets the `box` of one account's `positions`. A leg that boxes share is divided among them. */
export function assignBoxes(
  accountId: string,
  positions: readonly ReportedPosition[],
): BoxedPosition[] {
  const legsBySeries = groupItems(positions.flatMap(toOptionLegs), getSeriesKey);
  const boxLegs = [...legsBySeries.values()]
    .flatMap((legs) => pairForwards(findSyntheticForwards(legs)))
    .flatMap((pair) => {
      const box = buildBox(accountId, pair);
      return pair.flatMap(({ call, put, quantity }) => [
        { position: call.position, quantity, box },
        { position: put.position, quantity: quantity.neg(), box },
      ]);
    });

  return positions.flatMap((position): BoxedPosition[] => {
    const legs = boxLegs.filter((leg) => leg.position === position);
    if (legs.length === 0) return [{ ...position, box: null }];
    return legs.map(({ quantity, box }) => ({ ...position, quantity: quantity.toFixed(), box }));
  });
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
      return put && isBalanced([call, put]) ? [{ call, put, quantity: call.quantity }] : [];
    });
}

/** Pairs equal sizes first. The others are divided only if that leaves no contract unmatched. */
function pairForwards(forwards: readonly SyntheticForward[]): ForwardPair[] {
  const pairs: ForwardPair[] = [];
  let unpaired: SyntheticForward[] = [];
  for (const high of forwards) {
    const low = unpaired.filter((forward) => isBalanced([forward, high])).at(-1);
    if (low) pairs.push([low, high]);
    unpaired = low ? unpaired.filter((forward) => forward !== low) : [...unpaired, high];
  }
  return isBalanced(unpaired) ? [...pairs, ...divideIntoPairs(unpaired)] : pairs;
}

/** A brokerage reports boxes that share a strike as one larger position at that strike. */
function divideIntoPairs(forwards: readonly SyntheticForward[]): ForwardPair[] {
  const [low, ...higher] = forwards.filter(({ quantity }) => !quantity.eq(0));
  const high = higher.find(({ quantity }) => quantity.gt(0) !== low?.quantity.gt(0));
  if (!low || !high) return [];

  const quantity = low.quantity.abs().lt(high.quantity.abs()) ? low.quantity : high.quantity.neg();
  const pair: ForwardPair = [
    { ...low, quantity },
    { ...high, quantity: quantity.neg() },
  ];
  const remaining = [
    { ...low, quantity: low.quantity.minus(quantity) },
    ...higher.map((forward) =>
      forward === high ? { ...high, quantity: high.quantity.plus(quantity) } : forward,
    ),
  ];
  return [pair, ...divideIntoPairs(remaining)];
}

function isBalanced(items: readonly { readonly quantity: Big }[]): boolean {
  return sumDecimals(items.map(({ quantity }) => quantity)).eq(0);
}

/** The id omits quantities and prices, so that an exclusion survives syncs and resizing. */
function buildBox(accountId: string, [low, high]: ForwardPair): Box {
  const lowStrike = new Big(low.call.strike).toFixed();
  const highStrike = new Big(high.call.strike).toFixed();
  const width = new Big(highStrike).minus(lowStrike);
  return {
    id: [accountId, getSeriesKey(low.call), lowStrike, highStrike].join('_'),
    accountId,
    underlying: low.call.underlying,
    expiry: low.call.expiry,
    lowStrike,
    highStrike,
    payoff: roundMoney(width.times(low.call.multiplier).times(low.quantity)),
  };
}
