import { joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import { beforeEach, describe, expect, it } from 'vitest';

import { createRosterFixture, type RosterFixture } from '../testing/rosterFixture';
import { setUpTestServer } from '../testing/testServer';

const CODE_INPUT = { role: 'parent', validThrough: '2027-01-15', maxUses: 2 };

const server = await setUpTestServer();
const otherSchool = await createRosterFixture(server);
let fixture: RosterFixture;

beforeEach(async () => {
  fixture = await createRosterFixture(server);
});

function getCode(joinCodeId: string, { admin } = fixture) {
  return admin.callEndpoint(joinCodeEndpoints.getJoinCode, { params: { joinCodeId } });
}

async function createCode(overrides = {}, owner = fixture) {
  const { id } = await owner.admin.callEndpoint(joinCodeEndpoints.createJoinCode, {
    body: { ...CODE_INPUT, ...overrides },
  });
  return getCode(id, owner);
}

function callCodeEndpoint(name: keyof typeof joinCodeEndpoints, joinCodeId: string, body?: object) {
  return fixture.admin.callEndpoint(joinCodeEndpoints[name], { params: { joinCodeId }, body });
}

function updateCode(joinCodeId: string, overrides = {}) {
  return callCodeEndpoint('updateJoinCode', joinCodeId, { ...CODE_INPUT, version: 1, ...overrides });
}

async function redeemCode(code: string) {
  return fixture.joinSchool(await server.createUser(), code, 'parent');
}

describe('listJoinCodes', () => {
  it("lists the school's active codes before the others", async () => {
    const { items } = await fixture.admin.callEndpoint(joinCodeEndpoints.listJoinCodes);

    expect(items.map(({ status }) => status)).toEqual(['active', 'active', 'active', 'expired']);
  });
});

describe('createJoinCode', () => {
  it("creates a code that works until the end of validThrough in the school's timezone", async () => {
    const { code } = await createCode();
    server.clock.setNow('2027-01-15T23:58:00-08:00');

    expect(await redeemCode(code)).toEqual({ schoolId: fixture.school.schoolId });
  });

  it("creates a code that expires at the school's next midnight", async () => {
    const { id, code } = await createCode();
    server.clock.setNow('2027-01-16T00:00:00-08:00');

    await expect(redeemCode(code)).rejects.toMatchObject({ code: 'expired_code' });
    expect((await getCode(id)).status).toBe('expired');
  });

  it.each(['2027-01-12', '2027-03-14', '2027-11-07', '2199-12-31'])(
    'returns validThrough %s unchanged',
    async (validThrough) => {
      expect(await createCode({ validThrough })).toMatchObject({ validThrough, status: 'active' });
    },
  );

  it('creates a code that is exhausted after maxUses', async () => {
    const { id, code } = await createCode({ maxUses: 1 });

    await redeemCode(code);

    expect(await getCode(id)).toMatchObject({ uses: 1, status: 'exhausted' });
  });

  it.each([
    ['role', 'admin'],
    ['validThrough', '2027-01-11'],
    ['maxUses', 0],
  ])('refuses %s %s', async (field, value) => {
    await expect(createCode({ [field]: value })).rejects.toMatchObject({ status: 422, field });
  });
});

describe('updateJoinCode', () => {
  it('reactivates an expired code with a later date', async () => {
    const { id } = await createCode();
    server.clock.setNow('2027-02-01T12:00:00Z');

    await updateCode(id, { validThrough: '2027-02-28' });

    expect((await getCode(id)).status).toBe('active');
  });

  it('keeps the role', async () => {
    const { id } = await createCode();

    await updateCode(id, { role: 'teacher' });

    expect((await getCode(id)).role).toBe('parent');
  });

  it('accepts a version that was read before a use', async () => {
    const { id, code } = await createCode();
    await redeemCode(code);

    await updateCode(id, { maxUses: 30 });

    expect(await getCode(id)).toMatchObject({ uses: 1, maxUses: 30 });
  });

  it('refuses a maxUses below uses', async () => {
    const { id, code } = await createCode();
    await redeemCode(code);
    await redeemCode(code);

    await expect(updateCode(id, { maxUses: 1 })).rejects.toMatchObject({ status: 422, field: 'maxUses' });
  });

  it('refuses a stale version', async () => {
    const { id } = await createCode();
    await updateCode(id);

    await expect(updateCode(id)).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('refuses a revoked code', async () => {
    const { id } = await createCode();
    await callCodeEndpoint('revokeJoinCode', id);

    await expect(updateCode(id, { version: 2 })).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe.each(['revokeJoinCode', 'deleteJoinCode'] as const)('%s', (name) => {
  it('makes the code unusable', async () => {
    const { id, code } = await createCode();

    await callCodeEndpoint(name, id);

    await expect(redeemCode(code)).rejects.toMatchObject({ status: 422, field: 'code' });
  });
});

it.each(['getJoinCode', 'updateJoinCode', 'revokeJoinCode', 'deleteJoinCode'] as const)(
  "%s refuses another school's code",
  async (name) => {
    const { id } = await createCode({}, otherSchool);

    await expect(callCodeEndpoint(name, id, { ...CODE_INPUT, version: 1 })).rejects.toMatchObject({
      code: 'not_found',
    });
  },
);

it('records each join code write in the audit log', async () => {
  const { id, code } = await createCode();
  await updateCode(id);
  await callCodeEndpoint('revokeJoinCode', id);
  await callCodeEndpoint('deleteJoinCode', id);

  expect(await fixture.listAuditDescriptions()).toEqual(
    ['Created', 'Edited', 'Revoked', 'Deleted'].map((verb) => `${verb} the join code ${code}`),
  );
});
