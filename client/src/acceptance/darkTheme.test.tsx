import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { launchAppAs, restartApp } from '../testing/launchApp';
import { pickOption, pressControl } from '../testing/screenActions';
import { createSchool } from '../testing/testServer';
import { THEME_COLORS } from '../theme/colors';

const TOKENS = ['background', 'surface', 'foreground', 'muted', 'outline'] as const;

/** Returns the color schemes whose tokens occur in the style of any mounted element, on any screen. */
function listRenderedColorSchemes() {
  const styleValues = screen.root
    .findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => Object.values(StyleSheet.flatten(props.style) ?? {}));
  return Object.entries(THEME_COLORS)
    .filter(([, colors]) => TOKENS.some((token) => styleValues.includes(colors[token])))
    .map(([colorScheme]) => colorScheme);
}

/** A visited tab stays mounted. */
async function mountTabsAndSettings() {
  for (const tabName of [/^Schedule/, /^Clubs/, /^ID Card/, /^More/]) await pressControl(tabName);
  await pressControl('Settings');
}

it('acceptance 10: the dark theme applies to all screens at once and after a restart', async () => {
  const phone = await launchAppAs((await createSchool()).student);
  phone.goOffline();
  await mountTabsAndSettings();
  expect(listRenderedColorSchemes()).toEqual(['light']);

  await pickOption(/^Theme/, 'Dark');
  await waitFor(() => expect(listRenderedColorSchemes()).toEqual(['dark']));

  await restartApp(phone);
  await mountTabsAndSettings();
  expect(listRenderedColorSchemes()).toEqual(['dark']);
});
