import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import { pickDateOrTime, pressControl } from '../../testing/screenActions';
import type { TestPhone } from '../../testing/testPhone';
import { createSchool } from '../../testing/testServer';

let phone: TestPhone;

beforeEach(async () => {
  phone = await launchAppAs((await createSchool()).student, { now: '2027-01-12T11:45-08:00' });
  await openScreen('Bells');
});

it('marks the current period of each group', async () => {
  const currentRows = await screen.findAllByLabelText(/, Now$/);

  expect(currentRows.map(({ props }) => props['aria-label'])).toEqual([
    'Lunch, 11:35 AM – 12:10 PM · Lunch A, Now',
    'Period 3, 11:40 AM – 12:25 PM · Lunch B, Now',
  ]);
});

it('marks no period on another day', async () => {
  await pressControl('Next day');

  expect(await screen.findByLabelText('Period 2, 11:05 AM – 12:15 PM')).toBeOnTheScreen();
});

it('has no bells on a picked holiday', async () => {
  await pickDateOrTime(/Choose a date/, '2027-01-18');

  expect(await screen.findByText('School is closed, so there are no bells.')).toBeOnTheScreen();
});

it('shows no default bells for an uncached date while offline', async () => {
  phone.goOffline();

  await pickDateOrTime(/Choose a date/, '2026-11-26');

  expect(await screen.findByText(/aren’t saved on this phone/)).toBeOnTheScreen();
  expect(screen.queryByText('Period 1')).toBeNull();
});
