import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { weekdaySchema } from '../time/calendarDate';
import { isEndAfterStart, timeRangeSchema } from '../time/wallClockTime';
import { roomSchema } from './course';
import { idSchema } from './primitives';

export const clubMeetingSchema = timeRangeSchema
  .extend({ weekday: weekdaySchema, location: roomSchema })
  .refine(isEndAfterStart, buildRefinementOptions('endAfterStart', 'end'));
export type ClubMeeting = z.infer<typeof clubMeetingSchema>;

export const clubSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: z.string(),
  description: z.string(),
  /** The club's own contact name, or else its advisor's name. */
  contactName: z.string(),
  advisorMembershipId: idSchema.nullable(),
  meetings: z.array(clubMeetingSchema),
});
export type Club = z.infer<typeof clubSchema>;

export const clubMembershipSchema = z.object({ clubId: idSchema, remind: z.boolean() });
export type ClubMembership = z.infer<typeof clubMembershipSchema>;

export const unreadClubThreadSchema = z.object({
  threadId: idSchema,
  clubId: idSchema,
  messageCount: z.int(),
});
export type UnreadClubThread = z.infer<typeof unreadClubThreadSchema>;
