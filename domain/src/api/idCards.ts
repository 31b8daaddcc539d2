import { z } from 'zod';

import { barcodeValueSchema } from '../models/idCard';
import { gradeSchema, rosterRoleSchema } from '../models/membership';
import { idSchema, versionSchema } from '../models/primitives';
import { calendarDateSchema } from '../time/calendarDate';
import { bytesSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

const idCardStateSchema = z.enum(['notIssued', 'valid', 'expired', 'revoked']);
export type IdCardState = z.infer<typeof idCardStateSchema>;

export const idCardInputSchema = z.object({
  /** Null encodes the roster entry's student or staff number. */
  barcodeValue: barcodeValueSchema.nullable(),
  validThrough: calendarDateSchema,
});
export type IdCardInput = z.infer<typeof idCardInputSchema>;

const versionedIdCardSchema = idCardInputSchema.extend({ version: versionSchema });
export type VersionedIdCard = z.infer<typeof versionedIdCardSchema>;

/** A roster entry with its photo and, once issued, its card. */
const cardholderSchema = z.object({
  rosterEntryId: idSchema,
  role: rosterRoleSchema,
  name: z.string(),
  studentNumber: z.string().nullable(),
  grade: gradeSchema.nullable(),
  active: z.boolean(),
  photoUrl: z.string().nullable(),
  state: idCardStateSchema,
  card: versionedIdCardSchema.nullable(),
});
export type Cardholder = z.infer<typeof cardholderSchema>;

export const cardholderFilterSchema = z.enum(['all', ...idCardStateSchema.options, 'withoutPhoto']);
export type CardholderFilter = z.infer<typeof cardholderFilterSchema>;

const cardholderQuerySchema = pageQuerySchema.extend({ filter: cardholderFilterSchema.default('all') });
export type CardholderQuery = z.output<typeof cardholderQuerySchema>;

export const bulkIssueInputSchema = z.object({
  roles: z.array(rosterRoleSchema).min(1).max(rosterRoleSchema.options.length),
  validThrough: calendarDateSchema,
  shouldRenewExpired: z.boolean(),
});
export type BulkIssueInput = z.infer<typeof bulkIssueInputSchema>;

const bulkIssueResultSchema = z.object({
  issuedCount: z.int(),
  renewedCount: z.int(),
  /** The entries that get no card because another card already encodes their number. */
  duplicateCount: z.int(),
});
export type BulkIssueResult = z.infer<typeof bulkIssueResultSchema>;

const cardholderParamsSchema = schoolParamsSchema.extend({ rosterEntryId: idSchema });

export const idCardEndpoints = {
  listCardholders: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/id-cards',
    summary: 'Search the roster entries that are active or have an ID card, by name, number or barcode value',
    params: schoolParamsSchema,
    query: cardholderQuerySchema,
    response: createPageSchema(cardholderSchema),
  },
  previewBulkIssue: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/id-card-batches/preview',
    summary: 'Count the ID cards that a bulk issue would create and renew',
    params: schoolParamsSchema,
    body: bulkIssueInputSchema,
    response: bulkIssueResultSchema,
  },
  issueAllIdCards: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/id-card-batches',
    summary: 'Issue an ID card to each active roster entry without one; revoked cards stay revoked',
    params: schoolParamsSchema,
    body: bulkIssueInputSchema,
    response: bulkIssueResultSchema,
  },
  getCardholder: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/id-cards/:rosterEntryId',
    summary: 'Get a roster entry with its photo and ID card',
    params: cardholderParamsSchema,
    response: cardholderSchema,
  },
  issueIdCard: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/id-cards/:rosterEntryId',
    summary: 'Issue an ID card to an active roster entry that has none',
    params: cardholderParamsSchema,
    body: idCardInputSchema,
    response: successSchema,
  },
  updateIdCard: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/id-cards/:rosterEntryId',
    summary: 'Edit an ID card; a revoked card stays revoked',
    params: cardholderParamsSchema,
    body: versionedIdCardSchema,
    response: successSchema,
  },
  revokeIdCard: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/id-cards/:rosterEntryId/revoke',
    summary: 'Revoke an ID card',
    params: cardholderParamsSchema,
    response: successSchema,
  },
  reissueIdCard: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/id-cards/:rosterEntryId/reissue',
    summary: 'Make a revoked or expired ID card valid again',
    params: cardholderParamsSchema,
    body: versionedIdCardSchema,
    response: successSchema,
  },
  deleteIdCard: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/id-cards/:rosterEntryId',
    summary: 'Delete an ID card; the roster entry keeps its photo',
    params: cardholderParamsSchema,
    response: successSchema,
  },
  setIdPhoto: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/id-cards/:rosterEntryId/photo',
    summary: "Replace a roster entry's photo with a JPEG, PNG or WebP image",
    params: cardholderParamsSchema,
    body: bytesSchema,
    maxBodyBytes: MAX_PHOTO_BYTES,
    response: successSchema,
    timeoutMilliseconds: 60_000,
  },
  deleteIdPhoto: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/id-cards/:rosterEntryId/photo',
    summary: "Delete a roster entry's photo",
    params: cardholderParamsSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
