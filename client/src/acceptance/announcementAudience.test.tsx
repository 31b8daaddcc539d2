import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchAppAs, openScreen, quitApp } from '../testing/launchApp';
import { createAnnouncement, listPushes, startPushPhone } from '../testing/pushFixtures';
import { answerConfirmation, fillField, pressControl } from '../testing/screenActions';
import { addMembership, createSchool } from '../testing/testServer';

/** Leaves out the silent sync push that seeding a school causes. */
async function listAlertMessages(pushToken: string) {
  return (await listPushes(pushToken)).map(({ message }) => message).filter(({ alert }) => alert);
}

/** Registers a phone for pushes, then closes the app. */
async function registerPhone(user: { token: string }) {
  const pushPhone = await startPushPhone(user);
  await pushPhone.phone.stopServices();
  return pushPhone;
}

it('acceptance 6: an announcement to parents only gives parents a push and an inbox item, and students neither', async () => {
  const school = await createSchool();
  const parent = await registerPhone(school.parent);
  const student = await registerPhone(school.student);

  const adminPhone = await launchAppAs(school.admin);
  await openScreen('Admin', { screen: 'AdminConsole', params: { tab: 'announcements' } });
  await pressControl('New announcement');
  await fillField('Title', 'Parent night');
  await fillField('Message', 'Doors open at 6 PM.');
  for (const audience of ['Students', 'Teachers', 'Admins']) await pressControl(audience, 'checkbox');
  await pressControl('Send now');
  await answerConfirmation(adminPhone, 'Send');
  await screen.findByText('Announcement sent');
  await quitApp(adminPhone);

  await waitFor(async () =>
    expect(await listAlertMessages(parent.pushToken)).toMatchObject([
      { alert: { title: 'Parent night', body: 'Doors open at 6 PM.' } },
    ]),
  );
  await launchApp(parent.phone);
  await openScreen('Announcements');
  expect(await screen.findByRole('button', { name: /^Unread, Parent night/ })).toBeOnTheScreen();
  await quitApp(parent.phone);

  await launchApp(student.phone);
  await openScreen('Announcements');
  await screen.findByRole('button', { name: /^Unread, North lot closed/ });
  expect(screen.queryByText('Parent night')).toBeNull();
  expect(await listAlertMessages(student.pushToken)).toEqual([]);
});

it('opens a tapped push in the school that sent it', async () => {
  const riverside = await createSchool('riverside');
  const lakeview = await createSchool('lakeview');
  await addMembership(riverside.parent, { schoolId: lakeview.schoolId, roles: ['parent'] });
  const { phone, pushToken } = await startPushPhone(riverside.parent);
  phone.getServices().preferences.switchSchool(riverside.schoolId);
  await phone.stopServices();
  await createAnnouncement(lakeview, { body: 'Lakeview is closed today.' });
  await waitFor(async () => expect(await listAlertMessages(pushToken)).toHaveLength(1));
  const [message] = await listAlertMessages(pushToken);

  phone.notifications.tapNotification(message!.data);
  await launchApp(phone);

  expect(await screen.findByRole('header', { name: 'Snow day' })).toBeOnTheScreen();
  expect(screen.getByText(/^Lakeview.* · Jan 12, 2027/)).toBeOnTheScreen();
});
