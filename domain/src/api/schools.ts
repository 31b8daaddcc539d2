import { z } from 'zod';

import { createTextSchema, nameSchema, versionSchema } from '../models/primitives';
import { helplineSchema, schoolSchema } from '../models/school';
import { instantSchema, timezoneSchema } from '../time/timezone';
import { bytesSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

export const MAX_HELPLINE_COUNT = 6;
const MAX_LOGO_BYTES = 5 * 1024 * 1024;

export const schoolSettingsInputSchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema,
  regionCode: createTextSchema(1, 10).nullable(),
  helplines: z.array(helplineSchema).max(MAX_HELPLINE_COUNT),
  version: versionSchema,
});
export type SchoolSettingsInput = z.infer<typeof schoolSettingsInputSchema>;

const schoolSettingsSchema = schoolSchema.extend({
  version: versionSchema,
  /** The regions of the school's country that the holiday feed knows. */
  regions: z.array(z.object({ code: z.string(), name: z.string() })),
});
export type SchoolSettings = z.infer<typeof schoolSettingsSchema>;

/** In the order that a new school takes them. */
export const setupStepSchema = z.enum([
  'bellSchedules',
  'terms',
  'calendarDays',
  'roster',
  'courses',
  'joinCodes',
]);
export type SetupStep = z.infer<typeof setupStepSchema>;

const setupChecklistSchema = z.record(setupStepSchema, z.boolean());
export type SetupChecklist = z.infer<typeof setupChecklistSchema>;

const auditLogEntrySchema = z.object({
  id: z.int(),
  /** In the request's language. */
  description: z.string(),
  /** Null for an operator command and for a deleted account. */
  actorName: z.string().nullable(),
  isOperatorAction: z.boolean(),
  createdAt: instantSchema,
});
export type AuditLogEntry = z.infer<typeof auditLogEntrySchema>;

export const schoolEndpoints = {
  getSchoolSettings: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/settings',
    summary: "Get the school's settings",
    params: schoolParamsSchema,
    response: schoolSettingsSchema,
  },
  updateSchoolSettings: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/settings',
    summary: "Update the school's settings; a new region refreshes the feed holidays",
    params: schoolParamsSchema,
    body: schoolSettingsInputSchema,
    response: successSchema,
  },
  setSchoolLogo: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/logo',
    summary: "Replace the school's logo with a JPEG, PNG or WebP image",
    params: schoolParamsSchema,
    body: bytesSchema,
    maxBodyBytes: MAX_LOGO_BYTES,
    response: successSchema,
  },
  deleteSchoolLogo: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/logo',
    summary: "Delete the school's logo",
    params: schoolParamsSchema,
    response: successSchema,
  },
  getSetupChecklist: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/setup-checklist',
    summary: 'Get whether each set-up step is complete',
    params: schoolParamsSchema,
    response: setupChecklistSchema,
  },
  listAuditLog: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/audit-log',
    summary: 'List admin actions, newest first',
    params: schoolParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(auditLogEntrySchema),
  },
} satisfies EndpointGroup;
