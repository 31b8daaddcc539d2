import type { KeyValueStore } from '@bellpack/client/src/adapters/keyValueStore';

interface FakeKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
