import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { openAdminTab, openScreen } from '../../testing/navigationActions';
import { createAnnouncement, listAdminAnnouncements } from '../../testing/pushFixtures';
import { answerConfirmation, fillField, pickDateOrTime, pressControl } from '../../testing/screenActions';
import { findButton, findConnectionError, findVersionConflictError } from '../../testing/screenQueries';
import { stubResponses } from '../../testing/syncFixtures';
import type { TestPhone, TestPhoneOptions } from '../../testing/testPhone';
import { createClient, createSchool } from '../../testing/testServer';

async function composeAnnouncement(phoneOptions?: TestPhoneOptions) {
  const school = await createSchool();
  const phone = await launchAppAs(school.admin, phoneOptions);
  await openAdminTab('announcements');
  await pressControl('New announcement');
  await fillField('Title', 'Snow day');
  await fillField('Message', 'School is closed today.');
  return { school, phone };
}

async function openDraft() {
  const school = await createSchool();
  const announcementId = await createAnnouncement(school, { timing: 'draft' });
  const phone = await launchAppAs(school.admin);
  await openAdminTab('announcements');
  await pressControl(/^Snow day, Draft/);
  await screen.findByDisplayValue('Snow day');
  return { school, phone, announcementId };
}

async function sendNow(phone: TestPhone) {
  await pressControl('Send now');
  return answerConfirmation(phone, 'Send');
}

it('updates the recipient count with the audience', async () => {
  await composeAnnouncement();
  await screen.findByText('5 people will get this.');

  await pressControl('Students', 'checkbox');

  expect(await screen.findByText('3 people will get this.')).toBeOnTheScreen();
});

it('names the audience and its size in the confirmation', async () => {
  const { phone } = await composeAnnouncement();
  await screen.findByText('5 people will get this.');

  const confirmation = await sendNow(phone);

  expect(confirmation.message).toContain('Everyone · 5 people');
});

it('sends nothing if the confirmation is canceled', async () => {
  const { school, phone } = await composeAnnouncement();

  await pressControl('Send now');
  await answerConfirmation(phone, 'Cancel');

  expect(await listAdminAnnouncements(school, 'Snow day')).toEqual([]);
});

it('refuses a message of more than 500 characters', async () => {
  await composeAnnouncement();

  await fillField('Message', 'x'.repeat(501));
  await pressControl('Send now');

  expect(await screen.findByText('Use at most 500 characters')).toBeOnTheScreen();
});

it('lists a saved draft', async () => {
  await composeAnnouncement();

  await pressControl('Draft', 'radio');
  await pressControl('Save draft');

  expect(await findButton('Snow day, Draft · Everyone')).toBeOnTheScreen();
});

it("schedules in the school's timezone, not the phone's", async () => {
  const { school } = await composeAnnouncement({ timezone: 'America/New_York' });

  await pressControl('Later', 'radio');
  await pickDateOrTime('Date', '2027-01-13');
  await pickDateOrTime('Time', '07:30');
  await pressControl('Schedule', 'button');

  await screen.findByText('Announcement scheduled');
  expect(await listAdminAnnouncements(school, 'Snow day')).toMatchObject([
    { state: 'scheduled', sendAt: '2027-01-13T15:30:00.000Z' },
  ]);
});

it('refuses a send time in the past', async () => {
  await composeAnnouncement();

  await pressControl('Later', 'radio');
  await pickDateOrTime('Date', '2027-01-12');
  await pickDateOrTime('Time', '07:30');
  await pressControl('Schedule', 'button');

  expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
});

it('keeps the input when sending offline', async () => {
  const { phone } = await composeAnnouncement();
  phone.goOffline();

  await sendNow(phone);

  expect(await findConnectionError()).toBeOnTheScreen();
  expect(screen.getByDisplayValue('School is closed today.')).toBeOnTheScreen();
});

it('sends once if the admin presses again after a lost response', async () => {
  const { school, phone } = await composeAnnouncement();
  phone.network.mode = 'droppingResponses';
  await sendNow(phone);
  await findConnectionError();
  phone.network.mode = 'online';

  await sendNow(phone);

  await screen.findByText(/already went through/);
  expect(await listAdminAnnouncements(school, 'Snow day')).toHaveLength(1);
});

it.each([
  [[], /their phones won’t alert them/],
  [['android'], /People with an iPhone .* won’t get an alert/],
])('says that push is not set up if the server has keys for %j', async (pushPlatforms, expectedText) => {
  const phone = await launchAppAs((await createSchool()).admin);
  stubResponses(phone, '/announcement-audience', 200, { roleGroups: [], pushPlatforms });

  await openScreen('Admin', { screen: 'NewAnnouncement' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('sends an edited draft', async () => {
  const { phone } = await openDraft();

  await fillField('Title', 'Ice day');
  await sendNow(phone);

  expect(await findButton(/^Ice day, Sent/)).toBeOnTheScreen();
});

it("does not overwrite another admin's edit", async () => {
  const { school, phone, announcementId } = await openDraft();
  await createClient(school.admin).callEndpoint(announcementEndpoints.updateAnnouncement, {
    params: { announcementId },
    body: {
      title: 'Late start',
      body: 'We open at 10.',
      audienceRoles: ['parent'],
      timing: 'draft',
      version: 1,
    },
  });
  phone.enterBackground();
  await phone.enterForeground();

  await sendNow(phone);

  expect(await findVersionConflictError()).toBeOnTheScreen();
});
