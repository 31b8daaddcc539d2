import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../testing/adminCalendarFixtures';
import { answerConfirmation, pressControl } from '../testing/screenActions';
import { navigationRef } from './navigation';

it('closes no other screen if the user went back during the request', async () => {
  const { school, phone } = await launchAdminTab('joinCodes');
  await pressControl(new RegExp(`^${school.joinCodes.expired}`));
  await pressControl('Delete code');
  const backNavigation = Promise.withResolvers<null>();
  phone.network.interceptor = (_request, sendRequest) => backNavigation.promise.then(sendRequest);
  await answerConfirmation(phone, 'Delete');

  await pressControl('Back');
  backNavigation.resolve(null);

  await screen.findByText('Deleted');
  expect(navigationRef.getCurrentRoute()?.name).toBe('AdminConsole');
});
