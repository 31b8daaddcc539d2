import type { AudienceSummary } from '@bellpack/domain/api/announcements';
import type { Role } from '@bellpack/domain/models/membership';
import { and, arrayOverlaps, count, eq, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { memberships } from '../../db/schema/memberships';

/** Matches the memberships that an announcement is for. A former member has no roles. */
export function buildAudienceCondition(announcement: {
  schoolId: string;
  audienceRoles: Role[];
}): SQL | undefined {
  return and(
    eq(memberships.schoolId, announcement.schoolId),
    arrayOverlaps(memberships.roles, announcement.audienceRoles),
  );
}

export async function getAudienceSummary({
  db,
  schoolId,
  pushGateway,
}: MemberContext): Promise<AudienceSummary> {
  const roleGroups = await db
    .select({ roles: memberships.roles, memberCount: count() })
    .from(memberships)
    .where(and(eq(memberships.schoolId, schoolId), eq(memberships.status, 'active')))
    .groupBy(memberships.roles);
  return { roleGroups, pushPlatforms: [...pushGateway.configuredPlatforms] };
}
