import type { SchoolMutation } from '@bellpack/domain/mutations/schoolMutations';
import { and, arrayOverlaps, eq } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { announcementReads, announcements } from '../../db/schema/announcements';
import { eventReminders, events } from '../../db/schema/events';
import { ApiError } from '../../http/apiError';
import { mutationMessages } from '../../messages/mutations';
import { buildInboxCondition } from '../announcements/listInbox';
import { lockOwnMembership } from '../memberships/lockOwnMembership';
import { incrementMembershipRevisions } from '../schools/revisions';
import { markClubThreadRead, setClubMembership, setClubReminder } from './clubChoices';
import { runMutationOnce } from './runMutationOnce';
import { saveEntryMutation } from './scheduleEntries';

async function setEventReminder(
  { db, schoolId, membershipId, roles }: MemberContext,
  eventId: string,
  remind: boolean,
): Promise<void> {
  if (!remind) {
    await db
      .delete(eventReminders)
      .where(and(eq(eventReminders.membershipId, membershipId), eq(eventReminders.eventId, eventId)));
    return;
  }
  const eventCount = await db.$count(
    events,
    and(eq(events.id, eventId), eq(events.schoolId, schoolId), arrayOverlaps(events.audienceRoles, roles)),
  );
  if (eventCount === 0) throw new ApiError('not_found', mutationMessages.eventRemoved);
  await db.insert(eventReminders).values({ membershipId, eventId }).onConflictDoNothing();
}

async function markAnnouncementsRead(context: MemberContext, announcementIds: string[]): Promise<void> {
  const { db, userId, clock } = context;
  const inboxItems = await db
    .select({ announcementId: announcements.id })
    .from(announcements)
    .where(and(buildInboxCondition(context), isAnyOf(announcements.id, announcementIds)));
  if (inboxItems.length === 0) return;
  await db
    .insert(announcementReads)
    .values(inboxItems.map(({ announcementId }) => ({ announcementId, userId, readAt: clock.getNow() })))
    .onConflictDoNothing();
}

function writeMutation(context: MemberContext, mutation: SchoolMutation): Promise<void> {
  switch (mutation.type) {
    case 'setClubMembership':
      return setClubMembership(context, mutation.clubId, mutation.isMember);
    case 'setClubReminder':
      return setClubReminder(context, mutation.clubId, mutation.remind);
    case 'markClubThreadRead':
      return markClubThreadRead(context, mutation.threadId, mutation.messageCount);
    case 'setEventReminder':
      return setEventReminder(context, mutation.eventId, mutation.remind);
    case 'markAnnouncementsRead':
      return markAnnouncementsRead(context, mutation.announcementIds);
    default:
      return saveEntryMutation(context, mutation);
  }
}

export function saveSchoolMutation(
  context: MemberContext,
  mutationId: string,
  mutation: SchoolMutation,
): Promise<void> {
  return runMutationOnce(context, mutationId, async (transaction) => {
    // With this lock, mutations from two phones apply one at a time.
    await lockOwnMembership(transaction);
    await incrementMembershipRevisions(transaction, [context.membershipId]);
    await writeMutation(transaction, mutation);
  });
}
