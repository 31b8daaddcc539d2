import { clubEndpoints } from '@bellpack/domain/api/clubs';
import { memberEndpoints } from '@bellpack/domain/api/members';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { describe, expect, it } from 'vitest';

import { CLUB_INPUT, createClubFixture } from '../../testing/clubFixture';
import type { Actor } from '../../testing/testClient';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();

async function getStatus(actor: Actor, endpointName: keyof typeof clubEndpoints, clubId: string) {
  const endpoint = clubEndpoints[endpointName];
  const body = 'body' in endpoint ? { ...CLUB_INPUT, version: 1 } : undefined;
  return (await server.createClient(actor).sendRequest(endpoint, { params: { clubId }, body })).statusCode;
}

describe.each(['getClub', 'updateClub', 'listClubMembers'] as const)('%s', (endpointName) => {
  it.each(['student', 'parent'] as const)('refuses a %s', async (login) => {
    const { school, advisedClubId } = await createClubFixture(server);

    expect(await getStatus(school[login], endpointName, advisedClubId)).toBe(403);
  });

  it("refuses another club's advisor", async () => {
    const { school, unadvisedClubId } = await createClubFixture(server);

    expect(await getStatus(school.teacher, endpointName, unadvisedClubId)).toBe(403);
  });
});

it.each(['listClubs', 'createClub', 'deleteClub'] as const)('%s refuses an advisor', async (endpointName) => {
  const { school, advisedClubId } = await createClubFixture(server);

  expect(await getStatus(school.teacher, endpointName, advisedClubId)).toBe(403);
});

it.each(['getClub', 'updateClub', 'deleteClub', 'listClubMembers'] as const)(
  "%s does not find another school's club",
  async (endpointName) => {
    const { advisedClubId } = await createClubFixture(server);
    const otherSchool = await server.createSchool('lakeview');

    expect(await getStatus(otherSchool.admin, endpointName, advisedClubId)).toBe(404);
  },
);

describe('an advisor', () => {
  it.each([{ advisorMembershipId: null }, { active: false }])('cannot set %o', async (overrides) => {
    const { school, updateClub } = await createClubFixture(server);

    await expect(updateClub(school.teacher, overrides)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('loses access when an admin assigns another', async () => {
    const { school, advisedClubId, updateClub } = await createClubFixture(server);

    await updateClub(school.admin, { advisorMembershipId: school.admin.membershipId });

    expect(await getStatus(school.teacher, 'getClub', advisedClubId)).toBe(403);
  });

  it.each(['student', 'parent'] as const)('cannot be a %s', async (login) => {
    const { school, createClub } = await createClubFixture(server);

    const request = createClub({ advisorMembershipId: school[login].membershipId });

    await expect(request).rejects.toMatchObject({ status: 422, field: 'advisorMembershipId' });
  });

  it('cannot be a former teacher', async () => {
    const { school, createClub } = await createClubFixture(server);
    await server.createClient(school.teacher).callEndpoint(membershipEndpoints.leaveSchool);

    const request = createClub({ advisorMembershipId: school.teacher.membershipId });

    await expect(request).rejects.toMatchObject({ code: 'not_found', field: 'advisorMembershipId' });
  });

  it("of a new club cannot be another school's teacher", async () => {
    const { createClub } = await createClubFixture(server);
    const { teacher } = await server.createSchool('lakeview');

    const request = createClub({ advisorMembershipId: teacher.membershipId });

    await expect(request).rejects.toMatchObject({ code: 'not_found', field: 'advisorMembershipId' });
  });

  it("cannot be replaced by another school's teacher", async () => {
    const { school, updateClub } = await createClubFixture(server);
    const { teacher } = await server.createSchool('lakeview');

    const request = updateClub(school.admin, { advisorMembershipId: teacher.membershipId });

    await expect(request).rejects.toMatchObject({ code: 'not_found', field: 'advisorMembershipId' });
  });

  it('is unassigned when a demotion leaves only the parent role', async () => {
    const { school, admin, addMember, getClub, updateClub } = await createClubFixture(server);
    const { membershipId } = await addMember(['parent', 'admin']);
    await updateClub(school.admin, { advisorMembershipId: membershipId });

    await admin.callEndpoint(memberEndpoints.demoteMember, { params: { membershipId } });

    expect((await getClub()).advisorMembershipId).toBeNull();
  });
});
