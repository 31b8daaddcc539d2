import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchAppAs, quitApp } from '../testing/launchApp';
import { openAdminTab, openScreen } from '../testing/navigationActions';
import { listAlertMessages, startPushPhone } from '../testing/pushFixtures';
import { answerConfirmation, fillField, pressControl } from '../testing/screenActions';
import { findButton } from '../testing/screenQueries';
import { createSchool } from '../testing/testServer';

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
  await openAdminTab('announcements');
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
  expect(await findButton(/^Unread, Parent night/)).toBeOnTheScreen();
  await quitApp(parent.phone);

  await launchApp(student.phone);
  await openScreen('Announcements');
  await findButton(/^Unread, North lot closed/);
  expect(screen.queryByText('Parent night')).toBeNull();
  expect(await listAlertMessages(student.pushToken)).toEqual([]);
});
