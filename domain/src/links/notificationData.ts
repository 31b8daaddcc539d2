import { z } from 'zod';

import { idSchema } from '../models/primitives';
import { calendarDateSchema } from '../time/calendarDate';

/** The custom data of a local reminder or a push. It names the item that a tap opens. */
export const notificationDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('class'), schoolId: idSchema, entryId: idSchema, date: calendarDateSchema }),
  z.object({ type: z.literal('club'), schoolId: idSchema, clubId: idSchema }),
  z.object({ type: z.literal('event'), schoolId: idSchema, eventId: idSchema }),
  z.object({ type: z.literal('announcement'), schoolId: idSchema, announcementId: idSchema }),
  z.object({ type: z.literal('clubMessage'), schoolId: idSchema, threadId: idSchema }),
  // A silent push that only triggers a sync.
  z.object({ type: z.literal('sync'), schoolId: idSchema }),
]);
export type NotificationData = z.infer<typeof notificationDataSchema>;
