import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { isEndAfterStart, timeRangeSchema } from '../time/wallClockTime';
import { idSchema, labelSchema } from './primitives';

export const MAX_PERIOD_COUNT = 100;

/** A label may occur more than once in a schedule: once for each `periodGroup`, or twice around a lunch. */
export const periodSchema = timeRangeSchema
  .extend({ label: labelSchema, periodGroup: labelSchema.nullable() })
  .refine(isEndAfterStart, buildRefinementOptions('endAfterStart', 'end'));
export type Period = z.infer<typeof periodSchema>;

export const bellScheduleSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Sorted by start, then end. */
  periods: z.array(periodSchema),
});
export type BellSchedule = z.infer<typeof bellScheduleSchema>;
