import { z } from 'zod';

import type { ClubMembership } from '../models/club';
import { idSchema } from '../models/primitives';
import type { PersonalData } from '../models/syncData';
import { applyEntryMutation } from './applyEntryMutation';
import { entryMutationSchema } from './entryMutations';
import { setListMembership } from './setListMembership';

export const MAX_READ_MARK_COUNT = 500;

export const schoolMutationSchema = z.discriminatedUnion('type', [
  ...entryMutationSchema.options,
  z.object({ type: z.literal('setClubMembership'), clubId: idSchema, isMember: z.boolean() }),
  z.object({ type: z.literal('setClubReminder'), clubId: idSchema, remind: z.boolean() }),
  // `messageCount` is the number of messages that the user saw, so that a later message stays unread.
  z.object({ type: z.literal('markClubThreadRead'), threadId: idSchema, messageCount: z.int32().min(0) }),
  z.object({ type: z.literal('setEventReminder'), eventId: idSchema, remind: z.boolean() }),
  z.object({
    type: z.literal('markAnnouncementsRead'),
    announcementIds: z.array(idSchema).min(1).max(MAX_READ_MARK_COUNT),
  }),
]);
export type SchoolMutation = z.infer<typeof schoolMutationSchema>;

function setClubMembership(
  memberships: ClubMembership[],
  clubId: string,
  isMember: boolean,
): ClubMembership[] {
  if (!isMember) return memberships.filter((membership) => membership.clubId !== clubId);
  if (memberships.some((membership) => membership.clubId === clubId)) return memberships;
  return [...memberships, { clubId, remind: true }];
}

export function applySchoolMutation(data: PersonalData, mutation: SchoolMutation): PersonalData {
  switch (mutation.type) {
    case 'setClubMembership':
      return {
        ...data,
        clubMemberships: setClubMembership(data.clubMemberships, mutation.clubId, mutation.isMember),
      };
    case 'setClubReminder':
      return {
        ...data,
        clubMemberships: data.clubMemberships.map((membership) =>
          membership.clubId === mutation.clubId ? { ...membership, remind: mutation.remind } : membership,
        ),
      };
    case 'markClubThreadRead':
      return {
        ...data,
        unreadClubThreads: data.unreadClubThreads.filter(
          (thread) => thread.threadId !== mutation.threadId || thread.messageCount > mutation.messageCount,
        ),
      };
    case 'setEventReminder':
      return {
        ...data,
        reminderEventIds: setListMembership(data.reminderEventIds, mutation.eventId, mutation.remind),
      };
    case 'markAnnouncementsRead':
      return {
        ...data,
        readAnnouncementIds: [...new Set([...data.readAnnouncementIds, ...mutation.announcementIds])],
        unreadAnnouncementIds: data.unreadAnnouncementIds.filter(
          (id) => !mutation.announcementIds.includes(id),
        ),
      };
    default:
      return { ...data, entries: applyEntryMutation(data.entries, mutation) };
  }
}
