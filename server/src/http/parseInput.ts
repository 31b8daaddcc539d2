import type { Language } from '@bellpack/domain/localization/localizedText';
import { createErrorMap } from '@bellpack/domain/localization/validationMessages';
import type { z } from 'zod';

import { ApiError } from './apiError';

/** Returns `input` as parsed by `schema`. Throws `validation_failed` with the first issue otherwise. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const describeFirstIssue = (language: Language): string =>
    schema.safeParse(input, { error: createErrorMap(language) }).error?.issues[0]?.message ?? '';
  const field = result.error.issues[0]?.path.join('.') || undefined;
  throw new ApiError(
    'validation_failed',
    { en: describeFirstIssue('en'), es: describeFirstIssue('es') },
    field,
  );
}
