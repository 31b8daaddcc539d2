import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../services/api/errors';
import { renderScreen } from '../../testing/renderScreen';
import { pressControl } from '../../testing/screenActions';
import { Button } from './Button';

it('ignores a press while onPress is pending', async () => {
  const handlePress = jest.fn().mockReturnValue(new Promise(() => undefined));
  await renderScreen(() => <Button label="Join" onPress={handlePress} />);
  await pressControl('Join');

  fireEvent.press(screen.getByRole('button', { name: 'Join' }));

  expect(handlePress).toHaveBeenCalledTimes(1);
});

it('shows the rejection of onPress as a toast', async () => {
  const error = new ApiError({ code: 'not_found', message: 'This club was deleted' });
  await renderScreen(() => <Button label="Join" onPress={() => Promise.reject(error)} />);

  await pressControl('Join');

  expect(await screen.findByText('This club was deleted')).toBeOnTheScreen();
});
