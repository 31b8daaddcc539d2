import type { SampleMember } from '@bellpack/dev/seed/sampleSchool';
import { memberEndpoints } from '@bellpack/domain/api/members';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { rosterEndpoints } from '@bellpack/domain/api/roster';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { users } from '../db/schema/accounts';
import { createRosterFixture, type RosterFixture } from '../testing/rosterFixture';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const otherSchool = await createRosterFixture(server);
let fixture: RosterFixture;

beforeEach(async () => {
  fixture = await createRosterFixture(server);
});

async function listNames(query = {}) {
  const { items } = await fixture.admin.callEndpoint(memberEndpoints.listMembers, { query });
  return items.map(({ name }) => name);
}

function callMemberEndpoint(
  name: keyof typeof memberEndpoints,
  { membershipId }: SampleMember,
  client = fixture.admin,
) {
  return client.callEndpoint(memberEndpoints[name], { params: { membershipId } });
}

async function listRoles(member: SampleMember) {
  const { memberships } = await server.createClient(member).getAccount();
  return memberships.flatMap(({ roles }) => roles);
}

function clearEmailVerification({ userId }: SampleMember) {
  return server.db.update(users).set({ emailVerifiedAt: null }).where(eq(users.id, userId));
}

describe('listMembers', () => {
  it.each([
    [{}, ['Dana Whitfield', 'Elena Torres', 'Jordan Lee', 'Maya Torres', 'Ms. Okafor']],
    [{ role: 'student' }, ['Jordan Lee', 'Maya Torres']],
    [{ role: 'staff' }, ['Dana Whitfield', 'Ms. Okafor']],
    [{ search: 'TORRES' }, ['Elena Torres', 'Maya Torres']],
    [{ search: 'classmate@' }, ['Jordan Lee']],
  ])('filters by %j', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('names a member without a display name by e-mail address', async () => {
    const user = await server.createUser();
    await fixture.joinSchool(user, fixture.school.joinCodes.parent, 'parent');

    expect(await listNames()).toContain(user.email);
  });

  it.each(['active', 'removed'])('omits a member who left from status %s', async (status) => {
    await fixture.parent.callEndpoint(membershipEndpoints.leaveSchool);

    expect(await listNames({ status })).not.toContain('Elena Torres');
  });
});

describe('promoteMember', () => {
  it('promotes a member with a verified address', async () => {
    await callMemberEndpoint('promoteMember', fixture.school.parent);

    expect(await listRoles(fixture.school.parent)).toEqual(['parent', 'admin']);
  });

  it('promotes an unverified teacher who claimed a roster entry', async () => {
    await clearEmailVerification(fixture.school.teacher);

    await callMemberEndpoint('promoteMember', fixture.school.teacher);

    expect(await listRoles(fixture.school.teacher)).toEqual(['teacher', 'admin']);
  });

  it('adds the role once when repeated', async () => {
    await callMemberEndpoint('promoteMember', fixture.school.admin);

    expect(await listRoles(fixture.school.admin)).toEqual(['admin']);
  });

  it('refuses an unverified teacher without a roster entry', async () => {
    const teacher = await fixture.addMember(['teacher']);
    await clearEmailVerification(teacher);

    await expect(callMemberEndpoint('promoteMember', teacher)).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  it('refuses an unverified teacher whose roster entry is inactive', async () => {
    const { teacher } = fixture.school;
    await clearEmailVerification(teacher);
    await fixture.admin.callEndpoint(rosterEndpoints.deactivateRosterEntry, {
      params: { rosterEntryId: teacher.rosterEntryId },
    });

    await expect(callMemberEndpoint('promoteMember', teacher)).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  it('refuses a student', async () => {
    await expect(callMemberEndpoint('promoteMember', fixture.school.student)).rejects.toMatchObject({
      message: 'A student can’t be an admin.',
    });
  });
});

describe('demoteMember', () => {
  it("keeps the member's other roles", async () => {
    const member = await fixture.addMember(['teacher', 'admin']);

    await callMemberEndpoint('demoteMember', member);

    expect(await listRoles(member)).toEqual(['teacher']);
  });

  it('ends a membership that has no other role', async () => {
    const member = await fixture.addMember(['admin']);

    await callMemberEndpoint('demoteMember', member);

    expect(await listRoles(member)).toEqual([]);
  });

  it('releases the staff roster entry of a member who remains only a parent', async () => {
    const member = await fixture.addMember(
      ['parent', 'admin'],
      fixture.school.unclaimedTeacher.rosterEntryId,
    );

    await callMemberEndpoint('demoteMember', member);

    expect((await server.createClient(member).getAccount()).memberships).toMatchObject([
      { rosterEntryId: null },
    ]);
  });

  it('lets a former admin rejoin by code', async () => {
    const member = await fixture.addMember(['admin']);
    await callMemberEndpoint('demoteMember', member);

    await fixture.joinSchool(member, fixture.school.joinCodes.parent, 'parent');

    expect(await listRoles(member)).toEqual(['parent']);
  });

  it('refuses the last admin', async () => {
    await expect(callMemberEndpoint('demoteMember', fixture.school.admin)).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });
});

describe('removeMember', () => {
  it("ends the member's access", async () => {
    await callMemberEndpoint('removeMember', fixture.school.parent);

    await expect(fixture.parent.getSchoolData()).rejects.toMatchObject({ status: 403 });
  });

  it('lists the member as removed', async () => {
    await callMemberEndpoint('removeMember', fixture.school.parent);

    expect(await listNames({ status: 'removed' })).toEqual(['Elena Torres']);
  });

  it('blocks rejoining by code', async () => {
    const { parent, joinCodes } = fixture.school;

    await callMemberEndpoint('removeMember', parent);

    await expect(fixture.joinSchool(parent, joinCodes.parent, 'parent')).rejects.toMatchObject({
      status: 403,
    });
  });

  it("refuses the caller's own membership", async () => {
    await fixture.addMember(['admin']);

    await expect(callMemberEndpoint('removeMember', fixture.school.admin)).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });
});

describe('allowRejoin', () => {
  it('lets a removed member rejoin by code', async () => {
    const { parent, joinCodes } = fixture.school;
    await callMemberEndpoint('removeMember', parent);

    await callMemberEndpoint('allowRejoin', parent);
    await fixture.joinSchool(parent, joinCodes.parent, 'parent');

    expect(await listRoles(parent)).toEqual(['parent']);
  });
});

it.each(['demoteMember', 'removeMember'] as const)(
  'keeps one admin when two call %s on each other concurrently',
  async (name) => {
    const firstAdmin = fixture.school.admin;
    const secondAdmin = await fixture.addMember(['admin']);

    await Promise.allSettled([
      callMemberEndpoint(name, secondAdmin),
      callMemberEndpoint(name, firstAdmin, server.createClient(secondAdmin)),
    ]);

    expect([...(await listRoles(firstAdmin)), ...(await listRoles(secondAdmin))]).toEqual(['admin']);
  },
);

it.each(['getMember', 'promoteMember', 'demoteMember', 'removeMember', 'allowRejoin'] as const)(
  "%s refuses another school's member",
  async (name) => {
    await expect(callMemberEndpoint(name, otherSchool.school.teacher)).rejects.toMatchObject({
      code: 'not_found',
    });
  },
);

it('records each member write in the audit log', async () => {
  for (const name of ['promoteMember', 'demoteMember', 'removeMember', 'allowRejoin'] as const) {
    await callMemberEndpoint(name, fixture.school.teacher);
  }

  expect(await fixture.listAuditDescriptions()).toEqual([
    'Made Ms. Okafor an admin',
    'Removed admin access from Ms. Okafor',
    'Removed Ms. Okafor from the school',
    'Allowed Ms. Okafor to rejoin the school',
  ]);
});
