import type { Decimal } from '../decimal';

/** Below the ratio of a 5-for-4 split, the smallest common one. */
const MIN_SPLIT_RATIO = 1.2;

/** Whether two prices of a listing are so far apart that bars cached between them are suspect. */
export function isPossibleSplit(earlierPrice: Decimal, laterPrice: Decimal): boolean {
  const ratio = Number(earlierPrice) / Number(laterPrice);
  return Math.max(ratio, 1 / ratio) >= MIN_SPLIT_RATIO;
}
