import fc from 'fast-check';

// FUZZ_SEED and FUZZ_SCALE select other and more inputs than the default run has.
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

function createRandom(generate: fc.GeneratorValue) {
  /** Returns an integer in [0, `length`), or 0 if `length` is 0. */
  const pickIndex = (length: number) => generate(fc.nat, Math.max(0, length - 1));
  return {
    pickIndex,
    pickItem: <Item>(items: readonly Item[]): Item => items[pickIndex(items.length)],
    isChosen: (probability: number) => pickIndex(100) < probability * 100,
  };
}

export type Random = ReturnType<typeof createRandom>;

/** Calls `runOnce` `runCount` times with seeded choices. A run changes the database, so a failure is not shrunk. */
export function runFuzzer(runCount: number, runOnce: (random: Random) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(fc.gen(), (generate) => runOnce(createRandom(generate))),
    { seed: SEED, numRuns: runCount * RUN_COUNT_SCALE, endOnFailure: true, unbiased: true },
  );
}
