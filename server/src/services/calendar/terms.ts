import type { TermInput } from '@bellpack/domain/calendar/calendarInputs';
import { eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { assertVersion, requireRow } from '../../db/queries';
import { courseTerms } from '../../db/schema/courses';
import { terms } from '../../db/schema/schools';
import { termMessages } from '../../messages/calendar';
import { linkUndatedCourses } from '../imports/roster/linkUndatedCourses';
import { runAdminTransaction } from '../schools/adminTransaction';
import { getSchoolRow } from '../schools/schoolRows';
import { assertUnused } from './assertUnused';
import { recordScheduleChange } from './recordScheduleChange';

export function createTerm(context: SchoolContext, input: TermInput): Promise<{ id: string }> {
  return runAdminTransaction(context, async (transaction) => {
    const { db, schoolId } = transaction;
    const term = requireRow(
      await db
        .insert(terms)
        .values({ ...input, schoolId })
        .returning(),
    );
    await linkUndatedCourses(transaction, term.id);
    await recordScheduleChange(transaction, termMessages.created(input.name));
    return term;
  });
}

export function updateTerm(
  context: SchoolContext,
  termId: string,
  input: TermInput & { version: number },
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    assertVersion(await getSchoolRow(transaction, terms, termId), input.version);
    await transaction.db
      .update(terms)
      .set({ ...input, version: input.version + 1 })
      .where(eq(terms.id, termId));
    await recordScheduleChange(transaction, termMessages.updated(input.name));
  });
}

export function deleteTerm(context: SchoolContext, termId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { db } = transaction;
    const { name } = await getSchoolRow(transaction, terms, termId);
    await assertUnused(transaction, name, {
      courseIdQuery: db
        .select({ id: courseTerms.courseId })
        .from(courseTerms)
        .where(eq(courseTerms.termId, termId)),
    });
    await db.delete(terms).where(eq(terms.id, termId));
    await recordScheduleChange(transaction, termMessages.deleted(name));
  });
}
