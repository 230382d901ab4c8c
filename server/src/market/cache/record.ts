/** Times are epoch milliseconds. */
export interface CacheRecord<Value> {
  /** The last good value, or null if there has never been one. */
  readonly value: Value | null;
  /** A lower bound, so that a clock which is set back cannot extend the record's life. */
  readonly validFrom: number;
  readonly validUntil: number;
  /** Consecutive failed refreshes. */
  readonly failureCount: number;
}

export type CacheRecords<Value> = Map<string, CacheRecord<Value>>;

export function isFresh(record: CacheRecord<unknown> | undefined, now: number): boolean {
  return record !== undefined && record.validFrom <= now && now < record.validUntil;
}
