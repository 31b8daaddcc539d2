import { setImmediate } from 'node:timers/promises';

import { expect, it, vi } from 'vitest';

import { createBatchLoader } from './batchLoader';

async function convertToUpperCase(keys: string[]) {
  return keys.map((key) => key.toUpperCase());
}

it('returns the value of each key', async () => {
  const loadValue = createBatchLoader(convertToUpperCase);

  const values = await Promise.all([loadValue('a'), loadValue('b'), loadValue('a')]);

  expect(values).toEqual(['A', 'B', 'A']);
});

it('loads concurrent keys in one call', async () => {
  const loadValues = vi.fn(convertToUpperCase);
  const loadValue = createBatchLoader(loadValues);

  await Promise.all([loadValue('a'), loadValue('b')]);

  expect(loadValues.mock.calls).toEqual([[['a', 'b']]]);
});

it('does not add a key to a batch that has started loading', async () => {
  const loadValues = vi.fn(convertToUpperCase).mockReturnValueOnce(new Promise(() => undefined));
  const loadValue = createBatchLoader(loadValues);
  loadValue('a');
  await setImmediate();

  expect(await loadValue('a')).toBe('A');
});

it('rejects only the calls of a failed batch', async () => {
  const loadValue = createBatchLoader(
    vi.fn(convertToUpperCase).mockRejectedValueOnce(new Error('Query failed')),
  );

  await expect(loadValue('a')).rejects.toThrow('Query failed');
  await expect(loadValue('b')).resolves.toBe('B');
});
