import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../testing/adminFixtures';
import { waitForRoute } from '../testing/navigationActions';
import { answerConfirmation, pressControl } from '../testing/screenActions';

it('closes no other screen if the user went back during the request', async () => {
  const { school, phone } = await launchAdminTab('joinCodes');
  await pressControl(new RegExp(`^${school.joinCodes.expired}`));
  await pressControl('Delete code');
  let resumeRequests = () => {};
  const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
  phone.network.interceptor = (_request, sendRequest) => resumption.then(sendRequest);
  await answerConfirmation(phone, 'Delete');

  await pressControl('Back');
  resumeRequests();

  await screen.findByText('Deleted');
  await waitForRoute('AdminConsole');
});
