import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { announcementBodySchema } from '../models/announcement';
import { calendarNoteSchema } from '../models/calendar';
import { idSchema, labelSchema, nameSchema } from '../models/primitives';
import { calendarDateSchema, countDaysBetween, dateRangeSchema } from '../time/calendarDate';

export const MAX_EDITED_DAY_COUNT = 400;
export const MIN_ROTATION_LENGTH = 2;
export const MAX_ROTATION_LENGTH = 20;
export const WEEKLY_PATTERN_LENGTH = 5;
export const MIN_DELAY_MINUTES = 15;
export const MAX_DELAY_MINUTES = 240;

const RANGE_TOO_LONG_TEXT = {
  en: `Choose at most ${MAX_EDITED_DAY_COUNT} days`,
  es: `Elige como máximo ${MAX_EDITED_DAY_COUNT} días`,
};

const orderedRangeSchema = dateRangeSchema.refine(
  ({ startsOn, endsOn }) => startsOn <= endsOn,
  buildRefinementOptions('endNotBeforeStart', 'endsOn'),
);

export const editedRangeSchema = orderedRangeSchema.refine(
  ({ startsOn, endsOn }) => countDaysBetween(startsOn, endsOn) < MAX_EDITED_DAY_COUNT,
  buildRefinementOptions(RANGE_TOO_LONG_TEXT, 'endsOn'),
);

export const termInputSchema = orderedRangeSchema.safeExtend({ name: nameSchema });
export type TermInput = z.infer<typeof termInputSchema>;

export const dayTypeInputSchema = z.object({ name: labelSchema, isDefault: z.boolean() });
export type DayTypeInput = z.infer<typeof dayTypeInputSchema>;

/** An omitted field keeps each date's current value. Null selects the school's default, or no note. */
export const dayEditSchema = editedRangeSchema.safeExtend({
  noSchool: z.boolean(),
  dayType: labelSchema.nullish(),
  bellScheduleId: idSchema.nullish(),
  note: calendarNoteSchema.nullish(),
});
export type DayEdit = z.infer<typeof dayEditSchema>;

const patternStepSchema = z.object({
  /** Null keeps each date's day type, so that a weekly late start can be combined with a rotation. */
  dayType: labelSchema.nullable(),
  /** Null selects the default bell schedule. */
  bellScheduleId: idSchema.nullable(),
});
export type PatternStep = z.infer<typeof patternStepSchema>;

export const fillSchema = editedRangeSchema
  .safeExtend({
    kind: z.enum(['rotation', 'weekly']),
    /** The days of a rotation in order, or Monday to Friday. */
    steps: z.array(patternStepSchema).min(MIN_ROTATION_LENGTH).max(MAX_ROTATION_LENGTH),
    /** The step that a rotation's first date takes. */
    firstStepIndex: z
      .int()
      .min(0)
      .max(MAX_ROTATION_LENGTH - 1),
    replacesSpecialBells: z.boolean(),
    /** If false, a date is skipped if its day type is neither in `steps` nor the school's default. */
    replacesOtherDayTypes: z.boolean(),
  })
  .refine(
    ({ kind, steps }) => kind === 'rotation' || steps.length === WEEKLY_PATTERN_LENGTH,
    buildRefinementOptions('invalid', 'steps'),
  );
export type Fill = z.infer<typeof fillSchema>;

export const closureSchema = z.object({
  date: calendarDateSchema,
  change: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('close'), shiftsRotation: z.boolean() }),
    z.object({
      kind: z.literal('delay'),
      /** Null derives a bell schedule from the date's own and `delayMinutes`. */
      bellScheduleId: idSchema.nullable(),
      delayMinutes: z.int().min(MIN_DELAY_MINUTES).max(MAX_DELAY_MINUTES),
    }),
  ]),
  note: calendarNoteSchema,
  announcement: z.object({ title: nameSchema, body: announcementBodySchema }),
});
export type Closure = z.infer<typeof closureSchema>;
