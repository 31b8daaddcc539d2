import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { announcementBodySchema, announcementSchema, announcementStateSchema } from '../models/announcement';
import { devicePlatformSchema } from '../models/device';
import { audienceRolesSchema, hasAnyRole, type Role, roleSchema } from '../models/membership';
import { idSchema, nameSchema, versionSchema } from '../models/primitives';
import { calendarDateSchema } from '../time/calendarDate';
import { instantSchema } from '../time/timezone';
import { wallClockTimeSchema } from '../time/wallClockTime';
import { createdSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

const announcementContentSchema = z.object({
  title: nameSchema,
  body: announcementBodySchema,
  audienceRoles: audienceRolesSchema,
});
export type AnnouncementContent = z.infer<typeof announcementContentSchema>;

export const announcementTimingSchema = z.enum(['now', 'scheduled', 'draft']);

export const announcementInputSchema = announcementContentSchema
  .extend({
    timing: announcementTimingSchema,
    /** In the school's timezone. Both are ignored unless `timing` is `scheduled`. */
    sendDate: calendarDateSchema.nullable().default(null),
    sendTime: wallClockTimeSchema.nullable().default(null),
  })
  .refine(
    ({ timing, sendDate }) => timing !== 'scheduled' || sendDate !== null,
    buildRefinementOptions('required', 'sendDate'),
  )
  .refine(
    ({ timing, sendTime }) => timing !== 'scheduled' || sendTime !== null,
    buildRefinementOptions('required', 'sendTime'),
  );
export type AnnouncementInput = z.infer<typeof announcementInputSchema>;

const adminAnnouncementSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  audienceRoles: z.array(roleSchema),
  state: announcementStateSchema,
  /** Null for a draft. */
  sendAt: instantSchema.nullable(),
  version: versionSchema,
});
export type AdminAnnouncement = z.infer<typeof adminAnnouncementSchema>;

/** `rejected` is final. `failed` has used its retries, and Retry makes it `pending` again. */
export const deliveryStatusSchema = z.enum(['delivered', 'pending', 'rejected', 'failed']);
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

const announcementReportSchema = adminAnnouncementSchema.extend({
  authorName: z.string().nullable(),
  /** The current members with one of `audienceRoles`. */
  recipientCount: z.int(),
  readCount: z.int(),
  deviceCounts: z.record(deliveryStatusSchema, z.int()),
});
export type AnnouncementReport = z.infer<typeof announcementReportSchema>;

const audienceSummarySchema = z.object({
  /** One group for each combination of roles, so that a member with two roles counts once. */
  roleGroups: z.array(z.object({ roles: z.array(roleSchema), memberCount: z.int() })),
  /** The platforms that the server has push keys for. */
  pushPlatforms: z.array(devicePlatformSchema),
});
export type AudienceSummary = z.infer<typeof audienceSummarySchema>;

export function countRecipients({ roleGroups }: AudienceSummary, audienceRoles: readonly Role[]): number {
  return roleGroups
    .filter((group) => hasAnyRole(group.roles, audienceRoles))
    .reduce((recipientCount, group) => recipientCount + group.memberCount, 0);
}

const announcementParamsSchema = schoolParamsSchema.extend({ announcementId: idSchema });

export const announcementEndpoints = {
  listInbox: {
    method: 'GET',
    path: '/v1/schools/:schoolId/announcements',
    summary: "List the member's inbox, newest first; the school data holds the first page",
    params: schoolParamsSchema,
    query: pageQuerySchema.pick({ offset: true }),
    response: createPageSchema(announcementSchema),
  },
  getInboxItem: {
    method: 'GET',
    path: '/v1/schools/:schoolId/announcements/:announcementId',
    summary: "Get one item of the member's inbox",
    params: announcementParamsSchema,
    response: announcementSchema,
  },
  getAudienceSummary: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/announcement-audience',
    summary: 'Get the member counts by roles, and the platforms that push is set up for',
    params: schoolParamsSchema,
    response: audienceSummarySchema,
  },
  listAnnouncements: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/announcements',
    summary: 'List scheduled announcements, then drafts, then published ones, newest first',
    params: schoolParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(adminAnnouncementSchema),
  },
  createAnnouncement: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/announcements',
    summary: 'Draft, schedule or send an announcement, at most once for each client-generated id',
    params: schoolParamsSchema,
    body: announcementInputSchema.safeExtend({ id: idSchema.optional() }),
    response: createdSchema,
  },
  getAnnouncementReport: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/announcements/:announcementId',
    summary: 'Get an announcement with its delivery and read counts',
    params: announcementParamsSchema,
    response: announcementReportSchema,
  },
  updateAnnouncement: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/announcements/:announcementId',
    summary: 'Edit, schedule or send an unpublished announcement; timing "draft" cancels its schedule',
    params: announcementParamsSchema,
    body: announcementInputSchema.safeExtend({ version: versionSchema }),
    response: successSchema,
  },
  retryAnnouncement: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/announcements/:announcementId/retry',
    summary: 'Resend the push of a failed announcement to the devices that it did not reach',
    params: announcementParamsSchema,
    response: successSchema,
  },
  deleteAnnouncement: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/announcements/:announcementId',
    summary: 'Delete an announcement, also from every inbox',
    params: announcementParamsSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
