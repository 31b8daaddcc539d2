import { z } from 'zod';

import { dateRangeSchema } from '../time/calendarDate';
import { createTextSchema, idSchema, nameSchema } from './primitives';

export const helplineSchema = z.object({
  name: nameSchema,
  phoneNumber: createTextSchema(1, 30).regex(/^\+?[\d\s().-]*\d[\d\s().-]*$/),
  /** The line under the name, such as "Call or text 988". */
  description: createTextSchema(0, 120),
});
export type Helpline = z.infer<typeof helplineSchema>;

export const schoolSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  countryCode: z.string(),
  regionCode: z.string().nullable(),
  /** An API path; requests for it need the session token. */
  logoUrl: z.string().nullable(),
  defaultBellScheduleId: idSchema.nullable(),
  defaultDayType: z.string(),
  dayTypes: z.array(z.string()),
  helplines: z.array(helplineSchema),
});
export type School = z.infer<typeof schoolSchema>;

export const termSchema = dateRangeSchema.extend({ id: idSchema, name: z.string() });
export type Term = z.infer<typeof termSchema>;
