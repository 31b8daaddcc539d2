import { and, arrayContains, eq, type SQL } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { memberships } from '../../db/schema/memberships';

export async function listMembershipIds(
  { db }: ServiceContext,
  ...conditions: [SQL, ...SQL[]]
): Promise<string[]> {
  const rows = await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(...conditions));
  return rows.map(({ id }) => id);
}

export function listAdminMembershipIds(context: ServiceContext, schoolId: string): Promise<string[]> {
  return listMembershipIds(
    context,
    eq(memberships.schoolId, schoolId),
    arrayContains(memberships.roles, ['admin']),
  );
}
