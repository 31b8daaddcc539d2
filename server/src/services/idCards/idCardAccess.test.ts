import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestImage } from '../../testing/createTestImage';
import { createIdCardFixture, type IdCardFixture } from '../../testing/idCardFixture';
import type { Actor } from '../../testing/testClient';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
let fixture: IdCardFixture;

beforeEach(async () => {
  fixture = await createIdCardFixture(server);
});

function getStudentCardAs(actor: Actor) {
  return server
    .createClient(actor)
    .callEndpoint(idCardEndpoints.getCardholder, { params: { rosterEntryId: fixture.studentId } });
}

async function getStudentPhotoAs(actor: Actor) {
  await fixture.callCardEndpoint('setIdPhoto', await createTestImage().png().toBuffer());
  const imageId = (await fixture.getStudentCard())!.photoUrl!.split('/').at(-1);
  return server.createClient(actor).callEndpoint(syncEndpoints.getImage, { params: { imageId } });
}

it.each(['student', 'admin'] as const)('sends the photo to the %s', async (loginName) => {
  expect(await getStudentPhotoAs(fixture.school[loginName])).toMatchObject({ contentType: 'image/jpeg' });
});

describe.each(['parent', 'classmate', 'teacher'] as const)("the student's %s", (loginName) => {
  it('cannot get the card', async () => {
    await expect(getStudentCardAs(fixture.school[loginName])).rejects.toMatchObject({ status: 403 });
  });

  it('cannot get the photo', async () => {
    await expect(getStudentPhotoAs(fixture.school[loginName])).rejects.toMatchObject({ status: 404 });
  });

  it('does not receive the barcode value in a sync', async () => {
    const client = server.createClient(fixture.school[loginName]);

    const documents = [
      await client.getAccount(),
      await client.getSchoolData(),
      await client.getPersonalData(),
    ];

    expect(JSON.stringify(documents)).not.toContain('0048213');
  });
});

describe.each([
  ['card', getStudentCardAs],
  ['photo', getStudentPhotoAs],
])("another school's admin cannot get the %s", (_name, getResourceAs) => {
  it("through their own school's path", async () => {
    const { admin } = await server.createSchool('lakeview');

    await expect(getResourceAs(admin)).rejects.toMatchObject({ status: 404 });
  });

  it("through the student's school's path", async () => {
    const { admin } = await server.createSchool('lakeview');

    await expect(getResourceAs({ ...admin, schoolId: fixture.school.schoolId })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe("the holder's personal data", () => {
  it('omits the barcode value of a revoked card', async () => {
    await fixture.callCardEndpoint('revokeIdCard');

    expect(await fixture.getStudentCard()).toMatchObject({ status: 'revoked', barcodeValue: null });
  });

  it('omits the barcode value of an expired card', async () => {
    await fixture.expireStudentCard();

    expect(await fixture.getStudentCard()).toMatchObject({ status: 'active', barcodeValue: null });
  });

  it("includes the barcode value until the last day ends in the school's timezone", async () => {
    await fixture.expireStudentCard();

    server.clock.setNow('2027-01-13T07:50:00Z');

    expect(await fixture.getStudentCard()).toMatchObject({ barcodeValue: '0048213' });
  });
});
