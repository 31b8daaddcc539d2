import { z } from 'zod';

import { idSchema } from '../models/primitives';
import { entryFieldsSchema, periodTimingSchema } from '../models/scheduleEntry';

const MAX_TARGET_COUNT = 200;

/** If `isGenerated`, `entryId` is a course meeting's id, and the override is created on first use. */
const entryTargetSchema = z.object({ entryId: idSchema, isGenerated: z.boolean() });
export type EntryTarget = z.infer<typeof entryTargetSchema>;

const entryUpdateSchema = entryTargetSchema.extend({
  /** Only the fields that the user changed. */
  patch: entryFieldsSchema.partial(),
  /**
   * A generated entry's period and times at the moment of the edit. They are stored if `patch`
   * customizes an entry that has no timing of its own.
   */
  schoolTiming: periodTimingSchema.optional(),
});
export type EntryUpdate = z.infer<typeof entryUpdateSchema>;

export const entryMutationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createEntry'), entryId: idSchema, fields: entryFieldsSchema }),
  z.object({
    type: z.literal('updateEntries'),
    updates: z.array(entryUpdateSchema).min(1).max(MAX_TARGET_COUNT),
  }),
  z.object({
    type: z.literal('deleteEntries'),
    targets: z.array(entryTargetSchema).min(1).max(MAX_TARGET_COUNT),
  }),
  z.object({
    type: z.literal('restoreSchoolTimes'),
    entryIds: z.array(idSchema).min(1).max(MAX_TARGET_COUNT),
  }),
  z.object({
    type: z.literal('restoreDeletedEntries'),
    entryIds: z.array(idSchema).min(1).max(MAX_TARGET_COUNT),
  }),
  z.object({ type: z.literal('resetSchedule') }),
]);
export type EntryMutation = z.infer<typeof entryMutationSchema>;
