import type {
  AdminBellSchedule,
  BellScheduleInput,
  BellScheduleUpdate,
} from '@bellpack/domain/api/bellSchedules';
import { hasPeriodName } from '@bellpack/domain/calendar/periodRenames';
import type { Period } from '@bellpack/domain/models/bellSchedule';
import { compareTimeRanges } from '@bellpack/domain/time/wallClockTime';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { assertVersion, isAnyOf, requireRow } from '../../db/queries';
import { courseMeetings } from '../../db/schema/courses';
import { bellSchedules, calendarDays, schools } from '../../db/schema/schools';
import { ApiError } from '../../http/apiError';
import { bellScheduleMessages } from '../../messages/bellSchedules';
import { assertUnused } from '../calendar/assertUnused';
import { recordScheduleChange } from '../calendar/recordScheduleChange';
import { runAdminTransaction } from '../schools/adminTransaction';
import { renamePeriods } from './renamePeriods';

export function listBellSchedules({ db, schoolId }: SchoolContext): Promise<AdminBellSchedule[]> {
  const { id, name, periods, version } = bellSchedules;
  const isDefault = sql<boolean>`${id} is not distinct from ${schools.defaultBellScheduleId}`;
  return db
    .select({ id, name, periods, version, isDefault })
    .from(bellSchedules)
    .innerJoin(schools, eq(schools.id, bellSchedules.schoolId))
    .where(eq(bellSchedules.schoolId, schoolId))
    .orderBy(desc(isDefault), name);
}

export async function getBellSchedule(
  context: SchoolContext,
  bellScheduleId: string,
): Promise<AdminBellSchedule> {
  return requireRow((await listBellSchedules(context)).filter(({ id }) => id === bellScheduleId));
}

async function assertUniqueName(
  { db, schoolId }: SchoolContext,
  name: string,
  ownId?: string,
): Promise<void> {
  const [row] = await db
    .select({ id: bellSchedules.id })
    .from(bellSchedules)
    .where(and(eq(bellSchedules.schoolId, schoolId), sql`lower(${bellSchedules.name}) = lower(${name})`));
  if (row && row.id !== ownId)
    throw new ApiError('already_exists', bellScheduleMessages.duplicateName, 'name');
}

function assertRenamesMatch(savedPeriods: Period[], { periods, renames }: BellScheduleUpdate): void {
  const isMatch = renames.every(
    ({ field, oldName, newName }) =>
      hasPeriodName(savedPeriods, field, oldName) && hasPeriodName(periods, field, newName),
  );
  if (!isMatch) throw new ApiError('validation_failed', bellScheduleMessages.renameMismatch);
}

function sortPeriods(periods: Period[]): Period[] {
  return [...periods].sort(compareTimeRanges);
}

/** Call it in an admin transaction. */
export async function insertBellSchedule(
  context: SchoolContext,
  { name, periods }: BellScheduleInput,
): Promise<{ id: string }> {
  const { db, schoolId } = context;
  await assertUniqueName(context, name);
  const { id } = requireRow(
    await db
      .insert(bellSchedules)
      .values({ schoolId, name, periods: sortPeriods(periods) })
      .returning(),
  );
  await db
    .update(schools)
    .set({ defaultBellScheduleId: sql`coalesce(${schools.defaultBellScheduleId}, ${id})` })
    .where(eq(schools.id, schoolId));
  await recordScheduleChange(context, bellScheduleMessages.created(name));
  return { id };
}

export function createBellSchedule(
  context: SchoolContext,
  input: BellScheduleInput,
): Promise<{ id: string }> {
  return runAdminTransaction(context, (transaction) => insertBellSchedule(transaction, input));
}

export function updateBellSchedule(
  context: SchoolContext,
  bellScheduleId: string,
  update: BellScheduleUpdate,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { name, periods, version, renames } = update;
    const savedSchedule = await getBellSchedule(transaction, bellScheduleId);
    assertVersion(savedSchedule, version);
    assertRenamesMatch(savedSchedule.periods, update);
    await assertUniqueName(transaction, name, bellScheduleId);

    await renamePeriods(transaction, renames);
    await transaction.db
      .update(bellSchedules)
      .set({ name, periods: sortPeriods(periods), version: version + 1 })
      .where(eq(bellSchedules.id, bellScheduleId));
    await recordScheduleChange(transaction, bellScheduleMessages.updated(name));
  });
}

export function setDefaultBellSchedule(context: SchoolContext, bellScheduleId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { name } = await getBellSchedule(transaction, bellScheduleId);
    await transaction.db
      .update(schools)
      .set({ defaultBellScheduleId: bellScheduleId })
      .where(eq(schools.id, transaction.schoolId));
    await recordScheduleChange(transaction, bellScheduleMessages.madeDefault(name));
  });
}

/** A course uses the schedule if it meets in a period that no other schedule has. */
export function deleteBellSchedule(context: SchoolContext, bellScheduleId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { db } = transaction;
    const { name, periods, isDefault } = await getBellSchedule(transaction, bellScheduleId);
    const otherSchedules = (await listBellSchedules(transaction)).filter(({ id }) => id !== bellScheduleId);
    const exclusiveLabels = periods
      .map(({ label }) => label)
      .filter((label) => !otherSchedules.some((other) => hasPeriodName(other.periods, 'label', label)));
    await assertUnused(transaction, name, {
      isDefault: isDefault && otherSchedules.length > 0,
      dayCondition: eq(calendarDays.bellScheduleId, bellScheduleId),
      courseIdQuery: db
        .select({ id: courseMeetings.courseId })
        .from(courseMeetings)
        .where(isAnyOf(courseMeetings.periodLabel, exclusiveLabels)),
    });

    await db.delete(bellSchedules).where(eq(bellSchedules.id, bellScheduleId));
    await recordScheduleChange(transaction, bellScheduleMessages.deleted(name));
  });
}
