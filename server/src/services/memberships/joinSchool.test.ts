import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { requireRow } from '../../db/queries';
import { joinCodes, memberships } from '../../db/schema/memberships';
import { countOutcomes, UNKNOWN_SHORT_CODE } from '../../testing/identityFixtures';
import { setUpTestServer } from '../../testing/testServer';
import { loadOperatorContext } from '../schools/loadOperatorContext';
import { endMembership } from './endMembership';

const server = await setUpTestServer();
let school;
let user;

beforeEach(async () => {
  school = await server.createSchool();
  user = await server.createUser();
});

function joinSchool(actor, role, code = school.joinCodes[role]) {
  return server.createClient(actor).callEndpoint(membershipEndpoints.joinSchool, { body: { code, role } });
}

async function listMemberships(actor) {
  return (await server.createClient(actor).getAccount()).memberships;
}

function updateStudentCode(values) {
  return server.db.update(joinCodes).set(values).where(eq(joinCodes.code, school.joinCodes.student));
}

async function getUseCount(role) {
  return requireRow(
    await server.db.select().from(joinCodes).where(eq(joinCodes.code, school.joinCodes[role])),
  ).uses;
}

describe('code', () => {
  it('creates a membership that needs Profile Setup', async () => {
    await joinSchool(user, 'student');

    expect(await listMemberships(user)).toMatchObject([
      { schoolId: school.schoolId, roles: ['student'], isProfileComplete: false },
    ]);
  });

  it('ignores case and spaces', async () => {
    const typedCode = [...school.joinCodes.parent.toLowerCase()].join(' ');

    expect(await joinSchool(user, 'parent', typedCode)).toEqual({ schoolId: school.schoolId });
  });

  it('is refused when expired', async () => {
    await expect(joinSchool(user, 'student', school.joinCodes.expired)).rejects.toMatchObject({
      status: 422,
      message: 'This code has expired',
    });
  });

  it('is refused when unknown', async () => {
    await expect(joinSchool(user, 'student', UNKNOWN_SHORT_CODE)).rejects.toMatchObject({
      code: 'invalid_code',
      field: 'code',
    });
  });

  it('is refused when revoked', async () => {
    await updateStudentCode({ revokedAt: server.clock.getNow() });

    await expect(joinSchool(user, 'student')).rejects.toThrow('turned this code off');
  });

  it('is refused at maxUses', async () => {
    await updateStudentCode({ uses: 3, maxUses: 3 });

    await expect(joinSchool(user, 'student')).rejects.toThrow('used up');
  });

  it('is refused for another role', async () => {
    await expect(joinSchool(user, 'teacher', school.joinCodes.student)).rejects.toMatchObject({
      code: 'invalid_code',
      field: 'role',
    });
  });

  it('never grants the admin role', async () => {
    await expect(joinSchool(user, 'admin', school.joinCodes.teacher)).rejects.toMatchObject({
      code: 'validation_failed',
    });
  });
});

describe('roles', () => {
  it('adds the parent role to a teacher and keeps their roster entry', async () => {
    await joinSchool(school.teacher, 'parent');

    expect(await listMemberships(school.teacher)).toMatchObject([
      { roles: ['teacher', 'parent'], rosterEntryId: school.teacher.rosterEntryId, isProfileComplete: true },
    ]);
  });

  it.each([
    ['student', 'parent'],
    ['teacher', 'student'],
  ])('does not let a %s add the %s role', async (currentRole, newRole) => {
    await expect(joinSchool(school[currentRole], newRole)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('restores no earlier role or claim after leaving', async () => {
    await server.createClient(school.teacher).callEndpoint(membershipEndpoints.leaveSchool);

    await joinSchool(school.teacher, 'parent');

    expect(await listMemberships(school.teacher)).toMatchObject([
      { roles: ['parent'], rosterEntryId: null, isProfileComplete: false },
    ]);
  });

  it('refuses a removed member', async () => {
    await endMembership(
      await loadOperatorContext(server.context, school.schoolId),
      school.student.membershipId,
      'removed',
    );

    await expect(joinSchool(school.student, 'student')).rejects.toMatchObject({ status: 403 });
  });
});

describe('use count', () => {
  it('does not count a refused join', async () => {
    await countOutcomes(1, () => joinSchool(school.student, 'parent'));

    expect(await getUseCount('parent')).toBe(0);
  });

  it("counts one user's repeated requests once", async () => {
    await updateStudentCode({ maxUses: 1 });

    expect(await countOutcomes(4, () => joinSchool(user, 'student'))).toEqual({ success: 4 });
  });

  it('gives the last use to one of several concurrent users', async () => {
    await updateStudentCode({ uses: 4, maxUses: 5 });
    const initialMemberCount = await server.db.$count(memberships);

    const outcomes = await countOutcomes(12, async () => joinSchool(await server.createUser(), 'student'));

    expect(outcomes).toEqual({ success: 1, expired_code: 11 });
    expect(await server.db.$count(memberships)).toBe(initialMemberCount + 1);
  });

  it('counts each of many concurrent joins from one IP address', async () => {
    await countOutcomes(100, async () => joinSchool(await server.createUser(), 'student'));

    expect(await getUseCount('student')).toBe(100);
  });
});

it("evaluates only ten of an account's concurrent wrong codes", async () => {
  const outcomes = await countOutcomes(30, () => joinSchool(user, 'student', UNKNOWN_SHORT_CODE));

  expect(outcomes).toEqual({ invalid_code: 10, rate_limited: 20 });
});
