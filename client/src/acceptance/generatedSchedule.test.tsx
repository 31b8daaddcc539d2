import { launchAppAs } from '../testing/launchApp';
import { editCalendarDay } from '../testing/scheduleAdminActions';
import { findButton, queryButton, setFontScale } from '../testing/scheduleScreens';
import { pressControl } from '../testing/screenActions';
import { createSchool } from '../testing/testServer';

/** The student's Biology meets in Period 2 (10:05 to 11:35) on A days. */
async function openScheduleWithMondayAs(dayType: string) {
  const school = await createSchool();
  await editCalendarDay(school, '2027-01-18', { noSchool: false, dayType });
  setFontScale(1);
  await launchAppAs(school.student);
  await pressControl('Schedule');
  await pressControl('Next week');
}

it("acceptance 3: a Monday marked as A day shows the A day course at its period's bell times", async () => {
  await openScheduleWithMondayAs('A day');

  expect(await findButton('Biology, Monday, Jan 18, 10:05 – 11:35 AM · Lab 2')).toBeOnTheScreen();
});

it('acceptance 3: a Monday marked as B day does not show the A day course', async () => {
  await openScheduleWithMondayAs('B day');

  expect(await findButton(/^World History, Monday, Jan 18/)).toBeOnTheScreen();
  expect(queryButton(/^Biology, Monday/)).toBeNull();
});
