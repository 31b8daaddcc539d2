import type { PersonalData } from '@bellpack/domain/models/syncData';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { MemberContext } from '../../context';
import { aggregateRows, definePreparedQuery } from '../../db/preparedQueries';
import { requireRow } from '../../db/queries';
import { clubMembers } from '../../db/schema/clubs';
import { eventReminders } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { scheduleEntries } from '../../db/schema/scheduleEntries';
import {
  buildReadAnnouncementIdsSubquery,
  buildUnreadAnnouncementIdsSubquery,
} from '../announcements/readMarkSubqueries';
import { buildUnreadClubThreadsSubquery } from '../clubs/unreadClubThreads';
import { buildAttendedCoursesSubquery } from '../courses/listAttendedCourses';
import { buildOwnIdCardSubquery, convertRowToIdCard } from '../idCards/ownIdCard';
import { buildLinkedParentsSubquery, buildLinkedStudentsSubquery } from '../memberships/parentLinkSubqueries';
import { convertRowToEntry } from '../mutations/scheduleEntryRows';

// An alias, because some subqueries also read `memberships`.
const ownMembership = alias(memberships, 'own_membership');
const membershipId = ownMembership.id;
const member = { ...getTableColumns(ownMembership), membershipId };

/** Every member runs this after each admin write. One statement is also one database snapshot. */
const getPersonalDataQuery = definePreparedQuery((db) =>
  db
    .select({
      courses: buildAttendedCoursesSubquery(member.rosterEntryId),
      entryRows: aggregateRows(
        db
          .select()
          .from(scheduleEntries)
          .where(eq(scheduleEntries.membershipId, membershipId))
          .orderBy(scheduleEntries.id),
      ),
      clubMemberships: aggregateRows(
        db
          .select()
          .from(clubMembers)
          .where(eq(clubMembers.membershipId, membershipId))
          .orderBy(clubMembers.clubId),
      ),
      unreadClubThreads: buildUnreadClubThreadsSubquery(db, member),
      reminderRows: aggregateRows(
        db
          .select()
          .from(eventReminders)
          .where(eq(eventReminders.membershipId, membershipId))
          .orderBy(eventReminders.eventId),
      ),
      readAnnouncementIds: buildReadAnnouncementIdsSubquery(db, member),
      unreadAnnouncementIds: buildUnreadAnnouncementIdsSubquery(db, member),
      idCardRows: buildOwnIdCardSubquery(db, member),
      linkedStudents: buildLinkedStudentsSubquery(db, member),
      linkedParents: buildLinkedParentsSubquery(db, member),
    })
    .from(ownMembership)
    .where(eq(membershipId, sql.placeholder('membershipId')))
    .prepare('get_personal_data'),
);

export async function buildPersonalData(context: MemberContext, today: CalendarDate): Promise<PersonalData> {
  const rows = await getPersonalDataQuery(context.db).execute({ membershipId: context.membershipId });
  const { entryRows, reminderRows, idCardRows, ...personalData } = requireRow(rows);
  const [idCardRow] = idCardRows;
  return {
    ...personalData,
    entries: entryRows.map(convertRowToEntry),
    reminderEventIds: reminderRows.map((row) => row.eventId),
    idCard: idCardRow ? convertRowToIdCard(idCardRow, context.schoolId, today) : null,
  };
}
