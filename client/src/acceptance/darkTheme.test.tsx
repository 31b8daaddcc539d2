import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAs, restartApp } from '../testing/launchApp';
import { pickOption, pressControl } from '../testing/screenActions';
import { createSchool } from '../testing/testServer';

const DARK_STYLE = { backgroundColor: '#1E1E24' };

async function selectDarkTheme() {
  await pressControl(/^More/);
  await pressControl('Settings');
  await pickOption(/^Theme/, 'Dark');
}

it('acceptance 10: the dark theme applies at once, without the network', async () => {
  const phone = await launchAppAs((await createSchool()).student);
  phone.goOffline();
  expect(screen.getByTestId('theme-root')).not.toHaveStyle(DARK_STYLE);

  await selectDarkTheme();

  await waitFor(() => expect(screen.getByTestId('theme-root')).toHaveStyle(DARK_STYLE));
});

it('acceptance 10: the dark theme applies after an offline restart', async () => {
  const phone = await launchAppAs((await createSchool()).student);
  await selectDarkTheme();
  await phone.waitUntilIdle();

  phone.goOffline();
  await restartApp(phone);

  expect(screen.getByTestId('theme-root')).toHaveStyle(DARK_STYLE);
});
