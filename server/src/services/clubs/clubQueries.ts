import type { ClubMember, ManagedClub } from '@bellpack/domain/api/clubs';
import type { Page, PageQuery } from '@bellpack/domain/api/paging';
import { canManageClub } from '@bellpack/domain/clubs/clubAccess';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { MemberContext, SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage, requireRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { clubMembers, clubs } from '../../db/schema/clubs';
import { memberships } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { clubTexts } from '../../messages/clubs';
import { memberName } from '../members/memberQueries';
import { memberProfiles } from './memberProfiles';

/** Excludes the advisor, whose `clubMembers` row only stores a reminder choice. */
const isListedMember = and(
  eq(clubMembers.clubId, clubs.id),
  sql`${clubMembers.membershipId} is distinct from ${clubs.advisorMembershipId}`,
);

function fetchClubPage(
  { db, schoolId }: SchoolContext,
  condition: SQL | undefined,
  offset: number,
): Promise<Page<ManagedClub>> {
  const query = db
    .select({
      ...getTableColumns(clubs),
      advisorName: sql<string | null>`${memberName}`,
      memberCount: db.$count(clubMembers, isListedMember),
    })
    .from(clubs)
    .leftJoin(memberships, eq(memberships.id, clubs.advisorMembershipId))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(clubs.schoolId, schoolId), condition))
    .orderBy(desc(clubs.active), sql`lower(${clubs.name})`, clubs.id);
  return fetchPage(query, offset);
}

export function listClubs(context: SchoolContext, { search, offset }: PageQuery): Promise<Page<ManagedClub>> {
  const searchedColumns = [clubs.name, clubs.category, clubs.contactName, users.displayName];
  return fetchClubPage(context, buildSearchCondition(search, searchedColumns), offset);
}

/** Throws `forbidden` unless the member is the club's advisor or an admin. */
export async function getManagedClub(context: MemberContext, clubId: string): Promise<ManagedClub> {
  const { items } = await fetchClubPage(context, eq(clubs.id, clubId), 0);
  const club = requireRow(items);
  if (!canManageClub(club, context.membershipId, context.roles)) {
    throw new ApiError('forbidden', clubTexts.advisorOrAdminOnly);
  }
  return club;
}

export async function listClubMembers(
  context: MemberContext,
  clubId: string,
  { search, offset }: PageQuery,
): Promise<Page<ClubMember>> {
  const club = await getManagedClub(context, clubId);
  const query = context.db
    .select({
      membershipId: memberProfiles.id,
      name: memberProfiles.name,
      roles: memberProfiles.roles,
      grade: memberProfiles.grade,
    })
    .from(clubs)
    .innerJoin(clubMembers, isListedMember)
    .innerJoin(memberProfiles, eq(memberProfiles.id, clubMembers.membershipId))
    .where(and(eq(clubs.id, club.id), buildSearchCondition(search, [memberProfiles.name])))
    .orderBy(sql`lower(${memberProfiles.name})`, memberProfiles.id);
  return fetchPage(query, offset);
}
