import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';

// PostgreSQL rejects U+0000 in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

/** A lowercase UUID. Ids are compared as strings, so other spellings of the same value are rejected. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** The optimistic-locking counter of a record that several people can edit. */
export const versionSchema = z.int32().min(1);

function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER_PATTERN.test(text);
}

/** Returns the schema of trimmed user text with `minLength` to `maxLength` characters. No later check sees longer text. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength, { abort: true })
    .refine(isStorableText, buildRefinementOptions('unsupportedCharacters'));
}

export const MAX_NAME_LENGTH = 120;
export const MAX_LABEL_LENGTH = 60;

/** A name or title. */
export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);

/** A day type, period label, period group or club category. */
export const labelSchema = createTextSchema(1, MAX_LABEL_LENGTH);

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
