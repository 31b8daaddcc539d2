import type { LinkedStudent, PersonalData } from '@bellpack/domain/models/syncData';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { and, eq, gte, isNull } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { announcementReads, announcements } from '../../db/schema/announcements';
import { clubMembers } from '../../db/schema/clubs';
import { eventReminders } from '../../db/schema/events';
import { memberships, parentLinks } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { buildInboxCondition } from '../announcements/listInbox';
import { listUnreadClubThreads } from '../clubs/listUnreadClubThreads';
import { listAttendedCourses } from '../courses/listAttendedCourses';
import { getOwnIdCard } from '../idCards/getOwnIdCard';
import { listLinkedParents } from '../memberships/listLinkedParents';
import { listScheduleEntries } from '../mutations/scheduleEntries';

async function listLinkedStudents(context: MemberContext): Promise<LinkedStudent[]> {
  if (!context.roles.includes('parent')) return [];
  const students = await context.db
    .select({ rosterEntryId: rosterEntries.id, name: rosterEntries.name, grade: rosterEntries.grade })
    .from(parentLinks)
    .innerJoin(rosterEntries, eq(rosterEntries.id, parentLinks.rosterEntryId))
    .where(and(eq(parentLinks.parentMembershipId, context.membershipId), rosterEntries.active))
    .orderBy(rosterEntries.name, rosterEntries.id);

  const linkedStudents: LinkedStudent[] = [];
  for (const student of students) {
    linkedStudents.push({ ...student, courses: await listAttendedCourses(context, student.rosterEntryId) });
  }
  return linkedStudents;
}

async function listReminderEventIds({ db, membershipId }: MemberContext): Promise<string[]> {
  const rows = await db.select().from(eventReminders).where(eq(eventReminders.membershipId, membershipId));
  return rows.map((row) => row.eventId);
}

async function listReadAnnouncementIds({ db, userId, schoolId }: MemberContext): Promise<string[]> {
  const rows = await db
    .select({ id: announcements.id })
    .from(announcementReads)
    .innerJoin(announcements, eq(announcements.id, announcementReads.announcementId))
    .where(and(eq(announcementReads.userId, userId), eq(announcements.schoolId, schoolId)));
  return rows.map((row) => row.id);
}

async function listUnreadAnnouncementIds(context: MemberContext): Promise<string[]> {
  const { db, userId, membershipId } = context;
  const rows = await db
    .select({ id: announcements.id })
    .from(announcements)
    .innerJoin(memberships, eq(memberships.id, membershipId))
    .leftJoin(
      announcementReads,
      and(eq(announcementReads.announcementId, announcements.id), eq(announcementReads.userId, userId)),
    )
    .where(
      and(
        buildInboxCondition(context),
        gte(announcements.publishedAt, memberships.joinedAt),
        isNull(announcementReads.userId),
      ),
    );
  return rows.map((row) => row.id);
}

export async function buildPersonalData(context: MemberContext, today: CalendarDate): Promise<PersonalData> {
  const { db, membershipId, rosterEntryId } = context;
  return {
    courses: rosterEntryId ? await listAttendedCourses(context, rosterEntryId) : [],
    entries: await listScheduleEntries(context),
    clubMemberships: await db.select().from(clubMembers).where(eq(clubMembers.membershipId, membershipId)),
    unreadClubThreads: await listUnreadClubThreads(context),
    reminderEventIds: await listReminderEventIds(context),
    readAnnouncementIds: await listReadAnnouncementIds(context),
    unreadAnnouncementIds: await listUnreadAnnouncementIds(context),
    idCard: await getOwnIdCard(context, today),
    linkedStudents: await listLinkedStudents(context),
    linkedParents: rosterEntryId ? await listLinkedParents(context, rosterEntryId) : [],
  };
}
