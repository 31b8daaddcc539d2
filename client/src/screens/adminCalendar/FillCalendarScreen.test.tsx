import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { fillField, pickOption, pressControl } from '../../testing/screenActions';

async function submitFill() {
  await pressControl('Fill the calendar');
  await screen.findByText('Calendar filled');
}

it('previews a rotation without saving it', async () => {
  const { resolveStudentDay } = await launchAdminTab('calendar');

  await pressControl('Fill a rotation');
  await pickOption('Start with', 'A day');

  expect(await screen.findByLabelText(/^Wednesday, Jan 13, B day.*Late start/)).toBeOnTheScreen();
  expect((await resolveStudentDay('2027-01-13')).dayType).toBe('A day');
});

it('fills a three-day rotation with a day type created from the form', async () => {
  const { resolveStudentDay } = await launchAdminTab('calendar');
  await pressControl('Fill a rotation');
  await pressControl('New day type');
  await fillField('Name', 'C day');
  await pressControl('Save');

  await pressControl('Add a day');
  await pickOption('Day 3', 'C day');
  await submitFill();

  expect(await resolveStudentDay('2027-01-13')).toMatchObject({
    dayType: 'C day',
    bellSchedule: { name: 'Late start' },
  });
});

it('fills a weekly pattern that replaces special bells', async () => {
  const { resolveStudentDay } = await launchAdminTab('calendar');

  await pressControl('Fill a rotation');
  await pressControl(/^Weekly pattern/);
  await pickOption('Wednesday', 'B day');
  await pickOption('Wednesday bells', /^Half day/);
  await pressControl('Replace special bells');
  await submitFill();

  expect(await resolveStudentDay('2027-01-20')).toMatchObject({
    dayType: 'B day',
    bellSchedule: { name: 'Half day' },
  });
});

it("asks for each day's type in a school without a rotation", async () => {
  await launchAdminTab('calendar', 'lakeview');

  await pressControl('Fill a rotation');
  await pressControl('Fill the calendar');

  expect(await screen.findAllByText('This is required')).toHaveLength(2);
});
