import type { ScheduleEntry } from '@bellpack/domain/models/scheduleEntry';
import { applyEntryMutation } from '@bellpack/domain/mutations/applyEntryMutation';
import type { EntryMutation } from '@bellpack/domain/mutations/entryMutations';
import { and, eq } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { scheduleEntries } from '../../db/schema/scheduleEntries';
import { ApiError } from '../../http/apiError';
import { mutationMessages } from '../../messages/mutations';
import { replaceFormerNames } from '../calendar/formerNames';
import { listAttendedCourses } from '../courses/listAttendedCourses';
import { convertEntryToRow, convertRowToEntry } from './scheduleEntryRows';

const MAX_PERSONAL_ENTRY_COUNT = 200;

async function listScheduleEntries({ db, membershipId }: MemberContext): Promise<ScheduleEntry[]> {
  const rows = await db
    .select()
    .from(scheduleEntries)
    .where(eq(scheduleEntries.membershipId, membershipId))
    .orderBy(scheduleEntries.id);
  return rows.map(convertRowToEntry);
}

async function assertMeetingsAreAttended(context: MemberContext, entries: ScheduleEntry[]): Promise<void> {
  const meetingIds = entries.flatMap((entry) => entry.meetingId ?? []);
  if (meetingIds.length === 0) return;
  const courses = context.rosterEntryId ? await listAttendedCourses(context, context.rosterEntryId) : [];
  const attendedMeetingIds = new Set(
    courses.flatMap((course) => course.meetings.map((meeting) => meeting.id)),
  );
  if (!meetingIds.every((meetingId) => attendedMeetingIds.has(meetingId))) {
    throw new ApiError('not_found', mutationMessages.classRemoved);
  }
}

/** Runs the domain's `applyEntryMutation` on the member's entries and stores the difference. */
export async function saveEntryMutation(context: MemberContext, mutation: EntryMutation): Promise<void> {
  const { db, membershipId } = context;
  const oldEntries = await listScheduleEntries(context);
  const newEntries = applyEntryMutation(oldEntries, mutation);
  const outdatedIds = oldEntries.filter((entry) => !newEntries.includes(entry)).map((entry) => entry.id);
  const changedEntries = newEntries.filter((entry) => !oldEntries.includes(entry));

  if (newEntries.filter((entry) => entry.meetingId === null).length > MAX_PERSONAL_ENTRY_COUNT) {
    throw new ApiError('invalid_state', mutationMessages.tooManyEntries(MAX_PERSONAL_ENTRY_COUNT));
  }
  await assertMeetingsAreAttended(context, changedEntries);

  await db
    .delete(scheduleEntries)
    .where(and(eq(scheduleEntries.membershipId, membershipId), isAnyOf(scheduleEntries.id, outdatedIds)));
  if (changedEntries.length > 0) {
    const renamedEntries = await replaceFormerNames(context, changedEntries);
    await db
      .insert(scheduleEntries)
      .values(renamedEntries.map((entry) => convertEntryToRow(entry, membershipId)));
  }
}
