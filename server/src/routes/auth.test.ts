import { SAMPLE_PASSWORD, TEST_NOW } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { requireRow } from '../db/queries';
import { rateLimits, sessions, users } from '../db/schema/accounts';
import { assertPasswordUnchanged } from '../services/accounts/credentials';
import { replaceCredentials } from '../services/accounts/passwordReset';
import { countOutcomes, createIdentityFixtures } from '../testing/identityFixtures';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const { signIn, signUp } = createIdentityFixtures(server);

describe('sign-up', () => {
  it('returns the account that a sync returns', async () => {
    const user = await signUp();

    expect(await server.createClient(user).getAccount()).toEqual(user.account);
  });

  it('refuses a taken address in another case', async () => {
    const { email } = await signUp();

    await expect(signUp(email.toUpperCase())).rejects.toMatchObject({
      code: 'already_exists',
      field: 'email',
    });
  });

  it('creates one account from concurrent requests', async () => {
    expect(await countOutcomes(3, () => signUp('concurrent@users.example'))).toEqual({
      success: 1,
      already_exists: 2,
    });
  });

  it('refuses a password of seven characters', async () => {
    await expect(signUp(undefined, '1234567')).rejects.toMatchObject({ status: 422, field: 'password' });
  });

  it('hashes the password with argon2id', async () => {
    const { userId } = await signUp();

    const user = requireRow(await server.db.select().from(users).where(eq(users.id, userId)));

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('does not store the session token', async () => {
    const { token } = await signUp();

    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });
});

describe('sign-in', () => {
  it("returns the user's memberships", async () => {
    const school = await server.createSchool();

    const { account } = await signIn(` ${school.student.email.toUpperCase()} `);

    expect(account.memberships).toMatchObject([{ schoolName: 'Riverside High', roles: ['student'] }]);
  });

  it('refuses an unknown address and a wrong password alike', async () => {
    const { email } = await server.createUser();
    const expectedError = {
      status: 422,
      code: 'invalid_credentials',
      message: 'The e-mail or password is incorrect.',
    };

    await expect(signIn(email, 'wrong')).rejects.toMatchObject(expectedError);
    await expect(signIn('unknown@users.example')).rejects.toMatchObject(expectedError);
  });

  it('accepts another Unicode normalization of the password', async () => {
    const { email } = await signUp(undefined, 'contraseña'.normalize('NFC'));

    await expect(signIn(email, 'contraseña'.normalize('NFD'))).resolves.toHaveProperty('token');
  });

  it('refuses a password that was reset after it was verified', async () => {
    const { userId } = await server.createUser();
    const verifiedUser = requireRow(await server.db.select().from(users).where(eq(users.id, userId)));

    await replaceCredentials(server.context, userId, null);

    await expect(assertPasswordUnchanged(server.context, verifiedUser)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it('logs no address, password or token', async () => {
    const { email } = await signUp();

    const { token } = await signIn(email);

    for (const secret of [email, SAMPLE_PASSWORD, token])
      expect(server.logLines.join()).not.toContain(secret);
  });
});

describe('sign-in rate limit', () => {
  async function createLimitedUser() {
    const user = await server.createUser();
    await countOutcomes(10, () => signIn(user.email, 'wrong'));
    return user;
  }

  it('evaluates only ten of many concurrent attempts', async () => {
    const { email } = await server.createUser();

    expect(await countOutcomes(25, () => signIn(email, 'wrong'))).toEqual({
      invalid_credentials: 10,
      rate_limited: 15,
    });
  });

  it('refuses the correct password after ten failures', async () => {
    const { email } = await createLimitedUser();

    await expect(signIn(email)).rejects.toMatchObject({ status: 429 });
  });

  it('accepts the same account from another IP address', async () => {
    const { email } = await createLimitedUser();

    await expect(signIn(email, SAMPLE_PASSWORD, '192.0.2.7')).resolves.toHaveProperty('token');
  });

  it('accepts another account from the same IP address', async () => {
    await createLimitedUser();
    const { email } = await server.createUser();

    await expect(signIn(email)).resolves.toHaveProperty('token');
  });

  it('accepts the account after the window ends', async () => {
    const { email } = await createLimitedUser();

    await server.db.update(rateLimits).set({ expire: 1 });

    await expect(signIn(email)).resolves.toHaveProperty('token');
  });

  it('does not count a success', async () => {
    const { email } = await server.createUser();

    await countOutcomes(10, () => signIn(email));

    await expect(signIn(email)).resolves.toHaveProperty('token');
  });
});

describe('session', () => {
  it('ends at sign-out', async () => {
    const client = server.createClient(await signUp());

    await client.callEndpoint(authEndpoints.signOut);

    await expect(client.getAccount()).rejects.toMatchObject({ status: 401 });
  });

  it('expires after 180 unused days', async () => {
    const client = server.createClient(await signUp());

    server.clock.setNow(addDays(TEST_NOW, 181));

    await expect(client.getAccount()).rejects.toMatchObject({ status: 401 });
  });

  it('is extended when it is used', async () => {
    const client = server.createClient(await signUp());
    server.clock.setNow(addDays(TEST_NOW, 140));
    await client.getAccount();

    server.clock.setNow(addDays(TEST_NOW, 290));

    await expect(client.getAccount()).resolves.toHaveProperty('user');
  });
});

describe('password change', () => {
  const NEW_PASSWORD = 'another-password';

  function changePassword(user, currentPassword = SAMPLE_PASSWORD) {
    return server
      .createClient(user)
      .callEndpoint(authEndpoints.changePassword, { body: { currentPassword, newPassword: NEW_PASSWORD } });
  }

  it('replaces the password', async () => {
    const user = await server.createUser();

    await changePassword(user);

    await expect(signIn(user.email)).rejects.toMatchObject({ code: 'invalid_credentials' });
    await expect(signIn(user.email, NEW_PASSWORD)).resolves.toHaveProperty('token');
  });

  it('ends only the other sessions', async () => {
    const user = await server.createUser();
    const otherSession = await signIn(user.email);

    await changePassword(user);

    await expect(server.createClient(otherSession).getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(server.createClient(user).getAccount()).resolves.toHaveProperty('user');
  });

  it('limits wrong current passwords', async () => {
    const user = await server.createUser();

    expect(await countOutcomes(12, () => changePassword(user, 'wrong'))).toEqual({
      invalid_credentials: 10,
      rate_limited: 2,
    });
  });
});
