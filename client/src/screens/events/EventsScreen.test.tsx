import { screen } from '@testing-library/react-native';

import { createEvent, launchRiversideAs } from '../../testing/activityFixtures';
import { openScreen } from '../../testing/navigationActions';
import { pressControl } from '../../testing/screenActions';
import { findConnectionError } from '../../testing/screenQueries';

async function openListWithEvent(fields: Parameters<typeof createEvent>[1]) {
  const { school, phone } = await launchRiversideAs('student');
  await createEvent(school, fields);
  await phone.runSync();
  await openScreen('Events');
}

async function listTexts(pattern: RegExp) {
  return (await screen.findAllByText(pattern)).map((text) => text.props.children).sort();
}

it("lists only the events for the user's roles", async () => {
  await launchRiversideAs('parent');

  await pressControl('Events');

  expect(await screen.findByText('College aid night')).toBeOnTheScreen();
  expect(screen.queryByText('Staff meeting')).toBeNull();
});

it('lists an all-day event from October 12 to 14 on exactly three dates', async () => {
  await openListWithEvent({ startsOn: '2027-10-12', endsOn: '2027-10-14' });

  await pressControl('Show later events');

  expect(await listTexts(/, Oct \d+$/)).toEqual(['Thursday, Oct 14', 'Tuesday, Oct 12', 'Wednesday, Oct 13']);
});

it('lists the remaining days of an event in progress', async () => {
  await openListWithEvent({ allDay: false, startsOn: '2027-01-11', endsOn: '2027-01-13', end: '14:00' });

  expect(await listTexts(/Day \d of 3$/)).toEqual(['All day · Day 2 of 3', 'Until 2:00 PM · Day 3 of 3']);
});

it('does not duplicate an event that spans the end of the cached dates', async () => {
  await openListWithEvent({ startsOn: '2027-05-12', endsOn: '2027-05-13' });

  await pressControl('Show later events');

  await screen.findByText(/^Showing events through .* 2028$/);
  expect(screen.getAllByText('Spirit days')).toHaveLength(2);
});

it('keeps the cached events if later ones cannot load', async () => {
  const { phone } = await launchRiversideAs('student');
  phone.goOffline();
  await openScreen('Events');

  await pressControl('Show later events');

  await findConnectionError();
  expect(screen.getByText('Picture retakes')).toBeOnTheScreen();
});
