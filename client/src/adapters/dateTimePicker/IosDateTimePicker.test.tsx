import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { pressControl } from '../../testing/screenActions';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

async function selectTime(instant: string) {
  const handleConfirm = jest.fn();
  await renderScreen(() => (
    <IosDateTimePicker
      mode="time"
      label="Start"
      value="10:00"
      onConfirm={handleConfirm}
      onCancel={jest.fn()}
    />
  ));
  fireEvent(await screen.findByLabelText('Start'), 'valueChange', {}, new Date(instant));
  return handleConfirm;
}

it('confirms the selected time on Done', async () => {
  const handleConfirm = await selectTime('2000-01-01T14:45:00Z');

  await pressControl('Done');

  expect(handleConfirm).toHaveBeenCalledWith('14:45');
});

it('discards the selected time on Cancel', async () => {
  const handleConfirm = await selectTime('2000-01-01T14:45:00Z');

  await pressControl('Cancel');

  expect(handleConfirm).not.toHaveBeenCalled();
});
