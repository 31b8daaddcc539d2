import { eventEndpoints } from '@bellpack/domain/api/events';
import { screen, waitFor } from '@testing-library/react-native';

import { createEvent, launchRiversideAs } from '../../testing/activityFixtures';
import { openScreen } from '../../testing/navigationActions';
import { listPendingByTitle } from '../../testing/reminderFixtures';
import { pressControl } from '../../testing/screenActions';
import type { TestPhoneOptions } from '../../testing/testPhone';
import { createClient } from '../../testing/testServer';

async function openConcert(options?: TestPhoneOptions) {
  const { school, phone } = await launchRiversideAs('student', options);
  const eventId = school.ids['Band concert']!;
  await openScreen('EventDetail', { eventId });
  return { school, phone, eventId };
}

async function openEventOn(date: string) {
  const { school, phone } = await launchRiversideAs('student');
  const eventId = await createEvent(school, { startsOn: date, endsOn: date });
  await phone.runSync();
  await openScreen('EventDetail', { eventId, date });
}

it("shows the date and time in the school's timezone", async () => {
  await openConcert({ timezone: 'Asia/Tokyo' });

  expect(await screen.findByLabelText('Tuesday, Jan 12, 7:00 – 8:30 PM')).toBeOnTheScreen();
});

it('loads an event outside the cached dates', async () => {
  await openEventOn('2028-02-01');

  expect(await screen.findByLabelText('Tuesday, Feb 1, 2028, All day')).toBeOnTheScreen();
});

it('shows an empty state after a sync removes the open event', async () => {
  const { school, phone, eventId } = await openConcert();
  await createClient(school.admin).callEndpoint(eventEndpoints.deleteEvent, { params: { eventId } });

  await phone.runSync();

  expect(await screen.findByText('This event is no longer listed')).toBeOnTheScreen();
});

describe('the reminder switch', () => {
  it('schedules a reminder offline', async () => {
    const { phone } = await openConcert();
    phone.goOffline();

    await pressControl('Remind me');

    await waitFor(() => expect(listPendingByTitle(phone, 'Band concert')).toHaveLength(1));
  });

  it('says that a no-school day suppresses the reminder', async () => {
    await openEventOn('2027-01-22');

    expect(
      await screen.findByText('There is no school on Jan 22, so no reminder will be sent.'),
    ).toBeOnTheScreen();
  });

  it('is hidden after the event', async () => {
    await openConcert({ now: '2027-01-12T21:00-08:00' });

    await screen.findByText('This event has ended.');
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('Add to device calendar', () => {
  it('saves the event', async () => {
    const { phone, eventId } = await openConcert();

    await pressControl('Add to device calendar');

    await screen.findByText('Added to your calendar');
    expect(phone.deviceCalendar.savedEvents).toMatchObject([{ id: eventId }]);
  });

  it.each(['canceled', 'opened'] as const)(
    'reports no success if the system form result is %s',
    async (formResult) => {
      const { phone } = await openConcert();
      phone.deviceCalendar.formResult = formResult;

      await pressControl('Add to device calendar');

      expect(screen.queryByText('Added to your calendar')).toBeNull();
    },
  );

  it('links to Settings if the permission is refused', async () => {
    const { phone } = await openConcert();
    phone.deviceCalendar.formResult = 'permissionDenied';

    await pressControl('Add to device calendar');
    await pressControl('Open Settings');

    expect(phone.externalLinks.openedUrls).toEqual(['app-settings:']);
  });
});
