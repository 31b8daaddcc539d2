import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { type CalendarDate, calendarDateSchema } from '../time/calendarDate';
import { gradeSchema, rosterRoleSchema } from './membership';

export const MAX_BARCODE_LENGTH = 32;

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
