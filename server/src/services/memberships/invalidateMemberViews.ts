import { eq } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { clubs } from '../../db/schema/clubs';
import { memberships, parentLinks } from '../../db/schema/memberships';
import { incrementMembershipRevisions, incrementSchoolRevision } from '../schools/revisions';

/** Invalidates the sync responses that name these members: as a club's advisor, or as a student's linked parent. */
export async function invalidateMemberViews(context: ServiceContext, membershipIds: string[]): Promise<void> {
  const { db } = context;
  const advisedSchools = await db
    .selectDistinct({ schoolId: clubs.schoolId })
    .from(clubs)
    .where(isAnyOf(clubs.advisorMembershipId, membershipIds))
    .orderBy(clubs.schoolId);
  for (const { schoolId } of advisedSchools) await incrementSchoolRevision(context, schoolId);

  const linkedStudents = await db
    .select({ id: memberships.id })
    .from(parentLinks)
    .innerJoin(memberships, eq(memberships.rosterEntryId, parentLinks.rosterEntryId))
    .where(isAnyOf(parentLinks.parentMembershipId, membershipIds));
  await incrementMembershipRevisions(
    context,
    linkedStudents.map(({ id }) => id),
  );
}
