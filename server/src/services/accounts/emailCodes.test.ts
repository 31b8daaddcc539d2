import { TEST_NOW } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it, vi } from 'vitest';

import { countOutcomes, createIdentityFixtures, UNKNOWN_SHORT_CODE } from '../../testing/identityFixtures';
import { setUpTestServer } from '../../testing/testServer';

const NEW_PASSWORD = 'another-password';

const server = await setUpTestServer();
const { readMailedCode, signIn, signUp } = createIdentityFixtures(server);
const signedOutClient = server.createClient();

function requestReset(email, headers = {}) {
  return signedOutClient.callEndpoint(authEndpoints.requestPasswordReset, { body: { email }, headers });
}

async function receiveResetCode(email) {
  await requestReset(email);
  return readMailedCode(email);
}

async function receiveVerificationCode(user) {
  await server.createClient(user).callEndpoint(authEndpoints.requestEmailVerification);
  return readMailedCode(user.email);
}

function resetPassword(email, code) {
  return signedOutClient.callEndpoint(authEndpoints.resetPassword, {
    body: { email, code, newPassword: NEW_PASSWORD },
  });
}

describe('reset request', () => {
  async function countQueries(action) {
    const querySpy = vi.spyOn(server.context.pool, 'query');
    await action();
    const queryCount = querySpy.mock.calls.length;
    querySpy.mockRestore();
    return queryCount;
  }

  it('succeeds for an unknown address and sends nothing', async () => {
    await requestReset('unknown@users.example');
    await server.runJobs();

    expect(server.smtpSink.listMail('unknown@users.example')).toEqual([]);
  });

  it('runs as many queries for an unknown address as for a known one', async () => {
    const { email } = await server.createUser();

    const knownCount = await countQueries(() => requestReset(email));
    const unknownCount = await countQueries(() => requestReset('absent@users.example'));

    expect(unknownCount).toBe(knownCount);
  });

  it("writes the mail in the request's language", async () => {
    const { email } = await server.createUser();

    await requestReset(email, { 'accept-language': 'es-MX' });
    await server.runJobs();

    expect(server.smtpSink.listMail(email)).toMatchObject([
      { subject: 'Restablece tu contraseña de Bellpack' },
    ]);
  });

  it('accepts five requests for one address', async () => {
    expect(await countOutcomes(7, () => requestReset('limited@users.example'))).toEqual({
      success: 5,
      rate_limited: 2,
    });
  });

  it('delivers one valid code after the SMTP server recovers', async () => {
    const { email } = await server.createUser();
    server.smtpSink.setIsAvailable(false);
    await requestReset(email);
    await server.runJobs();

    server.smtpSink.setIsAvailable(true);
    await server.runDelayedJobs();

    expect(server.smtpSink.listMail(email)).toHaveLength(1);
    await expect(resetPassword(email, await readMailedCode(email))).resolves.toHaveProperty('token');
  });
});

describe('password reset', () => {
  it('sets the password with a code in any case', async () => {
    const { email } = await server.createUser();

    await resetPassword(email, (await receiveResetCode(email)).toLowerCase());

    await expect(signIn(email, NEW_PASSWORD)).resolves.toHaveProperty('token');
  });

  it('ends the earlier sessions', async () => {
    const user = await server.createUser();

    await resetPassword(user.email, await receiveResetCode(user.email));

    await expect(server.createClient(user).getAccount()).rejects.toMatchObject({ status: 401 });
  });

  it('verifies the address', async () => {
    const { email } = await signUp();

    const { account } = await resetPassword(email, await receiveResetCode(email));

    expect(account.user.isEmailVerified).toBe(true);
  });

  it('accepts a code once among concurrent requests', async () => {
    const { email } = await server.createUser();
    const code = await receiveResetCode(email);

    expect(await countOutcomes(3, () => resetPassword(email, code))).toEqual({ success: 1, invalid_code: 2 });
  });

  it('accepts a code after 29 minutes', async () => {
    const { email } = await server.createUser();
    const code = await receiveResetCode(email);

    server.clock.setNow(addMinutes(TEST_NOW, 29));

    await expect(resetPassword(email, code)).resolves.toHaveProperty('token');
  });

  it('refuses a code after 30 minutes', async () => {
    const { email } = await server.createUser();
    const code = await receiveResetCode(email);

    server.clock.setNow(addMinutes(server.clock.getNow(), 30));

    await expect(resetPassword(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it.each([
    { failureCount: 4, expectedOutcome: 'success' },
    { failureCount: 5, expectedOutcome: 'invalid_code' },
  ])(
    'gives $expectedOutcome after $failureCount concurrent failures',
    async ({ failureCount, expectedOutcome }) => {
      const { email } = await server.createUser();
      const code = await receiveResetCode(email);

      await countOutcomes(failureCount, () => resetPassword(email, UNKNOWN_SHORT_CODE));

      expect(await countOutcomes(1, () => resetPassword(email, code))).toEqual({ [expectedOutcome]: 1 });
    },
  );

  it('refuses a code that a newer one replaced', async () => {
    const { email } = await server.createUser();
    const firstCode = await receiveResetCode(email);

    await receiveResetCode(email);

    await expect(resetPassword(email, firstCode)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('refuses an unknown address like a wrong code', async () => {
    const { email } = await server.createUser();
    const code = await receiveResetCode(email);

    const wrongCodeError = await resetPassword(email, UNKNOWN_SHORT_CODE).catch((error) => error);

    await expect(resetPassword('nobody@users.example', code)).rejects.toEqual(wrongCodeError);
  });

  it('refuses a verification code', async () => {
    const user = await signUp();

    const code = await receiveVerificationCode(user);

    await expect(resetPassword(user.email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });
});

describe('e-mail verification', () => {
  it('verifies the address with the mailed code', async () => {
    const user = await signUp();
    const client = server.createClient(user);

    await client.callEndpoint(authEndpoints.verifyEmail, {
      body: { code: await receiveVerificationCode(user) },
    });

    expect((await client.getAccount()).user.isEmailVerified).toBe(true);
  });

  it("refuses another user's code", async () => {
    const code = await receiveVerificationCode(await signUp());
    const client = server.createClient(await signUp());

    await expect(client.callEndpoint(authEndpoints.verifyEmail, { body: { code } })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  it('accepts five requests from one account', async () => {
    const client = server.createClient(await signUp());

    const outcomes = await countOutcomes(6, () =>
      client.callEndpoint(authEndpoints.requestEmailVerification),
    );

    expect(outcomes).toEqual({ success: 5, rate_limited: 1 });
  });
});
