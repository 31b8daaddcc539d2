/** Returns the value of `key`, after inserting the result of `createValue` if there is none. */
export function getOrInsert<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;
  const value = createValue();
  map.set(key, value);
  return value;
}

export function groupByKey<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) getOrInsert(groups, getKey(item), () => []).push(item);
  return groups;
}

export function listDistinct<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

export function hasSameMembers<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.every((item) => second.includes(item)) && second.every((item) => first.includes(item));
}

/** Returns the first of the items with the highest score. */
export function findHighestScoring<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
