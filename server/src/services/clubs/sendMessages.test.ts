import { randomUUID } from 'node:crypto';

import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { describe, expect, it } from 'vitest';

import { createClubFixture } from '../../testing/clubFixture';
import type { Actor } from '../../testing/testClient';
import { setUpTestServer } from '../../testing/testServer';
import { RATE_LIMIT_RULES } from '../rateLimits/rateLimitRules';

const server = await setUpTestServer();
const MAX_MESSAGE_COUNT = RATE_LIMIT_RULES.clubMessagesByAccount.maxCount;

async function getPersonalDataEtag(actor: Actor) {
  return (await server.createClient(actor).sendRequest(syncEndpoints.getPersonalData)).headers.etag;
}

describe('contactClub', () => {
  it.each([
    ['teacher', 1],
    ['student', 0],
    ['admin', 0],
  ] as const)(
    'leaves the %s with %i unread threads if the club has an advisor',
    async (login, expectedCount) => {
      const { school, contactClub, listUnreadThreadIds } = await createClubFixture(server);

      await contactClub(school.student);

      expect(await listUnreadThreadIds(school[login])).toHaveLength(expectedCount);
    },
  );

  it('delivers to the admins if the club has no advisor', async () => {
    const { school, unadvisedClubId, contactClub, listUnreadThreadIds } = await createClubFixture(server);

    const threadId = await contactClub(school.parent, { clubId: unadvisedClubId });

    expect(await listUnreadThreadIds(school.admin)).toEqual([threadId]);
  });

  it.each([
    ['teacher', 'Robotics Club'],
    ['admin', 'Chess Club'],
  ] as const)("changes the %s's personal data ETag for a message to %s", async (login, clubName) => {
    const { school, contactClub } = await createClubFixture(server);
    const previousEtag = await getPersonalDataEtag(school[login]);

    await contactClub(school.student, { clubId: school.ids[clubName] });

    expect(await getPersonalDataEtag(school[login])).not.toBe(previousEtag);
  });

  it("pushes to the advisor's device", async () => {
    const { school, contactClub } = await createClubFixture(server);
    await server.runDelayedJobs();
    const pushToken = await server.createClient(school.teacher).registerDevice();

    await contactClub(school.student);
    await server.runJobs();

    expect(server.pushGateway.listPushes(pushToken)).toHaveLength(1);
  });

  it('stores a repeated mutationId once', async () => {
    const { school, contactClub, getThread } = await createClubFixture(server);
    const mutationId = randomUUID();
    await contactClub(school.student, { mutationId });

    const threadId = await contactClub(school.student, { mutationId });

    expect((await getThread(school.student, threadId)).messages).toHaveLength(1);
  });

  it('puts concurrent first messages in one thread', async () => {
    const { school, contactClub, getThread } = await createClubFixture(server);

    const [threadId] = await Promise.all(Array.from({ length: 12 }, () => contactClub(school.student)));

    expect((await getThread(school.student, threadId!)).messages).toHaveLength(12);
  });

  it("refuses the club's own advisor", async () => {
    const { school, contactClub } = await createClubFixture(server);

    await expect(contactClub(school.teacher)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('does not find an inactive club', async () => {
    const { school, contactClub, updateClub } = await createClubFixture(server);
    await updateClub(school.admin, { active: false });

    await expect(contactClub(school.student)).rejects.toMatchObject({ code: 'not_found' });
  });

  it("does not find another school's club", async () => {
    const { contactClub } = await createClubFixture(server);
    const { student } = await server.createSchool('lakeview');

    await expect(contactClub(student)).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each([
    ['blank', '  '],
    ['too long', 'a'.repeat(1001)],
    ['not storable', 'a\0'],
  ])('refuses a body that is %s', async (_, body) => {
    const { school, contactClub } = await createClubFixture(server);

    await expect(contactClub(school.student, { body })).rejects.toMatchObject({ status: 422, field: 'body' });
  });
});

describe('replyToClubThread', () => {
  it.each([
    ['teacher', 'student', 1],
    ['teacher', 'teacher', 0],
    ['admin', 'student', 1],
    ['admin', 'teacher', 1],
  ] as const)('by the %s leaves the %s with %i unread threads', async (author, reader, expectedCount) => {
    const { school, contactClub, sendReply, listUnreadThreadIds } = await createClubFixture(server);

    await sendReply(school[author], await contactClub(school.student));

    expect(await listUnreadThreadIds(school[reader])).toHaveLength(expectedCount);
  });

  it("changes the member's personal data ETag", async () => {
    const { school, contactClub, sendReply } = await createClubFixture(server);
    const threadId = await contactClub(school.student);
    const previousEtag = await getPersonalDataEtag(school.student);

    await sendReply(school.teacher, threadId);

    expect(await getPersonalDataEtag(school.student)).not.toBe(previousEtag);
  });

  it('stores every message while all participants write and mark the thread read at once', async () => {
    const { school, contactClub, sendReply, getThread } = await createClubFixture(server);
    const threadId = await contactClub(school.student);
    const authors = Array.from({ length: 4 }, () => [school.student, school.teacher, school.admin]).flat();

    await Promise.all(
      authors.flatMap((author) => [
        sendReply(author, threadId),
        server.createClient(author).sendMutation({ type: 'markClubThreadRead', threadId, messageCount: 1 }),
      ]),
    );

    expect((await getThread(school.student, threadId)).messages).toHaveLength(authors.length + 1);
  });

  it('refuses a reply to a member who left the school', async () => {
    const { school, contactClub, sendReply } = await createClubFixture(server);
    const threadId = await contactClub(school.student);
    await server.createClient(school.student).callEndpoint(membershipEndpoints.leaveSchool);

    await expect(sendReply(school.teacher, threadId)).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('the message rate limit', () => {
  it("counts a member's first messages and replies together", async () => {
    const { school, contactClub, sendReply } = await createClubFixture(server);
    const threadId = await contactClub(school.student);
    for (let count = 1; count < MAX_MESSAGE_COUNT; count++) await sendReply(school.student, threadId);

    await expect(contactClub(school.student)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('is higher for staff replies', async () => {
    const { school, contactClub, sendReply } = await createClubFixture(server);
    const threadId = await contactClub(school.student);
    for (let count = 0; count < MAX_MESSAGE_COUNT; count++) await sendReply(school.teacher, threadId);

    await expect(sendReply(school.teacher, threadId)).resolves.toEqual({ success: true });
  });
});
