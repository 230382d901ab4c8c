/** Returns `record` with `key` set, keeping only the `maxSize` most recently set keys. */
export function setBoundedEntry<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
  value: Value,
  maxSize: number,
): Record<string, Value> {
  const otherEntries = Object.entries(record).filter(([otherKey]) => otherKey !== key);
  return Object.fromEntries([...otherEntries, [key, value] as const].slice(-maxSize));
}
