import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationPermission } from '../../adapters/notifications';
import { launchApp } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import { createPermittedPhone, listPendingByTitle } from '../../testing/reminderFixtures';
import { answerConfirmation, pressControl } from '../../testing/screenActions';
import { createClient, createSchool } from '../../testing/testServer';

async function openSettings(permission: NotificationPermission, hasExactAlarmSetting = false) {
  const { student } = await createSchool('lakeview');
  const phone = createPermittedPhone(student);
  Object.assign(phone.notifications.state, { permission, hasExactAlarmSetting });
  await launchApp(phone);
  await openScreen('NotificationSettings');
  return { phone, client: createClient(student) };
}

async function switchOffAndOn(name: string) {
  await pressControl(name, 'switch');
  await screen.findByRole('switch', { name, checked: false });
  await pressControl(name, 'switch');
  await screen.findByRole('switch', { name, checked: true });
}

describe('with notifications allowed', () => {
  it('shows the next reminder and the date that the pending ones reach', async () => {
    await openSettings('granted');

    expect(await screen.findByText('Math 7 · Today, 9:55 AM')).toBeOnTheScreen();
    expect(screen.getByText('Reminders set through Jan 15')).toBeOnTheScreen();
  });

  it('shows the following reminder once one has fired', async () => {
    const { phone } = await openSettings('granted');

    phone.setNow('2027-01-05T09:56-05:00');

    expect(await screen.findByText('Social Studies · Today, 10:50 AM')).toBeOnTheScreen();
  });

  it('saves a switch for each kind', async () => {
    const { phone, client } = await openSettings('granted');

    for (const name of [
      'Class starts',
      'Class ends',
      'Club meetings',
      'Events',
      'Announcements',
      'Club messages',
    ]) {
      await pressControl(name, 'switch');
    }
    await phone.waitUntilIdle();

    const { user } = await client.getAccount();
    expect(new Set(user.disabledNotificationKinds)).toEqual(
      new Set(['class_start', 'class_end', 'club', 'event', 'announcement', 'club_message']),
    );
  });

  it('cancels only the reminders of a kind that is switched off', async () => {
    const { phone } = await openSettings('granted');

    await pressControl('Class starts', 'switch');
    await phone.waitUntilIdle();

    expect(phone.notifications.getPendingNotifications()).toMatchObject([{ title: 'Science Olympiad' }]);
  });

  it('sends a test reminder', async () => {
    const { phone } = await openSettings('granted');

    await pressControl('Send a test reminder');

    expect(await screen.findByText('Your test reminder arrives in 5 seconds')).toBeOnTheScreen();
    expect(listPendingByTitle(phone, 'Test reminder')).toHaveLength(1);
  });

  it('shows an error if the OS refuses a reminder', async () => {
    const { phone } = await openSettings('granted');
    jest.spyOn(phone.notifications, 'scheduleNotification').mockRejectedValue(new Error('Refused'));

    await pressControl('Send a test reminder');

    expect(await screen.findByText('Your phone didn’t accept some reminders.')).toBeOnTheScreen();
  });

  it('reschedules every reminder on the return from the exact alarm page', async () => {
    const { phone } = await openSettings('granted', true);
    phone.notifications.state.scheduleCallCount = 0;

    await pressControl(/^Alarms & reminders/);

    await waitFor(() =>
      expect(phone.notifications.state).toMatchObject({ exactAlarmPageVisitCount: 1, scheduleCallCount: 60 }),
    );
  });
});

describe('before the permission is requested', () => {
  it('shows the system prompt only after a switch has explained it', async () => {
    const { phone } = await openSettings('undetermined');

    await switchOffAndOn('Events');
    expect(phone.notifications.state.promptCount).toBe(0);
    await answerConfirmation(phone, 'Turn on notifications');

    expect(phone.notifications.state.promptCount).toBe(1);
  });
});

describe('with notifications denied', () => {
  it('shows "Notifications off" on every switch', async () => {
    await openSettings('denied');

    expect(await screen.findAllByText('Notifications off')).toHaveLength(6);
  });

  it('links to the system settings', async () => {
    const { phone } = await openSettings('denied');

    await pressControl('Open Settings');

    expect(phone.externalLinks.openedUrls).toEqual(['app-settings:']);
  });

  it('explains the denial on only the first switch', async () => {
    const { phone } = await openSettings('denied');
    await switchOffAndOn('Events');
    await answerConfirmation(phone, 'Not now');

    await switchOffAndOn('Announcements');

    expect(phone.dialogs.openDialog).toBeNull();
  });
});
