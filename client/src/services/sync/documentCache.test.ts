import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { schoolEndpoints } from '@bellpack/domain/api/schools';

import { ONE_PIXEL_PNG } from '../../testing/sampleImage';
import {
  buildEntryCreation,
  enqueueMutation,
  startStudentPhone,
  stubResponses,
} from '../../testing/syncFixtures';
import { createClient } from '../../testing/testServer';

async function startPhoneWithLogo() {
  const { phone, school, client } = await startStudentPhone();

  async function uploadLogo(): Promise<string> {
    await createClient(school.admin).callEndpoint(schoolEndpoints.setSchoolLogo, { body: ONE_PIXEL_PNG });
    return (await client.getSchoolData()).school.logoUrl!;
  }

  const logoUrl = await uploadLogo();
  await phone.runSync();
  return { phone, client, logoUrl, uploadLogo };
}

it('has an image after an offline restart', async () => {
  const { phone, logoUrl } = await startPhoneWithLogo();
  phone.goOffline();

  await phone.restartServices();

  expect(phone.getState().cachedImages).toEqual([
    { url: logoUrl, dataUri: expect.stringMatching(/^data:image\/\w+;base64,./) },
  ]);
});

it('downloads an image once', async () => {
  const { phone, logoUrl } = await startPhoneWithLogo();

  await phone.restartServices();

  expect(phone.network.requests.filter(({ path }) => path === logoUrl)).toHaveLength(1);
});

it('deletes a replaced image', async () => {
  const { phone, uploadLogo } = await startPhoneWithLogo();
  const newLogoUrl = await uploadLogo();

  await phone.runSync();

  expect(phone.getState().cachedImages).toMatchObject([{ url: newLogoUrl }]);
});

it("does not cache a captive portal's page as an image", async () => {
  const { phone, uploadLogo } = await startPhoneWithLogo();
  stubResponses(phone, await uploadLogo(), 200, '<html>Sign in to Wi-Fi</html>');

  await phone.runSync();

  expect(phone.getState().cachedImages).toEqual([]);
});

it('deletes the documents, images and queued edits of a school that is missing from the account', async () => {
  const { phone, client } = await startPhoneWithLogo();
  phone.goOffline();
  await enqueueMutation(phone, buildEntryCreation('Piano'));
  await client.callEndpoint(membershipEndpoints.leaveSchool);

  await phone.goOnline();
  phone.goOffline();
  await phone.restartServices();

  expect(phone.getState()).toMatchObject({ cachedSchools: [], cachedImages: [], queuedMutations: [] });
});
