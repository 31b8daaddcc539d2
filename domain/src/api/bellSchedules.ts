import { z } from 'zod';

import { bellScheduleSchema, MAX_PERIOD_COUNT, periodSchema } from '../models/bellSchedule';
import { idSchema, labelSchema, nameSchema, versionSchema } from '../models/primitives';
import { createdSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';

export const bellScheduleInputSchema = z.object({
  name: nameSchema,
  periods: z.array(periodSchema).min(1).max(MAX_PERIOD_COUNT),
});
export type BellScheduleInput = z.infer<typeof bellScheduleInputSchema>;

/** Renames a period or a period group in every bell schedule, course and schedule entry of the school. */
export const periodRenameSchema = z.object({
  field: z.enum(['label', 'periodGroup']),
  oldName: labelSchema,
  newName: labelSchema,
});
export type PeriodRename = z.infer<typeof periodRenameSchema>;

const bellScheduleUpdateSchema = bellScheduleInputSchema.extend({
  version: versionSchema,
  renames: z
    .array(periodRenameSchema)
    .max(2 * MAX_PERIOD_COUNT)
    .default([]),
});
export type BellScheduleUpdate = z.infer<typeof bellScheduleUpdateSchema>;

const adminBellScheduleSchema = bellScheduleSchema.extend({ version: versionSchema, isDefault: z.boolean() });
export type AdminBellSchedule = z.infer<typeof adminBellScheduleSchema>;

const bellScheduleParamsSchema = schoolParamsSchema.extend({ bellScheduleId: idSchema });

export const bellScheduleEndpoints = {
  listBellSchedules: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/bell-schedules',
    summary: 'List the bell schedules, the default first',
    params: schoolParamsSchema,
    response: z.object({ bellSchedules: z.array(adminBellScheduleSchema) }),
  },
  createBellSchedule: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/bell-schedules',
    summary: 'Create a bell schedule, which becomes the default if the school has none',
    params: schoolParamsSchema,
    body: bellScheduleInputSchema,
    response: createdSchema,
  },
  updateBellSchedule: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/bell-schedules/:bellScheduleId',
    summary: 'Update a bell schedule and apply its renames to the whole school',
    params: bellScheduleParamsSchema,
    body: bellScheduleUpdateSchema,
    response: successSchema,
  },
  setDefaultBellSchedule: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/bell-schedules/:bellScheduleId/default',
    summary: "Make a bell schedule the school's default",
    params: bellScheduleParamsSchema,
    response: successSchema,
  },
  deleteBellSchedule: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/bell-schedules/:bellScheduleId',
    summary: 'Delete a bell schedule that is not in use',
    params: bellScheduleParamsSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
