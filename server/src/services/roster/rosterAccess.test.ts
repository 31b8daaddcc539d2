import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { type RosterCodeKind, rosterEndpoints } from '@bellpack/domain/api/roster';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { joinCodes } from '../../db/schema/memberships';
import { createRosterFixture, type RosterFixture, updateRosterRow } from '../../testing/rosterFixture';
import { setUpTestServer } from '../../testing/testServer';

const AVA_NUMBER = '0048590';
const MAYA_NUMBER = '0048213';

const server = await setUpTestServer();
const otherSchool = await createRosterFixture(server);
let fixture: RosterFixture;

beforeEach(async () => {
  fixture = await createRosterFixture(server);
});

function issueCode(name: string, kind: RosterCodeKind) {
  return fixture.admin.callEndpoint(rosterEndpoints.issueRosterCode, {
    params: { rosterEntryId: fixture.getId(name) },
    body: { kind },
  });
}

function deactivateEntry(name: string) {
  return fixture.admin.callEndpoint(rosterEndpoints.deactivateRosterEntry, {
    params: { rosterEntryId: fixture.getId(name) },
  });
}

function resetClaim(rosterEntryId: string, { membershipId } = fixture.school.student) {
  return fixture.admin.callEndpoint(rosterEndpoints.resetClaim, { params: { rosterEntryId, membershipId } });
}

function unlinkParent(rosterEntryId: string, { membershipId } = fixture.school.parent) {
  return fixture.admin.callEndpoint(rosterEndpoints.unlinkParent, {
    params: { rosterEntryId, membershipId },
  });
}

async function redeemClaimCode(studentNumber: string, claimCode: string) {
  const newStudent = server.createClient(await fixture.addMember(['student']));
  await newStudent.callEndpoint(membershipEndpoints.claimRosterEntry, { body: { studentNumber, claimCode } });
  return newStudent.getPersonalData();
}

function redeemLinkCode(linkCode: string) {
  return fixture.parent.callEndpoint(membershipEndpoints.linkStudent, { body: { linkCode } });
}

describe('issueRosterCode', () => {
  it('issues a claim code that a student can redeem', async () => {
    const { code } = await issueCode('Ava Nguyen', 'claim');

    expect((await redeemClaimCode(AVA_NUMBER, code)).idCard?.holderName).toBe('Ava Nguyen');
  });

  it('leaves an earlier claim code valid', async () => {
    await issueCode('Ava Nguyen', 'claim');

    const personalData = await redeemClaimCode(AVA_NUMBER, fixture.school.unclaimedStudent.claimCode);

    expect(personalData.idCard?.holderName).toBe('Ava Nguyen');
  });

  it('issues a link code that works at the end of its validThrough date', async () => {
    const { code, validThrough } = await issueCode('Ava Nguyen', 'parentLink');
    server.clock.setNow(`${validThrough}T23:58:00-07:00`);

    expect(await redeemLinkCode(code)).toEqual({ studentName: 'Ava Nguyen' });
  });

  it.each([
    ['Ava Nguyen', 'claim', 'student'],
    ['Mr. Patel', 'claim', 'teacher'],
    ['Ava Nguyen', 'parentLink', 'parent'],
  ] as const)('pairs %s’s %s code with the active %s join code', async (name, kind, role) => {
    expect((await issueCode(name, kind)).joinCode).toBe(fixture.school.joinCodes[role]);
  });

  it('returns a null joinCode if the role has only an expired one', async () => {
    await server.db.delete(joinCodes).where(eq(joinCodes.code, fixture.school.joinCodes.student));

    expect((await issueCode('Ava Nguyen', 'claim')).joinCode).toBeNull();
  });

  it('refuses a claim code for a claimed entry', async () => {
    await expect(issueCode('Maya Torres', 'claim')).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('refuses a claim code for a student without a number', async () => {
    await updateRosterRow(server, fixture.getId('Ava Nguyen'), { studentNumber: null });

    await expect(issueCode('Ava Nguyen', 'claim')).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('refuses a link code for a teacher', async () => {
    await expect(issueCode('Mr. Patel', 'parentLink')).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('a deactivated entry', () => {
  beforeEach(() => deactivateEntry('Ava Nguyen'));

  it('gets no new code', async () => {
    await expect(issueCode('Ava Nguyen', 'claim')).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('loses its claim codes', async () => {
    await expect(
      redeemClaimCode(AVA_NUMBER, fixture.school.unclaimedStudent.claimCode),
    ).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('loses its link codes', async () => {
    await expect(redeemLinkCode(fixture.school.unclaimedStudent.parentLinkCode)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });
});

describe('resetClaim', () => {
  it("removes the roster data from the member's personal data", async () => {
    await resetClaim(fixture.getId('Maya Torres'));

    expect(await fixture.student.getPersonalData()).toMatchObject({
      courses: [],
      idCard: null,
      linkedParents: [],
    });
  });

  it('lets another account claim the entry', async () => {
    await resetClaim(fixture.getId('Maya Torres'));

    const { code } = await issueCode('Maya Torres', 'claim');

    expect((await redeemClaimCode(MAYA_NUMBER, code)).idCard?.holderName).toBe('Maya Torres');
  });

  it('refuses a member who does not hold the claim', async () => {
    await expect(resetClaim(fixture.getId('Maya Torres'), fixture.school.classmate)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it("refuses another school's claim", async () => {
    await expect(
      resetClaim(otherSchool.getId('Maya Torres'), otherSchool.school.student),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('unlinkParent', () => {
  it("removes only that student from the parent's personal data", async () => {
    await unlinkParent(fixture.getId('Maya Torres'));

    expect((await fixture.parent.getPersonalData()).linkedStudents).toMatchObject([{ name: 'Diego Torres' }]);
  });

  it("refuses another school's link", async () => {
    await expect(
      unlinkParent(otherSchool.getId('Maya Torres'), otherSchool.school.parent),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

it('records each change of access in the audit log, without the codes', async () => {
  await issueCode('Ava Nguyen', 'claim');
  await issueCode('Ava Nguyen', 'parentLink');
  await resetClaim(fixture.getId('Maya Torres'));
  await unlinkParent(fixture.getId('Maya Torres'));

  expect(await fixture.listAuditDescriptions()).toEqual([
    'Issued a claim code for Ava Nguyen',
    'Issued a linked-student code for Ava Nguyen',
    'Reset the claim on the school record of Maya Torres',
    'Unlinked Elena Torres from Maya Torres',
  ]);
});
