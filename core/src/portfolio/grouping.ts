type NonEmptyArray<Item> = [Item, ...Item[]];

/** `Map.groupBy`, which Hermes lacks. Keys and items keep their order. */
export function groupItems<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
): Map<string, NonEmptyArray<Item>> {
  const groups = new Map<string, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
