import { expect, it } from 'vitest';

import { readWithTimeout } from './readWithTimeout';

it('interrupts a reader that never returns', () => {
  function loopForever() {
    while (true);
  }

  expect(() => readWithTimeout(loopForever, 10)).toThrow('This takes too long to read');
});

it("rethrows the reader's own error", () => {
  expect(() => readWithTimeout(() => JSON.parse('{'), 60_000)).toThrow(SyntaxError);
});
