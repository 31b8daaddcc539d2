import { randomUUID } from 'node:crypto';

import { authEndpoints } from '@bellpack/domain/api/auth';
import { deviceEndpoints } from '@bellpack/domain/api/devices';
import { describe, expect, it } from 'vitest';

import { createSession } from '../services/accounts/sessions';
import { createAnnouncementFixture } from '../testing/announcementFixture';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const { school, registerDevice, createAnnouncement } = await createAnnouncementFixture(server);

async function createParentSession() {
  return { token: await createSession(server.context, school.parent.userId) };
}

/** Sends an announcement to parents and returns the number of pushes that each of `pushTokens` received. */
async function countPushesToParents(...pushTokens: string[]) {
  await createAnnouncement({ audienceRoles: ['parent'] });
  await server.runJobs();
  return pushTokens.map((pushToken) => server.pushGateway.listPushes(pushToken).length);
}

describe('device registration', () => {
  it("keeps one device for each of a user's sessions", async () => {
    const phoneToken = await registerDevice(await createParentSession());
    const tabletToken = await registerDevice(await createParentSession(), { platform: 'android' });

    expect(await countPushesToParents(phoneToken, tabletToken)).toEqual([1, 1]);
  });

  it("replaces the session's previous token", async () => {
    const session = await createParentSession();
    const previousToken = await registerDevice(session);
    const currentToken = await registerDevice(session);

    expect(await countPushesToParents(previousToken, currentToken)).toEqual([0, 1]);
  });

  it('moves a token to the user who registered it last', async () => {
    const pushToken = await registerDevice(await createParentSession());

    await registerDevice(school.student, { pushToken });

    expect(await countPushesToParents(pushToken)).toEqual([0]);
  });

  it('keeps one device when sessions register the same token concurrently', async () => {
    const pushToken = randomUUID();
    const sessions = await Promise.all(Array.from({ length: 5 }, createParentSession));

    await Promise.all(sessions.map((session) => registerDevice(session, { pushToken })));

    expect(await countPushesToParents(pushToken)).toEqual([1]);
  });

  it.each([
    ['unregistration', deviceEndpoints.unregisterDevice],
    ['sign-out', authEndpoints.signOut],
  ])('ends on %s', async (_, endpoint) => {
    const session = await createParentSession();
    const pushToken = await registerDevice(session);

    await server.createClient(session).callEndpoint(endpoint);

    expect(await countPushesToParents(pushToken)).toEqual([0]);
  });

  it('refuses a token with whitespace', async () => {
    await expect(registerDevice(school.parent, { pushToken: 'a b' })).rejects.toMatchObject({ status: 422 });
  });
});
