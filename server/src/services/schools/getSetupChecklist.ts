import type { SetupChecklist } from '@bellpack/domain/api/schools';
import { and, type Column, eq, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { SchoolContext } from '../../context';
import { courses } from '../../db/schema/courses';
import { joinCodes } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { bellSchedules, calendarDays, terms } from '../../db/schema/schools';

/** The state is derived from the school's data, so a step also completes through an import. */
export async function getSetupChecklist({ db, schoolId }: SchoolContext): Promise<SetupChecklist> {
  async function hasRows(table: PgTable & { schoolId: Column }, condition?: SQL): Promise<boolean> {
    return (await db.$count(table, and(eq(table.schoolId, schoolId), condition))) > 0;
  }

  return {
    bellSchedules: await hasRows(bellSchedules),
    terms: await hasRows(terms),
    calendarDays: await hasRows(calendarDays, eq(calendarDays.source, 'admin')),
    roster: await hasRows(rosterEntries, eq(rosterEntries.role, 'student')),
    courses: await hasRows(courses),
    joinCodes: await hasRows(joinCodes),
  };
}
