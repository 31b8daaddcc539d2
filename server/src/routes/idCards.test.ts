import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import { rosterEndpoints } from '@bellpack/domain/api/roster';
import { beforeEach, describe, expect, it } from 'vitest';

import { rosterEntries } from '../db/schema/roster';
import { createTestImage } from '../testing/createTestImage';
import { CARD_INPUT, createIdCardFixture, type IdCardFixture } from '../testing/idCardFixture';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
let fixture: IdCardFixture;

beforeEach(async () => {
  fixture = await createIdCardFixture(server);
});

async function listNames(query: Record<string, unknown>) {
  const { items } = await fixture.admin.callEndpoint(idCardEndpoints.listCardholders, { query });
  return items.map(({ name }) => name);
}

function updateCard(overrides = {}) {
  return fixture.callCardEndpoint('updateIdCard', { ...CARD_INPUT, version: 1, ...overrides });
}

async function uploadPhoto() {
  await fixture.callCardEndpoint('setIdPhoto', await createTestImage().png().toBuffer());
}

describe('listCardholders', () => {
  it.each(['máya', '0048213', 'lib-7'])('finds a holder by "%s"', async (search) => {
    await updateCard({ barcodeValue: 'LIB-77' });

    expect(await listNames({ search })).toEqual(['Maya Torres']);
  });

  it.each([
    ['all', 12],
    ['notIssued', 7],
    ['valid', 2],
    ['expired', 1],
    ['revoked', 2],
    ['withoutPhoto', 11],
  ])('applies the %s filter', async (filter, expectedCount) => {
    await uploadPhoto();
    await fixture.callCardEndpoint('revokeIdCard', undefined, fixture.getId('Jordan Lee'));
    await fixture.callCardEndpoint('revokeIdCard', undefined, fixture.getId('Ava Nguyen'));
    await fixture.expireStudentCard();

    expect(await listNames({ filter })).toHaveLength(expectedCount);
  });

  it('continues on a second page', async () => {
    const entry = { schoolId: fixture.school.schoolId, role: 'student', name: 'Sam Reyes' } as const;
    await server.db.insert(rosterEntries).values(Array.from({ length: 50 }, () => entry));

    expect(await listNames({ offset: 50 })).toHaveLength(12);
  });
});

describe('issueIdCard', () => {
  it('encodes the student number by default', async () => {
    await fixture.callCardEndpoint('deleteIdCard');

    await fixture.callCardEndpoint('issueIdCard', CARD_INPUT);

    expect(await fixture.getStudentCard()).toMatchObject({
      barcodeValue: '0048213',
      validThrough: '2027-12-17',
    });
  });

  it('does not overwrite a revoked card', async () => {
    await fixture.callCardEndpoint('revokeIdCard');

    await expect(fixture.callCardEndpoint('issueIdCard', CARD_INPUT)).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });
});

describe('updateIdCard', () => {
  it('refuses a stale version', async () => {
    await updateCard({ barcodeValue: 'FIRST' });

    await expect(updateCard({ barcodeValue: 'SECOND' })).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('leaves a revoked card revoked', async () => {
    await fixture.callCardEndpoint('revokeIdCard');

    await updateCard({ version: 2 });

    expect(await fixture.getStudentCard()).toMatchObject({ status: 'revoked' });
  });

  it.each(['', 'Ñ123', 'A\tB', 'X'.repeat(33)])('refuses the barcode value %j', async (barcodeValue) => {
    await expect(updateCard({ barcodeValue })).rejects.toMatchObject({ status: 422, field: 'barcodeValue' });
  });

  it.each(['0048377', 'T-2041'])('refuses %s, which another card encodes', async (barcodeValue) => {
    await expect(updateCard({ barcodeValue })).rejects.toMatchObject({
      code: 'already_exists',
      field: 'barcodeValue',
    });
  });

  it("accepts a value that differs from another card's only in leading zeros", async () => {
    await updateCard({ barcodeValue: '48377' });

    expect(await fixture.getStudentCard()).toMatchObject({ barcodeValue: '48377' });
  });

  it('refuses a date in the past', async () => {
    await expect(updateCard({ validThrough: '2027-01-11' })).rejects.toMatchObject({ field: 'validThrough' });
  });
});

describe('revokeIdCard', () => {
  it('records one audit log entry if it is repeated', async () => {
    await fixture.callCardEndpoint('revokeIdCard');
    await fixture.callCardEndpoint('revokeIdCard');

    expect(await fixture.listAuditDescriptions()).toEqual(['Revoked the ID card of Maya Torres']);
  });
});

describe('reissueIdCard', () => {
  beforeEach(async () => {
    await fixture.callCardEndpoint('revokeIdCard');
  });

  function reissueCard(version: number) {
    return fixture.callCardEndpoint('reissueIdCard', { ...CARD_INPUT, version });
  }

  it('makes a revoked card valid', async () => {
    await reissueCard(2);

    expect(await fixture.getStudentCard()).toMatchObject({ status: 'active', barcodeValue: '0048213' });
  });

  it('refuses a version that was read before the revocation', async () => {
    await expect(reissueCard(1)).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('refuses an inactive roster entry', async () => {
    const params = { rosterEntryId: fixture.studentId };
    await fixture.admin.callEndpoint(rosterEndpoints.deactivateRosterEntry, { params });

    await expect(reissueCard(3)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('refuses a barcode that was since issued to another holder', async () => {
    await fixture.callCardEndpoint(
      'issueIdCard',
      { ...CARD_INPUT, barcodeValue: '0048213' },
      fixture.teacherWithoutCardId,
    );

    await expect(reissueCard(2)).rejects.toMatchObject({ code: 'already_exists' });
  });
});

describe('photos', () => {
  it('gives a replaced photo a new URL', async () => {
    await uploadPhoto();
    const previousCard = await fixture.getStudentCard();

    await uploadPhoto();

    expect((await fixture.getStudentCard())!.photoUrl).not.toBe(previousCard!.photoUrl);
  });

  it('deletes a photo', async () => {
    await uploadPhoto();

    await fixture.callCardEndpoint('deleteIdPhoto');

    expect(await fixture.getStudentCard()).toMatchObject({ photoUrl: null });
  });

  it('names the size limit when an upload exceeds it', async () => {
    await expect(fixture.callCardEndpoint('setIdPhoto', Buffer.alloc(6 * 1024 * 1024))).rejects.toMatchObject(
      {
        status: 413,
        message: 'This is too large to send. The limit is 5 MB.',
      },
    );
  });
});
