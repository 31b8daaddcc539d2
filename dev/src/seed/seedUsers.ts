import { randomUUID } from 'node:crypto';

import type { Role } from '@bellpack/domain/models/membership';
import type { ServiceContext } from '@bellpack/server/context';
import { requireRow } from '@bellpack/server/db/queries';
import { users } from '@bellpack/server/db/schema/accounts';
import { memberships, parentLinks } from '@bellpack/server/db/schema/memberships';
import { hashPassword } from '@bellpack/server/services/accounts/passwords';
import { createSession } from '@bellpack/server/services/accounts/sessions';
import { subDays } from 'date-fns/subDays';

import { type LoginName, SAMPLE_PASSWORD, type SampleMember, type SampleUser } from './sampleSchool';
import type { SeedContext } from './seedContext';

const MEMBERSHIP_AGE_DAYS = 90;

const samplePasswordHash = await hashPassword(SAMPLE_PASSWORD);

/** Creates a signed-in user with a verified address, SAMPLE_PASSWORD and no membership. */
export async function seedUser(
  context: ServiceContext,
  displayName = '',
  email = `${randomUUID()}@users.example`,
): Promise<SampleUser> {
  const { id } = requireRow(
    await context.db
      .insert(users)
      .values({
        email,
        displayName,
        passwordHash: samplePasswordHash,
        emailVerifiedAt: context.clock.getNow(),
      })
      .returning(),
  );
  return { userId: id, email, token: await createSession(context, id) };
}

export interface MembershipValues {
  schoolId: string;
  roles: Role[];
  rosterEntryId?: string;
}

export async function seedMembership(
  { db, clock }: ServiceContext,
  user: SampleUser,
  membership: MembershipValues,
): Promise<SampleMember> {
  const { id, schoolId, rosterEntryId } = requireRow(
    await db
      .insert(memberships)
      .values({
        ...membership,
        userId: user.userId,
        isProfileComplete: true,
        joinedAt: subDays(clock.getNow(), MEMBERSHIP_AGE_DAYS),
      })
      .returning(),
  );
  return { ...user, schoolId, membershipId: id, rosterEntryId };
}

/** Creates a signed-in user whose only membership is `membership`. */
export async function seedMember(
  context: ServiceContext,
  membership: MembershipValues,
): Promise<SampleMember> {
  return seedMembership(context, await seedUser(context, 'Sam Reyes'), membership);
}

export async function seedLogins(context: SeedContext): Promise<Record<LoginName, SampleMember>> {
  const { db, schoolId, definition, getId } = context;

  async function seedLogin(loginName: LoginName, role: Role): Promise<SampleMember> {
    const displayName = definition.loginDisplayNames[loginName];
    const user = await seedUser(context, displayName, `${loginName}@${definition.emailDomain}`);
    const rosterEntryId = role === 'student' || role === 'teacher' ? getId(displayName) : undefined;
    return seedMembership(context, user, { schoolId, roles: [role], rosterEntryId });
  }

  const logins = {
    student: await seedLogin('student', 'student'),
    classmate: await seedLogin('classmate', 'student'),
    parent: await seedLogin('parent', 'parent'),
    teacher: await seedLogin('teacher', 'teacher'),
    admin: await seedLogin('admin', 'admin'),
  };
  const parentMembershipId = logins.parent.membershipId;
  await db
    .insert(parentLinks)
    .values(definition.linkedStudents.map((name) => ({ parentMembershipId, rosterEntryId: getId(name) })));
  return logins;
}
