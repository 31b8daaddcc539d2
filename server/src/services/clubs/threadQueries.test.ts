import { clubMessageEndpoints } from '@bellpack/domain/api/clubMessages';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { users } from '../../db/schema/accounts';
import { createClubFixture } from '../../testing/clubFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();

async function createThreadFixture() {
  const fixture = await createClubFixture(server);
  return { ...fixture, threadId: await fixture.contactClub(fixture.school.student) };
}

describe.each(['getThread', 'sendReply'] as const)('%s access', (actionName) => {
  it.each(['student', 'teacher', 'admin'] as const)('allows the %s', async (login) => {
    const fixture = await createThreadFixture();

    await expect(fixture[actionName](fixture.school[login], fixture.threadId)).resolves.toBeDefined();
  });

  it.each(['classmate', 'parent'] as const)("refuses the student's %s", async (login) => {
    const fixture = await createThreadFixture();

    await expect(fixture[actionName](fixture.school[login], fixture.threadId)).rejects.toMatchObject({
      status: 404,
    });
  });

  it('refuses a former advisor', async () => {
    const fixture = await createThreadFixture();
    await fixture.updateClub(fixture.school.admin, { advisorMembershipId: null });

    await expect(fixture[actionName](fixture.school.teacher, fixture.threadId)).rejects.toMatchObject({
      status: 404,
    });
  });

  it("refuses another school's admin", async () => {
    const fixture = await createThreadFixture();
    const { admin } = await server.createSchool('lakeview');

    await expect(fixture[actionName](admin, fixture.threadId)).rejects.toMatchObject({ status: 404 });
  });
});

describe('getClubThread', () => {
  it('returns the messages newest first, with their authors', async () => {
    const { school, threadId, sendReply, getThread } = await createThreadFixture();
    await sendReply(school.teacher, threadId);

    const { messages } = await getThread(school.student, threadId);

    expect(messages).toMatchObject([
      { authorName: 'Ms. Okafor', body: 'Answer' },
      { authorName: 'Maya Torres', body: 'Question' },
    ]);
  });

  it("uses a student's roster name instead of their display name", async () => {
    const { school, threadId, getThread } = await createThreadFixture();
    await server.db
      .update(users)
      .set({ displayName: 'The Principal' })
      .where(eq(users.id, school.student.userId));

    expect((await getThread(school.teacher, threadId)).memberName).toBe('Maya Torres');
  });
});

describe('listInboxThreads', () => {
  it.each(['student', 'teacher'] as const)('lists the thread for the %s', async (login) => {
    const { school, threadId, listInboxThreadIds } = await createThreadFixture();

    expect(await listInboxThreadIds(school[login])).toEqual([threadId]);
  });

  it.each(['classmate', 'parent', 'admin'] as const)('omits the thread for the %s', async (login) => {
    const { school, listInboxThreadIds } = await createThreadFixture();

    expect(await listInboxThreadIds(school[login])).toEqual([]);
  });

  it('sorts by the latest message', async () => {
    const { school, threadId, unadvisedClubId, contactClub, listInboxThreadIds } =
      await createThreadFixture();
    server.clock.setNow(addMinutes(server.clock.getNow(), 1));

    const newerThreadId = await contactClub(school.student, { clubId: unadvisedClubId });

    expect(await listInboxThreadIds(school.student)).toEqual([newerThreadId, threadId]);
  });

  it('filters by clubId', async () => {
    const { school, unadvisedClubId, listInboxThreadIds } = await createThreadFixture();

    expect(await listInboxThreadIds(school.student, { clubId: unadvisedClubId })).toEqual([]);
  });

  it("keeps a thread whose latest message was deleted with its author's account", async () => {
    const { school, threadId, sendReply, listInboxThreadIds } = await createThreadFixture();
    await sendReply(school.teacher, threadId);

    await server.db.delete(users).where(eq(users.id, school.teacher.userId));

    expect(await listInboxThreadIds(school.student)).toEqual([threadId]);
  });
});

describe('listSchoolThreads', () => {
  const endpoint = clubMessageEndpoints.listSchoolThreads;

  it("gives an admin an advisor's thread with its latest message", async () => {
    const { school, admin, threadId, sendReply } = await createThreadFixture();
    await sendReply(school.teacher, threadId);

    const { items } = await admin.callEndpoint(endpoint, { query: { search: 'maya robotics' } });

    expect(items).toMatchObject([{ id: threadId, lastMessage: { body: 'Answer' } }]);
  });

  it("returns nothing for another school's clubId", async () => {
    const { advisedClubId } = await createThreadFixture();
    const otherAdmin = server.createClient((await server.createSchool('lakeview')).admin);

    const { items } = await otherAdmin.callEndpoint(endpoint, { query: { clubId: advisedClubId } });

    expect(items).toEqual([]);
  });

  it('refuses an advisor', async () => {
    const { school } = await createThreadFixture();

    await expect(server.createClient(school.teacher).callEndpoint(endpoint)).rejects.toMatchObject({
      status: 403,
    });
  });
});

it("changes another admin's ETag when an admin reads a thread that they share", async () => {
  const fixture = await createClubFixture(server);
  const otherAdmin = server.createClient(await fixture.addMember(['admin']));
  const threadId = await fixture.contactClub(fixture.school.student, { clubId: fixture.unadvisedClubId });
  const getEtag = async () => (await otherAdmin.sendRequest(syncEndpoints.getPersonalData)).headers.etag;
  const initialEtag = await getEtag();

  await fixture.admin.sendMutation({ type: 'markClubThreadRead', threadId, messageCount: 1 });

  expect(await getEtag()).not.toBe(initialEtag);
});
