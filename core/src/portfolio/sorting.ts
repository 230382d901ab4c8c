import type { AllocationEntry } from './schemas';

export const ALLOCATION_SORT_FIELDS = ['symbol', 'marketValue', 'dayGainPct', 'gainPct'] as const;

export interface AllocationSort {
  readonly field: (typeof ALLOCATION_SORT_FIELDS)[number];
  readonly isDescending: boolean;
}

/** Entries with no value for `field` come last in either direction. */
export function sortAllocation(
  entries: readonly AllocationEntry[],
  { field, isDescending }: AllocationSort,
): AllocationEntry[] {
  const compareEntries = (a: AllocationEntry, b: AllocationEntry): number =>
    field === 'symbol' ? a.symbol.localeCompare(b.symbol) : Number(a[field]) - Number(b[field]);
  return entries
    .filter((entry) => entry[field] !== null)
    .sort((a, b) => (isDescending ? compareEntries(b, a) : compareEntries(a, b)))
    .concat(entries.filter((entry) => entry[field] === null));
}
