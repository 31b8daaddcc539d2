import { launchAppAs } from '../testing/launchApp';
import { editCalendarDay } from '../testing/scheduleAdminActions';
import { pressControl } from '../testing/screenActions';
import { findButton, queryButton } from '../testing/screenQueries';
import { setFontScale } from '../testing/setFontScale';
import { createSchool } from '../testing/testServer';

// The student's Biology meets in Period 2, from 10:05 to 11:35, on A days only.
it("acceptance 3: a Monday marked as A day shows the A day course at its period's bell times", async () => {
  setFontScale(1);
  const school = await createSchool();
  await editCalendarDay(school, '2027-01-18', { noSchool: false, dayType: 'B day' });
  const phone = await launchAppAs(school.student);
  await pressControl('Schedule');
  await pressControl('Next week');
  await findButton(/^World History, Monday, Jan 18/);
  expect(queryButton(/^Biology, Monday/)).toBeNull();

  await editCalendarDay(school, '2027-01-18', { noSchool: false, dayType: 'A day' });
  await phone.runSync();

  expect(await findButton('Biology, Monday, Jan 18, 10:05 – 11:35 AM · Lab 2')).toBeOnTheScreen();
});
