import { clubEndpoints } from '@bellpack/domain/api/clubs';
import { PAGE_SIZE } from '@bellpack/domain/api/paging';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { describe, expect, it } from 'vitest';

import { clubs } from '../db/schema/clubs';
import { CLUB_INPUT, createClubFixture } from '../testing/clubFixture';
import type { Actor } from '../testing/testClient';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const [MEETING] = CLUB_INPUT.meetings;

async function findSyncedClub(actor: Actor, clubId: string) {
  return (await server.createClient(actor).getSchoolData()).clubs.find(({ id }) => id === clubId);
}

describe('createClub', () => {
  it("shows the club to members with its advisor's name", async () => {
    const { school, createClub } = await createClubFixture(server);

    const { id } = await createClub({ advisorMembershipId: school.teacher.membershipId });

    expect(await findSyncedClub(school.student, id)).toMatchObject({
      name: 'Film Club',
      contactName: 'Ms. Okafor',
    });
  });

  it('reuses the spelling of an existing category', async () => {
    const { createClub, getClub } = await createClubFixture(server);

    const { id } = await createClub({ category: 'stem' });

    expect((await getClub(id)).category).toBe('STEM');
  });

  it('sorts the meetings by weekday', async () => {
    const { createClub, getClub } = await createClubFixture(server);

    const { id } = await createClub({ meetings: [5, 1].map((weekday) => ({ ...MEETING, weekday })) });

    expect((await getClub(id)).meetings.map(({ weekday }) => weekday)).toEqual([1, 5]);
  });

  it("refuses another club's name in any letter case", async () => {
    const { createClub } = await createClubFixture(server);

    await expect(createClub({ name: 'chess club' })).rejects.toMatchObject({
      code: 'already_exists',
      field: 'name',
    });
  });

  it('refuses a meeting that ends before it starts', async () => {
    const { createClub } = await createClubFixture(server);

    const request = createClub({ meetings: [{ ...MEETING, end: '15:00' }] });

    await expect(request).rejects.toMatchObject({ status: 422, field: 'meetings.0.end' });
  });
});

describe('updateClub', () => {
  it("syncs the advisor's edit to members", async () => {
    const { school, advisedClubId, updateClub } = await createClubFixture(server);
    await findSyncedClub(school.student, advisedClubId);

    await updateClub(school.teacher, { meetings: [MEETING] });

    expect((await findSyncedClub(school.student, advisedClubId))?.meetings).toEqual([MEETING]);
  });

  it("records the advisor's edit in the audit log", async () => {
    const { school, admin, updateClub } = await createClubFixture(server);

    await updateClub(school.teacher, { description: 'New' });

    const { items } = await admin.callEndpoint(schoolEndpoints.listAuditLog);
    expect(items[0]).toMatchObject({
      description: 'Edited the club “Robotics Club”',
      actorName: 'Ms. Okafor',
    });
  });

  it('refuses an outdated version', async () => {
    const { school, updateClub } = await createClubFixture(server);
    await updateClub(school.teacher, { description: 'First' });

    const request = updateClub(school.admin, { description: 'Second', version: 1 });

    await expect(request).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('hides an inactive club from members', async () => {
    const { school, advisedClubId, updateClub } = await createClubFixture(server);

    await updateClub(school.admin, { active: false });

    expect(await findSyncedClub(school.student, advisedClubId)).toBeUndefined();
  });

  it("keeps an inactive club's members", async () => {
    const { school, getClub, updateClub } = await createClubFixture(server);

    await updateClub(school.admin, { active: false });

    expect((await getClub()).memberCount).toBe(1);
  });
});

describe('deleteClub', () => {
  it("removes the club from its members' personal data", async () => {
    const { school, admin, advisedClubId } = await createClubFixture(server);

    await admin.callEndpoint(clubEndpoints.deleteClub, { params: { clubId: advisedClubId } });

    const { clubMemberships } = await server.createClient(school.student).getPersonalData();
    expect(clubMemberships.map(({ clubId }) => clubId)).toEqual([school.ids['Jazz Band']]);
  });

  it("deletes the club's threads", async () => {
    const { school, admin, advisedClubId, contactClub, getThread } = await createClubFixture(server);
    const threadId = await contactClub(school.student);

    await admin.callEndpoint(clubEndpoints.deleteClub, { params: { clubId: advisedClubId } });

    await expect(getThread(school.student, threadId)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('listClubs', () => {
  it.each([
    ['ESPANOL', 'Club de Español'],
    ['okafor', 'Robotics Club'],
    ['games', 'Chess Club'],
  ])('finds a club by %s', async (search, name) => {
    const { admin } = await createClubFixture(server);

    const { items } = await admin.callEndpoint(clubEndpoints.listClubs, { query: { search } });

    expect(items).toMatchObject([{ name }]);
  });

  it('lists inactive clubs last', async () => {
    const { school, admin, unadvisedClubId, updateClub } = await createClubFixture(server);
    await updateClub(school.admin, { active: false }, unadvisedClubId);

    const { items } = await admin.callEndpoint(clubEndpoints.listClubs);

    expect(items.at(-1)?.id).toBe(unadvisedClubId);
  });

  it('returns the remaining clubs on the next page', async () => {
    const {
      school: { schoolId },
      admin,
    } = await createClubFixture(server);
    const names = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `Squad ${100 + index}`);
    await server.db.insert(clubs).values(names.map((name) => ({ ...CLUB_INPUT, schoolId, name })));

    const page = await admin.callEndpoint(clubEndpoints.listClubs, {
      query: { search: 'squad', offset: PAGE_SIZE },
    });

    expect(page).toMatchObject({ items: [{ name: names.at(-1) }], nextOffset: null });
  });
});

describe('listClubMembers', () => {
  async function listMembers(actor: Actor, clubId: string, search = '') {
    const request = { params: { clubId }, query: { search } };
    return (await server.createClient(actor).callEndpoint(clubEndpoints.listClubMembers, request)).items;
  }

  it('returns the name, roles and grade, and no e-mail address', async () => {
    const { school, advisedClubId } = await createClubFixture(server);

    expect(await listMembers(school.teacher, advisedClubId)).toEqual([
      { membershipId: school.student.membershipId, name: 'Maya Torres', roles: ['student'], grade: 10 },
    ]);
  });

  it('searches by name', async () => {
    const { school, advisedClubId: clubId } = await createClubFixture(server);
    await server
      .createClient(school.classmate)
      .sendMutation({ type: 'setClubMembership', clubId, isMember: true });

    expect(await listMembers(school.admin, clubId, 'jordan')).toMatchObject([
      { membershipId: school.classmate.membershipId },
    ]);
  });

  it('omits an advisor who turned on reminders', async () => {
    const { school, advisedClubId: clubId } = await createClubFixture(server);
    await server
      .createClient(school.teacher)
      .sendMutation({ type: 'setClubMembership', clubId, isMember: true });

    expect(await listMembers(school.teacher, clubId)).toMatchObject([{ name: 'Maya Torres' }]);
  });
});
