import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../testing/launchApp';
import { findButton } from '../testing/scheduleScreens';
import { pressControl } from '../testing/screenActions';
import { addMembership, createSchool } from '../testing/testServer';

async function switchFromRiversideToLakeview() {
  const { student } = await createSchool('riverside');
  const { schoolId, unclaimedStudent } = await createSchool('lakeview');
  await addMembership(student, {
    schoolId,
    roles: ['student'],
    rosterEntryId: unclaimedStudent.rosterEntryId,
  });
  const phone = await launchAppAs(student);
  phone.getServices().preferences.switchSchool(student.schoolId);

  await pressControl('Riverside High, switch school');
  await pressControl(/^Lakeview Middle/, 'radio');
  await findButton('Lakeview Middle, switch school');
}

it('acceptance 11: after switching schools, Today shows the second school', async () => {
  await switchFromRiversideToLakeview();

  expect(await findButton(/^Design Lab, Now · Period 7/)).toBeOnTheScreen();
  expect(screen.queryByText('World History')).toBeNull();
});

it('acceptance 11: after switching schools, the calendar shows the second school', async () => {
  await switchFromRiversideToLakeview();

  await pressControl(/^More/);
  await pressControl('Calendar');

  expect(await findButton('Friday, Jan 15, Regular day, Early release')).toBeOnTheScreen();
  expect(screen.queryByText('Band concert')).toBeNull();
});

it('acceptance 11: after switching schools, Clubs shows the second school', async () => {
  await switchFromRiversideToLakeview();

  await pressControl(/^Clubs/);

  expect(await screen.findByText('Comics Workshop')).toBeOnTheScreen();
  expect(screen.queryByText('Robotics Club')).toBeNull();
});
