import { expect, it, vi } from 'vitest';

import { createTextSchema } from './primitives';

it('runs no further check on text over the maximum length', () => {
  const checkText = vi.fn(() => true);

  createTextSchema(1, 3).refine(checkText).safeParse('four');

  expect(checkText).not.toHaveBeenCalled();
});
