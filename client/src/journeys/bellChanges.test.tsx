import { fireEvent, screen } from '@testing-library/react-native';

import { openEntryForm } from '../testing/entryActions';
import { restartApp } from '../testing/launchApp';
import { launchLakeviewStudent, listPendingByTitle } from '../testing/reminderFixtures';
import { delayDefaultBells } from '../testing/scheduleAdminActions';
import { answerConfirmation, fillField, pressControl } from '../testing/screenActions';

/** Runs `editMath` on Math 7 (10:00 to 10:45). The admin then delays every bell by 20 minutes. */
async function editThenDelayBells(editMath: () => Promise<void>) {
  const { phone, school } = await launchLakeviewStudent({ now: '2027-01-05T07:00-05:00' });
  await openEntryForm('Math 7');
  await editMath();
  await pressControl('Save');
  await phone.waitUntilIdle();
  await delayDefaultBells(school, 20);
  await restartApp(phone);
  return phone;
}

it('moves only the reminders of unedited entries', async () => {
  const phone = await editThenDelayBells(() => fillField('Room', 'Lab 9'));

  expect(listPendingByTitle(phone, 'Math 7')[0]?.body).toBe('Starts at 10:00 AM · Lab 9');
  expect(listPendingByTitle(phone, 'Social Studies')[0]?.body).toBe('Starts at 11:15 AM · Room 25');
});

it('moves an entry with the bells if only its color was changed', async () => {
  const phone = await editThenDelayBells(async () => {
    const [unselectedColor] = screen.getAllByRole('radio', { name: /^(Purple|Blue)$/, checked: false });
    fireEvent.press(unselectedColor!);
  });

  expect(listPendingByTitle(phone, 'Math 7')[0]?.body).toBe('Starts at 10:20 AM · Room 18');
});

it('keeps a deleted class hidden after a bell change', async () => {
  const { phone, school } = await launchLakeviewStudent();
  await openEntryForm('Math 7');
  await pressControl('Delete from my schedule');
  await answerConfirmation(phone, 'Delete');

  await delayDefaultBells(school, 20);
  await restartApp(phone);

  expect(await screen.findByText('Social Studies')).toBeOnTheScreen();
  expect(screen.queryByText('Math 7')).toBeNull();
});
