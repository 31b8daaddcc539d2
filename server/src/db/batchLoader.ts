import { setImmediate } from 'node:timers/promises';

interface Batch<Key, Value> {
  keys: Key[];
  values: Promise<Value[]>;
}

/**
 * Combines the calls of one event loop iteration into one `loadValues` call, which must return the values in
 * the order of `keys`. Nothing is cached: each value is read after it was requested.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value | undefined> {
  let openBatch: Batch<Key, Value> | null = null;

  function startBatch(): Batch<Key, Value> {
    const keys: Key[] = [];
    const values = setImmediate().then(() => {
      openBatch = null;
      return loadValues(keys);
    });
    return { keys, values };
  }

  return async (key) => {
    openBatch ??= startBatch();
    const keyIndex = openBatch.keys.push(key) - 1;
    return (await openBatch.values)[keyIndex];
  };
}
