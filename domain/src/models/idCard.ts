import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { addCalendarDays, type CalendarDate, calendarDateSchema, type DateRange } from '../time/calendarDate';
import { gradeSchema, rosterRoleSchema } from './membership';

export const MAX_BARCODE_LENGTH = 32;
const DEFAULT_VALIDITY_DAYS = 365;

export const barcodeValueSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_BARCODE_LENGTH)
  .refine(
    (value) => /^[\x20-\x7e]*$/.test(value),
    buildRefinementOptions({
      en: 'Use only plain letters, digits and punctuation',
      es: 'Usa solo letras sin acento, números y signos básicos',
    }),
  );

export const idCardStatusSchema = z.enum(['active', 'revoked']);

export const idCardSchema = z.object({
  holderName: z.string(),
  role: rosterRoleSchema,
  grade: gradeSchema.nullable(),
  studentNumber: z.string().nullable(),
  /** Null if the card is revoked or expired, or has no value that Code 128 can encode. */
  barcodeValue: z.string().nullable(),
  /** An API path; requests for it need the session token. */
  photoUrl: z.string().nullable(),
  validThrough: calendarDateSchema,
  status: idCardStatusSchema,
});
export type IdCard = z.infer<typeof idCardSchema>;

/** `today` is the date in the school's timezone. */
export function isIdCardValid(card: Pick<IdCard, 'status' | 'validThrough'>, today: CalendarDate): boolean {
  return card.status === 'active' && today <= card.validThrough;
}

/** Returns the text that a card encodes, or null if it has none that Code 128 can encode. */
export function resolveBarcodeValue(customValue: string | null, studentNumber: string | null): string | null {
  return barcodeValueSchema.safeParse(customValue ?? studentNumber).data ?? null;
}

/** Returns the end of the last of `terms`, or a year from `today` if no term ends after `today`. */
export function suggestValidThrough(terms: readonly DateRange[], today: CalendarDate): CalendarDate {
  const futureEndDates = terms.map((term) => term.endsOn).filter((endsOn) => endsOn > today);
  return futureEndDates.sort().at(-1) ?? addCalendarDays(today, DEFAULT_VALIDITY_DAYS);
}
