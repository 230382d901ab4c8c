import { computeChangePercent, type BarSeries, type Decimal } from '@tickpane/core';

interface RangeChange {
  readonly base: Decimal;
  readonly last: Decimal;
  readonly percent: Decimal | null;
}

/** One day is measured only from the previous close. Longer ranges fall back to their first open. */
export function computeRangeChange({ range, prevClose, bars }: BarSeries): RangeChange | null {
  const base = range === '1D' ? prevClose : (prevClose ?? bars[0]?.o);
  const last = bars.at(-1)?.c;
  return base && last ? { base, last, percent: computeChangePercent(last, base) } : null;
}
