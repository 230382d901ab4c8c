import { Big } from 'big.js';

import { sumDecimals, type Decimal } from '../decimal';
import { formatDate } from '../format/dates';
import { groupItems } from './grouping';
import {
  apportionAmount,
  convertAmount,
  divideAmount,
  roundMoney,
  sumIfComplete,
  sumKnownAmounts,
  type ExchangeRates,
} from './money';
import { getSecurityKey } from './positions';
import type { PricedPosition } from './repricing';
import type { AllocationEntry, BoxGroup } from './schemas';
import type { Box, Position } from './types';

type Labels = Pick<AllocationEntry, 'symbol' | 'name'>;

export function getEntryId(position: Position): string {
  return position.box?.id ?? getSecurityKey(position);
}

export function getBoxLabels(box: Box | BoxGroup): Labels {
  return {
    symbol: `${box.underlying} box`,
    name: `${box.lowStrike}/${box.highStrike} · ${formatDate(box.expiry)}`,
  };
}

export function getPositionLabels({ symbol, name, contract }: Position): Labels {
  if (!contract) return { symbol, name };
  const type = contract.type === 'call' ? 'Call' : 'Put';
  return {
    symbol: `${contract.underlying} ${new Big(contract.strike).toFixed()} ${type}`,
    name: `Expires ${formatDate(contract.expiry)}`,
  };
}

/** `gain` as a percentage of what `value` was before it. */
export function computeGainPercent(value: Decimal | null, gain: Decimal | null): Decimal | null {
  if (value === null || gain === null) return null;
  const base = new Big(value).minus(gain).abs();
  return base.eq(0) ? null : divideAmount(new Big(gain).times(100), base);
}

/** Merges `positions` by security, or by box, into entries in `currency`, largest first. */
export function computeAllocation(
  positions: readonly PricedPosition[],
  currency: string,
  rates: ExchangeRates,
): AllocationEntry[] {
  const entries = [...groupItems(positions, getEntryId).values()].map((entryPositions) =>
    buildEntry(entryPositions, currency, rates),
  );
  const unvaluedEntries = entries.filter(({ marketValue }) => marketValue === null);
  const valuedEntries = entries
    .filter(({ marketValue }) => marketValue !== null)
    .sort((a, b) => Number(b.marketValue) - Number(a.marketValue));

  const values = valuedEntries.map(({ marketValue }) => marketValue ?? '0');
  const percents = sumDecimals(values).gt(0) ? apportionAmount(100, values) : [];
  return [...valuedEntries, ...unvaluedEntries].map((entry, index) => ({
    ...entry,
    percent: percents[index] ?? null,
  }));
}

function buildEntry(
  positions: readonly [PricedPosition, ...PricedPosition[]],
  currency: string,
  rates: ExchangeRates,
): Omit<AllocationEntry, 'percent'> {
  const convertField = (field: 'value' | 'dayGain' | 'costBasis'): (Decimal | null)[] =>
    positions.map((position) => convertAmount(position[field], position.currency, currency, rates));

  const [first] = positions;
  const values = convertField('value');
  const marketValue = sumKnownAmounts(values);
  const dayGain = sumKnownAmounts(convertField('dayGain'));
  const cost = values.includes(null) ? null : sumIfComplete(convertField('costBasis'));
  const gain = marketValue && cost && roundMoney(new Big(marketValue).minus(cost));
  return {
    id: getEntryId(first),
    ...(first.box ? getBoxLabels(first.box) : getPositionLabels(first)),
    quoteSymbol: first.quoteSymbol,
    marketValue,
    dayGain,
    dayGainPct: computeGainPercent(marketValue, dayGain),
    gain,
    gainPct: computeGainPercent(marketValue, gain),
  };
}
