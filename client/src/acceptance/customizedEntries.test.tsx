import { changeEntryRoom } from '../testing/entryActions';
import { restartApp } from '../testing/launchApp';
import { launchLakeviewStudent } from '../testing/reminderFixtures';
import { delayDefaultBells } from '../testing/scheduleAdminActions';
import { findButton } from '../testing/screenQueries';

it('acceptance 4: after a bell change, an edited entry keeps its room and times, and the others move', async () => {
  const { phone, school } = await launchLakeviewStudent({ now: '2027-01-05T07:00-05:00' });
  await findButton(/^Social Studies.*10:55 – 11:40 AM/);
  await changeEntryRoom(phone, 'Math 7', 'Lab 9');

  await delayDefaultBells(school, 20);
  await restartApp(phone);

  expect(await findButton(/^Math 7.*10:00 – 10:45 AM.*Lab 9/)).toBeOnTheScreen();
  expect(await findButton(/^Social Studies.*11:15 AM – 12:00 PM/)).toBeOnTheScreen();
});
