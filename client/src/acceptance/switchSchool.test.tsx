import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../testing/launchApp';
import { pressControl } from '../testing/screenActions';
import { findButton } from '../testing/screenQueries';
import { addMembership, createSchool } from '../testing/testServer';

it('acceptance 11: after switching schools, Today, Clubs and Calendar show the second school', async () => {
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

  expect(await findButton('Lakeview Middle, switch school')).toBeOnTheScreen();
  expect(await findButton(/^Design Lab, Now · Period 7/)).toBeOnTheScreen();
  expect(screen.queryByText('World History')).toBeNull();

  await pressControl(/^Clubs/);
  expect(await screen.findByText('Comics Workshop')).toBeOnTheScreen();
  expect(screen.queryByText('Robotics Club')).toBeNull();

  await pressControl(/^More/);
  await pressControl('Calendar');
  expect(await findButton('Friday, Jan 15, Regular day, Early release')).toBeOnTheScreen();
  expect(screen.queryByText('Band concert')).toBeNull();
});
