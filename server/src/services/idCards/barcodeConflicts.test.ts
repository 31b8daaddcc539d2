import { rosterEndpoints } from '@bellpack/domain/api/roster';
import { beforeEach, describe, expect, it } from 'vitest';

import { CARD_INPUT, createIdCardFixture, type IdCardFixture } from '../../testing/idCardFixture';
import { setUpTestServer } from '../../testing/testServer';

const TEACHER_BARCODE_VALUE = 'T-2041';
const STUDENT_NUMBER = '0048213';

const server = await setUpTestServer();
let fixture: IdCardFixture;

beforeEach(async () => {
  fixture = await createIdCardFixture(server);
});

function updateNumber(rosterEntryId: string, studentNumber: string) {
  return fixture.admin.callEndpoint(rosterEndpoints.updateRosterEntry, {
    params: { rosterEntryId },
    body: { name: 'Sam Reyes', studentNumber, grade: null, email: null, version: 1 },
  });
}

describe("a roster entry's new number", () => {
  it("is refused if it is another card's custom barcodeValue", async () => {
    await expect(updateNumber(fixture.studentId, TEACHER_BARCODE_VALUE)).rejects.toMatchObject({
      code: 'already_exists',
      field: 'studentNumber',
      message: 'The ID card of Ms. Okafor already has this number as its barcode.',
    });
  });

  it('is refused if the card of an entry with another role encodes it', async () => {
    await fixture.callCardEndpoint('issueIdCard', CARD_INPUT, fixture.teacherWithoutCardId);

    await expect(updateNumber(fixture.teacherWithoutCardId, STUDENT_NUMBER)).rejects.toMatchObject({
      code: 'already_exists',
    });
  });

  it("may equal another card's barcode if the entry has no card", async () => {
    expect(await updateNumber(fixture.teacherWithoutCardId, STUDENT_NUMBER)).toEqual({ success: true });
  });

  it("may equal another card's barcode if the entry's card is revoked", async () => {
    await fixture.callCardEndpoint('revokeIdCard');

    expect(await updateNumber(fixture.studentId, TEACHER_BARCODE_VALUE)).toEqual({ success: true });
  });

  it("may equal another card's barcode if the entry's card has a custom barcodeValue", async () => {
    await fixture.callCardEndpoint('updateIdCard', { ...CARD_INPUT, barcodeValue: 'LIB-77', version: 1 });

    expect(await updateNumber(fixture.studentId, TEACHER_BARCODE_VALUE)).toEqual({ success: true });
  });
});
