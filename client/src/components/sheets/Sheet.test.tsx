import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../testing/renderScreen';
import { pressControl } from '../../testing/screenActions';
import { Sheet } from './Sheet';

function OpenSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Grade">
      {null}
    </Sheet>
  );
}

function getScreens() {
  return screen.getByTestId('screens', { includeHiddenElements: true });
}

it('is modal for VoiceOver', async () => {
  await renderScreen(OpenSheet);

  expect(await screen.findByTestId('sheet')).toHaveProp('accessibilityViewIsModal', true);
});

it('hides the screens from TalkBack while it is open', async () => {
  await renderScreen(OpenSheet);

  await waitFor(() => expect(getScreens()).toHaveProp('importantForAccessibility', 'no-hide-descendants'));
});

it('exposes the screens to TalkBack after it closes', async () => {
  await renderScreen(OpenSheet);

  await pressControl('Close');

  await waitFor(() => expect(getScreens()).toHaveProp('importantForAccessibility', 'auto'));
});
