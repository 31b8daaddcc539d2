import { formatLongCode } from '@bellpack/domain/models/codes';
import type { RosterRole } from '@bellpack/domain/models/membership';
import type { SchoolContext, ServiceContext } from '@bellpack/server/context';
import { joinCodes, memberships } from '@bellpack/server/db/schema/memberships';
import { rosterEntries } from '@bellpack/server/db/schema/roster';
import { schools } from '@bellpack/server/db/schema/schools';
import { loadOperatorContext } from '@bellpack/server/services/schools/loadOperatorContext';
import { and, eq, isNull } from 'drizzle-orm';

import { issueRosterCode } from '../seed/issueSampleCodes';
import { LOGIN_NAMES } from '../seed/sampleSchool';
import type { SchoolDefinition } from '../seed/schoolDefinition';

async function describeJoinCodes({ db, clock, schoolId }: SchoolContext): Promise<string> {
  const rows = await db
    .select()
    .from(joinCodes)
    .where(and(eq(joinCodes.schoolId, schoolId), isNull(joinCodes.revokedAt)))
    .orderBy(joinCodes.role, joinCodes.expiresAt);
  return rows
    .map(({ code, role, expiresAt }) => `${code} (${expiresAt > clock.getNow() ? role : 'expired'})`)
    .join(', ');
}

/** Issues new codes, because the database holds only the hashes of earlier ones. */
async function describeUnclaimedEntry(context: SchoolContext, role: RosterRole): Promise<string[]> {
  const [entry] = await context.db
    .select({ id: rosterEntries.id, name: rosterEntries.name, studentNumber: rosterEntries.studentNumber })
    .from(rosterEntries)
    .leftJoin(memberships, eq(memberships.rosterEntryId, rosterEntries.id))
    .where(
      and(
        eq(rosterEntries.schoolId, context.schoolId),
        eq(rosterEntries.role, role),
        rosterEntries.active,
        isNull(memberships.id),
      ),
    )
    .orderBy(rosterEntries.name)
    .limit(1);
  if (!entry) return [];

  const claimCode = formatLongCode(await issueRosterCode(context, 'claim', entry.id));
  if (role === 'teacher') return [`Teacher claim code:  ${claimCode} (${entry.name})`];
  const parentLinkCode = formatLongCode(await issueRosterCode(context, 'parentLink', entry.id));
  return [
    `Student claim code:  ${claimCode} (${entry.name}, student number ${entry.studentNumber})`,
    `Linked-student code: ${parentLinkCode} (${entry.name})`,
  ];
}

/** Returns the logins and codes to try, or an empty string if no school has the sample's name. */
export async function describeSampleSchool(
  serviceContext: ServiceContext,
  definition: SchoolDefinition,
): Promise<string> {
  const [school] = await serviceContext.db.select().from(schools).where(eq(schools.name, definition.name));
  if (!school) return '';
  const context = await loadOperatorContext(serviceContext, school.id);
  return [
    `${school.name} (${school.timezone})`,
    `Logins:              ${LOGIN_NAMES.map((loginName) => `${loginName}@${definition.emailDomain}`).join(', ')}`,
    `Join codes:          ${await describeJoinCodes(context)}`,
    ...(await describeUnclaimedEntry(context, 'student')),
    ...(await describeUnclaimedEntry(context, 'teacher')),
  ].join('\n  ');
}
