interface Frequency<Value> {
  value: Value;
  count: number;
}

/** Returns null if `values` is empty. Of equally frequent values, returns the first. */
export function findMostFrequent<Value>(values: readonly Value[]): Frequency<Value> | null {
  const countsByValue = new Map<Value, number>();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);

  let mostFrequent: Frequency<Value> | null = null;
  for (const [value, count] of countsByValue) {
    if (!mostFrequent || count > mostFrequent.count) mostFrequent = { value, count };
  }
  return mostFrequent;
}
