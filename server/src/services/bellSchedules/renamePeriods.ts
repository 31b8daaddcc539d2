import type { PeriodRename } from '@bellpack/domain/api/bellSchedules';
import { hasPeriodName } from '@bellpack/domain/calendar/periodRenames';
import { and, eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { courses } from '../../db/schema/courses';
import { scheduleEntries } from '../../db/schema/scheduleEntries';
import { bellSchedules } from '../../db/schema/schools';
import { ApiError } from '../../http/apiError';
import { bellScheduleMessages } from '../../messages/bellSchedules';
import { recordFormerName } from '../calendar/formerNames';
import { renameInCourseMeetings, updateScheduleEntries } from '../calendar/nameReferences';
import { recordAuditLog } from '../schools/adminTransaction';

async function renameInBellSchedules(
  { db, schoolId }: SchoolContext,
  { field, oldName, newName }: PeriodRename,
): Promise<void> {
  const rows = await db.select().from(bellSchedules).where(eq(bellSchedules.schoolId, schoolId));
  // Merging two periods would also merge their courses, which no later rename could undo.
  if (rows.some(({ periods }) => hasPeriodName(periods, field, newName))) {
    throw new ApiError('already_exists', bellScheduleMessages.duplicatePeriodName(newName));
  }
  for (const row of rows.filter(({ periods }) => hasPeriodName(periods, field, oldName))) {
    const periods = row.periods.map((period) =>
      period[field] === oldName ? { ...period, [field]: newName } : period,
    );
    await db
      .update(bellSchedules)
      .set({ periods, version: row.version + 1 })
      .where(eq(bellSchedules.id, row.id));
  }
}

async function renameLabelReferences(
  context: SchoolContext,
  { oldName, newName }: PeriodRename,
): Promise<void> {
  await renameInCourseMeetings(context, 'periodLabel', oldName, newName);
  await updateScheduleEntries(context, { periodLabel: newName }, eq(scheduleEntries.periodLabel, oldName));
  await recordFormerName(context, 'periodLabel', oldName, newName);
}

async function renameGroupReferences(
  context: SchoolContext,
  { oldName, newName }: PeriodRename,
): Promise<void> {
  await context.db
    .update(courses)
    .set({ periodGroup: newName, version: sql`${courses.version} + 1` })
    .where(and(eq(courses.schoolId, context.schoolId), eq(courses.periodGroup, oldName)));
  await updateScheduleEntries(context, { periodGroup: newName }, eq(scheduleEntries.periodGroup, oldName));
  await recordFormerName(context, 'periodGroup', oldName, newName);
}

/** Applies `renames` to every bell schedule, course and schedule entry. Call it in an admin transaction. */
export async function renamePeriods(context: SchoolContext, renames: PeriodRename[]): Promise<void> {
  for (const rename of renames) {
    await renameInBellSchedules(context, rename);
    if (rename.field === 'label') await renameLabelReferences(context, rename);
    else await renameGroupReferences(context, rename);
    await recordAuditLog(context, bellScheduleMessages.renamed(rename.oldName, rename.newName));
  }
}
