import { screen } from '@testing-library/react-native';

import { submitJoinCode, submitProfile, submitSignUp } from '../testing/identityActions';
import { launchApp, launchAppAs } from '../testing/launchApp';
import { waitForRoute } from '../testing/navigationActions';
import { fillField, pickOption } from '../testing/screenActions';
import { createTestPhone } from '../testing/testPhone';
import { createClient, createSchool, createUser } from '../testing/testServer';

it('acceptance 1: a new account with a valid student join code reaches Profile Setup, then Today', async () => {
  const school = await createSchool();
  await launchApp(createTestPhone());

  await submitSignUp();
  await submitJoinCode(school.joinCodes.student);
  await screen.findByText('Welcome to Riverside High');
  await pickOption('Grade', 'Grade 10');
  await fillField('Student number', school.unclaimedStudent.studentNumber);
  await fillField('Claim code', school.unclaimedStudent.claimCode);
  await submitProfile('Ava');

  await waitForRoute('Today');
  expect(await screen.findByText('Riverside High')).toBeOnTheScreen();
  expect(await screen.findByText('World History')).toBeOnTheScreen();
});

it('acceptance 2: an expired join code shows "This code has expired" and creates no membership', async () => {
  const school = await createSchool();
  const user = await createUser();
  await launchAppAs(user);

  await submitJoinCode(school.joinCodes.expired);

  expect(await screen.findByText('This code has expired')).toBeOnTheScreen();
  expect((await createClient(user).getAccount()).memberships).toEqual([]);
});
