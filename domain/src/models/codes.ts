import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';

/** Omits characters that resemble another: 0, 1, 2, 5, 8, B, I, L, O, S, U and Z. */
export const CODE_ALPHABET = 'ACDEFGHJKMNPQRTVWXY34679';

export const JOIN_CODE_LENGTH = 6;
export const CLAIM_CODE_LENGTH = 12;
export const PARENT_LINK_CODE_LENGTH = 12;

/** Removes case, whitespace and hyphens from a typed code. */
export function normalizeCode(typedCode: string): string {
  return typedCode.replace(/[\s-]/g, '').toUpperCase();
}

/** Splits a claim code or parent link code into groups of four for display. */
export function formatLongCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** Returns a schema that normalizes a typed code and requires `length` letters or digits. */
export function createCodeSchema(length: number): z.ZodString {
  return z
    .string()
    .max(100)
    .overwrite(normalizeCode)
    .refine(
      (code) => code.length === length && /^[A-Z\d]+$/.test(code),
      buildRefinementOptions({
        en: `Enter all ${length} characters of the code`,
        es: `Escribe los ${length} caracteres del código`,
      }),
    );
}
