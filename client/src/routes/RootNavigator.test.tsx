import { screen } from '@testing-library/react-native';

import { launchApp, launchAppAs } from '../testing/launchApp';
import { waitForRoute } from '../testing/navigationActions';
import { answerConfirmation, pressControl } from '../testing/screenActions';
import { createTestPhone } from '../testing/testPhone';
import { createMember, createSchool } from '../testing/testServer';
import { navigationRef } from './navigation';

const JOIN_LINK = 'bellpack://join?code=ABC234&role=parent';

let schoolId: string;

beforeAll(async () => {
  ({ schoolId } = await createSchool());
});

async function launchOfflineWithoutCache() {
  const phone = createTestPhone({ token: (await createMember(schoolId, 'parent')).token });
  phone.goOffline();
  await launchApp(phone);
  return phone;
}

it('replaces the ID Card tab with Events for a user who is only a parent', async () => {
  await launchAppAs(await createMember(schoolId, 'parent'));

  expect(await screen.findByTestId('tab-events')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-idCard')).not.toBeOnTheScreen();
});

it('keeps the ID Card tab for a parent who also teaches', async () => {
  await launchAppAs(await createMember(schoolId, 'parent', 'teacher'));

  expect(await screen.findByTestId('tab-idCard')).toBeOnTheScreen();
});

it('has no Admin route for a teacher', async () => {
  await launchAppAs(await createMember(schoolId, 'teacher'));
  await screen.findByTestId('tab-today');

  expect(navigationRef.getRootState()?.routeNames).not.toContain('Admin');
});

it('opens the admin console at the requested tab', async () => {
  await launchAppAs(await createMember(schoolId, 'admin'));
  await screen.findByTestId('tab-today');

  navigationRef.navigate('Admin', { screen: 'AdminConsole', params: { tab: 'joinCodes' } });

  expect(await screen.findByRole('tab', { name: 'Join Codes' })).toBeSelected();
});

it('keeps a join link until the stage has the JoinSchool route', async () => {
  const phone = await launchOfflineWithoutCache();
  await screen.findByText('No connection');

  phone.incomingLinks.receiveUrl(JOIN_LINK);
  await phone.goOnline();

  await waitForRoute('JoinSchool', { code: 'ABC234' });
});

it('lets the user sign out if the first download fails', async () => {
  const phone = await launchOfflineWithoutCache();

  await pressControl('Sign out');
  await answerConfirmation(phone, 'Sign out');

  await waitForRoute('SignIn');
});
