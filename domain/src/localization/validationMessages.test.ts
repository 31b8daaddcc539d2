import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { createTextSchema, emailSchema } from '../models/primitives';
import { customTimingSchema } from '../models/scheduleEntry';
import type { Language } from './localizedText';
import { createErrorMap } from './validationMessages';

function getFirstIssue(schema: z.ZodType, input: unknown, language: Language = 'en') {
  return schema.safeParse(input, { error: createErrorMap(language) }).error?.issues[0];
}

describe('createErrorMap', () => {
  it.each([
    ['This is required', createTextSchema(1, 5), '  '],
    ['Use at least 3 characters', createTextSchema(3, 5), 'ab'],
    ['Use at most 5 characters', createTextSchema(1, 5), 'abcdef'],
    ['This contains characters that can’t be saved', createTextSchema(1, 5), 'a\0'],
    ['Must be at least 0', z.int().min(0), -1],
    ['Must be at most 30', z.int().max(30), 31],
    ['Choose at least one', z.array(z.string()).min(1), []],
    ['Enter a valid e-mail address', emailSchema, 'maya@'],
    ['This is not valid', z.boolean(), 'yes'],
  ])('reports "%s"', (expectedMessage, schema, input) => {
    expect(getFirstIssue(schema, input)?.message).toBe(expectedMessage);
  });

  it("reports a refinement's text in the requested language, at its field", () => {
    const issue = getFirstIssue(customTimingSchema, { kind: 'custom', start: '10:00', end: '09:00' }, 'es');

    expect(issue).toMatchObject({ path: ['end'], message: 'El fin debe ser posterior al inicio' });
  });
});
