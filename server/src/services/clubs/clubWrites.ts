import type { ClubInput, ClubUpdate } from '@bellpack/domain/api/clubs';
import { normalizeSearchText } from '@bellpack/domain/localization/searchText';
import { compareTimeRanges } from '@bellpack/domain/time/wallClockTime';
import { and, eq } from 'drizzle-orm';

import type { MemberContext, SchoolContext } from '../../context';
import { assertVersion, requireRow } from '../../db/queries';
import { clubs } from '../../db/schema/clubs';
import { ApiError } from '../../http/apiError';
import { clubTexts } from '../../messages/clubs';
import { recordScheduleChange } from '../calendar/recordScheduleChange';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { assertEligibleAdvisor } from './clubAdvisors';
import { getManagedClub } from './clubQueries';

function isSameName(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}

/**
 * Checks `input` against the school's other records and returns the values to store. The category takes
 * the spelling that other clubs use, so "arts" does not become a second filter beside "Arts".
 */
async function prepareClubValues(
  context: SchoolContext,
  input: ClubInput,
  clubId?: string,
): Promise<ClubInput> {
  if (input.advisorMembershipId) await assertEligibleAdvisor(context, input.advisorMembershipId);
  const schoolClubs = await context.db
    .select({ id: clubs.id, name: clubs.name, category: clubs.category })
    .from(clubs)
    .where(eq(clubs.schoolId, context.schoolId));
  const otherClubs = schoolClubs.filter((club) => club.id !== clubId);
  if (otherClubs.some((club) => isSameName(club.name, input.name))) {
    throw new ApiError('already_exists', clubTexts.duplicateName, 'name');
  }
  return {
    ...input,
    category:
      otherClubs.find((club) => isSameName(club.category, input.category))?.category ?? input.category,
    meetings: input.meetings.toSorted(
      (first, second) => first.weekday - second.weekday || compareTimeRanges(first, second),
    ),
  };
}

export function createClub(context: SchoolContext, input: ClubInput): Promise<{ id: string }> {
  return runAdminTransaction(context, async (transaction) => {
    const values = await prepareClubValues(transaction, input);
    const rows = await transaction.db
      .insert(clubs)
      .values({ ...values, schoolId: context.schoolId })
      .returning({ id: clubs.id });
    await recordAuditLog(transaction, clubTexts.created(input.name));
    return requireRow(rows);
  });
}

export function updateClub(
  context: MemberContext,
  clubId: string,
  { version, ...input }: ClubUpdate,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const club = await getManagedClub(transaction, clubId);
    assertVersion(club, version);
    const hasAdminOnlyChange =
      input.advisorMembershipId !== club.advisorMembershipId || input.active !== club.active;
    if (hasAdminOnlyChange && !context.roles.includes('admin')) {
      throw new ApiError('forbidden', clubTexts.adminOnlyFields);
    }

    const values = await prepareClubValues(transaction, input, clubId);
    await transaction.db
      .update(clubs)
      .set({ ...values, version: version + 1 })
      .where(eq(clubs.id, clubId));
    await recordScheduleChange(transaction, clubTexts.updated(input.name));
  });
}

export function deleteClub(context: SchoolContext, clubId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .delete(clubs)
      .where(and(eq(clubs.id, clubId), eq(clubs.schoolId, context.schoolId)))
      .returning({ name: clubs.name });
    await recordScheduleChange(transaction, clubTexts.deleted(requireRow(rows).name));
  });
}
