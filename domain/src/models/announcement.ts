import { z } from 'zod';

import { instantSchema } from '../time/timezone';
import { createTextSchema, idSchema } from './primitives';

export const MAX_ANNOUNCEMENT_BODY_LENGTH = 500;

export const announcementBodySchema = createTextSchema(1, MAX_ANNOUNCEMENT_BODY_LENGTH);

export const announcementStateSchema = z.enum(['draft', 'scheduled', 'sent', 'failed']);
export type AnnouncementState = z.infer<typeof announcementStateSchema>;

/** A published announcement is in the inbox and can no longer be edited. `failed` describes only its push. */
export function isPublishedState(state: AnnouncementState): boolean {
  return state === 'sent' || state === 'failed';
}

/** An inbox item. */
export const announcementSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  sendAt: instantSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;
