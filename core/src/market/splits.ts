import type { Decimal } from '../decimal';
import type { BarSeries, Quote } from './schemas';

/** Below the ratio of a 5-for-4 split, the smallest common one. */
const MIN_SPLIT_RATIO = 1.2;

/** Whether two prices of a listing are so far apart that bars cached between them are suspect. */
export function isPossibleSplit(earlierPrice: Decimal, laterPrice: Decimal): boolean {
  const ratio = Number(earlierPrice) / Number(laterPrice);
  return Math.max(ratio, 1 / ratio) >= MIN_SPLIT_RATIO;
}

/**
 * Whether `series` and `quote`, which are cached separately, are on different sides of a split.
 * After a real move of the same size, the last bar is still near the quote's previous close.
 */
export function hasSplitBetween(series: BarSeries, { last, prevClose }: Quote): boolean {
  const close = series.bars.at(-1)?.c;
  if (close === undefined) return false;
  return isPossibleSplit(close, last) && isPossibleSplit(close, prevClose ?? last);
}
