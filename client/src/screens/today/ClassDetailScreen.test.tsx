import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { delayDefaultBells, removeStudentFromCourse } from '../../testing/scheduleAdminActions';
import { fillField, pressControl } from '../../testing/screenActions';
import { findButton, queryButton } from '../../testing/screenQueries';
import { createSchool } from '../../testing/testServer';

it('shows the times, room, teacher, period, term and reminder of a class', async () => {
  await launchAppAs((await createSchool()).student, { now: '2027-01-12T09:00-08:00' });

  await pressControl(/^Health, Now/);

  const expectedTexts = [
    '8:25 – 9:55 AM',
    'Room 130',
    'Coach Rivera',
    'B day · Period 1',
    'Semester 1',
    '5 minutes before it starts',
  ];
  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("is read-only for a child's class", async () => {
  await launchAppAs((await createSchool()).parent);

  await pressControl(/^Geometry, Now/);

  expect(await screen.findByLabelText('Diego Torres, Student')).toBeOnTheScreen();
  expect(queryButton('Edit')).toBeNull();
});

it('shows an empty state after the enrollment is removed', async () => {
  const school = await createSchool();
  const phone = await launchAppAs(school.student);
  await pressControl(/^Studio Art/);

  await removeStudentFromCourse(school, 'Studio Art');
  await phone.runSync();

  expect(await screen.findByText('This class is no longer on the schedule')).toBeOnTheScreen();
});

describe('a customized class after a bell change', () => {
  beforeEach(async () => {
    const school = await createSchool();
    const phone = await launchAppAs(school.student);
    await pressControl(/^PE,/);
    await pressControl('Edit');
    await fillField('Room', 'Pool');
    await pressControl('Save');
    await delayDefaultBells(school, 20);
    await phone.runSync();
    await findButton('Edit');
  });

  it("shows the school's times in Class Detail", async () => {
    expect(await screen.findByText('School times: 2:15 – 3:45 PM')).toBeOnTheScreen();
  });

  it('moves and keeps its room after "Use school times" on Today', async () => {
    await pressControl('Back');
    await findButton('PE, 1:55 – 3:25 PM · Pool');

    await pressControl('Use school times');

    expect(await findButton('PE, 2:15 – 3:45 PM · Pool')).toBeOnTheScreen();
  });
});
