import { z } from 'zod';

import { languageSchema } from '../localization/localizedText';
import { gradeSchema } from '../models/membership';
import { type EndpointGroup, fileSchema, schoolParamsSchema } from './endpoint';

export const slipOptionsSchema = z.object({
  /** Null selects every grade. */
  grade: gradeSchema.nullable(),
  isUnclaimedOnly: z.boolean(),
  language: languageSchema,
});
export type SlipOptions = z.infer<typeof slipOptionsSchema>;

export const slipEndpoints = {
  createSlips: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/slips',
    summary: 'Issue codes for the active students and get them as a PDF with one slip for each student',
    params: schoolParamsSchema,
    body: slipOptionsSchema,
    response: fileSchema,
    timeoutMilliseconds: 180_000,
  },
} satisfies EndpointGroup;
