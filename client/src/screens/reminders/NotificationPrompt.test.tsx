import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, restartApp } from '../../testing/launchApp';
import { pressControl } from '../../testing/screenActions';
import { waitUntilTextIsAbsent } from '../../testing/screenQueries';
import { createTestPhone, type TestPhone } from '../../testing/testPhone';
import { createSchool } from '../../testing/testServer';

async function launchToday(state: Partial<TestPhone['notifications']['state']> = {}) {
  const phone = createTestPhone({ token: (await createSchool()).student.token });
  Object.assign(phone.notifications.state, state);
  await launchApp(phone);
  return phone;
}

describe('on Today', () => {
  it('explains notifications without showing the system prompt', async () => {
    const phone = await launchToday();

    expect(await screen.findByText('Get reminders and school news')).toBeOnTheScreen();
    expect(phone.notifications.state.promptCount).toBe(0);
  });

  it("precedes the list of the day's classes", async () => {
    await launchToday();
    await screen.findByText('Get reminders and school news');

    const headings = screen.getAllByText(/^(Get reminders and school news|Up next)$/);

    expect(headings.map(({ props }) => props.children)).toEqual(['Get reminders and school news', 'Up next']);
  });

  it('schedules reminders once the user allows them', async () => {
    const phone = await launchToday();

    await pressControl('Turn on notifications');

    await waitFor(() => expect(phone.notifications.getPendingNotifications()).not.toEqual([]));
  });

  it.each(['denied', 'undetermined'] as const)(
    'explains a refusal that leaves the permission %s',
    async (promptResult) => {
      await launchToday({ promptResult });

      await pressControl('Turn on notifications');

      expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    },
  );

  it('does not repeat a dismissed explanation after a restart', async () => {
    const phone = await launchToday({ permission: 'denied' });

    await pressControl('Not now');
    await restartApp(phone);

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('links once to the exact alarm page on a phone that has one', async () => {
    const phone = await launchToday({ permission: 'granted', hasExactAlarmSetting: true });

    await pressControl('Open Settings');

    expect(phone.notifications.state.exactAlarmPageVisitCount).toBe(1);
    await waitUntilTextIsAbsent('Get reminders on time');
  });
});
