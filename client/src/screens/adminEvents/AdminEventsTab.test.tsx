import { screen } from '@testing-library/react-native';

import { createEvent, launchRiversideAs } from '../../testing/activityFixtures';
import { openAdminTab, waitForRoute } from '../../testing/navigationActions';
import { answerConfirmation, fillField, pickDateOrTime, pressControl } from '../../testing/screenActions';
import { findButton, findConnectionError, waitUntilTextIsAbsent } from '../../testing/screenQueries';
import type { TestPhoneOptions } from '../../testing/testPhone';
import { createClient } from '../../testing/testServer';

async function openEventsTab(options?: TestPhoneOptions) {
  const fixture = await launchRiversideAs('admin', options);
  await openAdminTab('events');
  return fixture;
}

it("creates an event in the school's timezone from a phone in another", async () => {
  const { school } = await openEventsTab({ timezone: 'America/New_York' });

  await pressControl('Add an event');
  await fillField('Title', 'Open house');
  await pickDateOrTime('Start date', '2027-02-02');
  await pickDateOrTime('Start time', '09:00');
  await pickDateOrTime('End time', '11:30');
  await pressControl('Save');

  await findButton(/^Open house,/);
  const { events } = await createClient(school.student).getSchoolData();
  expect(events.at(-1)).toMatchObject({
    startsAt: '2027-02-02T17:00:00.000Z',
    endsAt: '2027-02-02T19:30:00.000Z',
  });
});

it("keeps an event's length when its start date moves", async () => {
  await openEventsTab();

  await pressControl(/^Book fair,/);
  await pickDateOrTime('Start date', '2027-02-01');
  await pressControl('Save');

  expect(await findButton(/^Book fair, Mon, Feb 1 – Wed, Feb 3/)).toBeOnTheScreen();
});

it('refuses an end before the start', async () => {
  await openEventsTab();

  await pressControl(/^Staff meeting,/);
  await pickDateOrTime('End time', '08:00');
  await pressControl('Save');

  expect(await screen.findByText('End must be after start')).toBeOnTheScreen();
});

it('keeps the form offline', async () => {
  const { phone } = await openEventsTab();
  await pressControl('Add an event');
  await fillField('Title', 'Open house');
  phone.goOffline();

  await pressControl('Save');

  await findConnectionError();
  expect(screen.getByDisplayValue('Open house')).toBeOnTheScreen();
});

it('deletes an event after a confirmation', async () => {
  const { phone } = await openEventsTab();

  await pressControl(/^Book fair,/);
  await pressControl('Delete event');
  await answerConfirmation(phone, 'Delete');

  await screen.findByText('Staff meeting');
  await waitUntilTextIsAbsent('Book fair');
});

it('lists ended events under Past', async () => {
  const { school } = await openEventsTab();
  await createEvent(school, { title: 'Fall dance', startsOn: '2026-10-02', endsOn: '2026-10-02' });

  await pressControl('Past');

  expect(await screen.findByText('Fall dance')).toBeOnTheScreen();
});

it('links to the calendar import', async () => {
  await openEventsTab();

  await pressControl('Import a calendar file');

  await waitForRoute('Import', { kind: 'calendar' });
});
