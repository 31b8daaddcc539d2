import { ADVISOR_ROLES } from '@bellpack/domain/clubs/clubAccess';
import { hasAnyRole } from '@bellpack/domain/models/membership';
import { and, arrayContains, eq, sql, type SQL } from 'drizzle-orm';

import type { SchoolContext, ServiceContext } from '../../context';
import { clubs } from '../../db/schema/clubs';
import { memberships } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { clubTexts } from '../../messages/clubs';

/** Matches the memberships that receive a club's messages. The caller also filters by school. */
export function buildStaffMembershipCondition(advisorMembershipId: string | null): SQL {
  return advisorMembershipId
    ? eq(memberships.id, advisorMembershipId)
    : arrayContains(memberships.roles, ['admin']);
}

/** Throws unless `membershipId` is an active teacher or admin of the school. */
export async function assertEligibleAdvisor(
  { db, schoolId }: SchoolContext,
  membershipId: string,
): Promise<void> {
  const [advisor] = await db
    .select({ roles: memberships.roles })
    .from(memberships)
    .where(
      and(
        eq(memberships.id, membershipId),
        eq(memberships.schoolId, schoolId),
        eq(memberships.status, 'active'),
      ),
    );
  if (!advisor) throw new ApiError('not_found', clubTexts.advisorNotMember, 'advisorMembershipId');
  if (!hasAnyRole(advisor.roles, ADVISOR_ROLES)) {
    throw new ApiError('validation_failed', clubTexts.advisorNotStaff, 'advisorMembershipId');
  }
}

/** Leaves the clubs that `membershipId` advises without an advisor. The caller increments the school's revision. */
export async function unassignAdvisor({ db }: ServiceContext, membershipId: string): Promise<void> {
  await db
    .update(clubs)
    .set({ advisorMembershipId: null, version: sql`${clubs.version} + 1` })
    .where(eq(clubs.advisorMembershipId, membershipId));
}
