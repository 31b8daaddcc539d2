import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import { pressControl } from '../../testing/screenActions';
import { findButton } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';
import { createSchool } from '../../testing/testServer';

let phone: TestPhone;

/** The cached calendar starts on November 28. */
async function showNovember() {
  await pressControl('Previous month');
  await pressControl('Previous month');
}

beforeEach(async () => {
  phone = await launchAppAs((await createSchool()).student);
  await openScreen('Calendar');
});

it("shows the selected day's bell schedule", async () => {
  await pressControl('Wednesday, Jan 13, A day, Late start');

  expect(await screen.findByText('Bells: Late start')).toBeOnTheScreen();
  expect(screen.getByLabelText('Period 1, 9:45 – 10:55 AM')).toBeOnTheScreen();
});

it('shows the note of a day without school', async () => {
  await pressControl(/^Friday, Jan 22, No school/);

  expect(await screen.findByText('Teacher workday')).toBeOnTheScreen();
});

it('lists the events of a marked day', async () => {
  await pressControl('Friday, Jan 15, A day, 1 event');

  expect(await findButton(/^Basketball vs\. Northgate/)).toBeOnTheScreen();
});

it('loads a month outside the cached window', async () => {
  await showNovember();

  expect(await findButton(/^Thursday, Nov 26, No school, Thanksgiving/)).toBeOnTheScreen();
});

it('marks only the uncached dates as not loaded while offline', async () => {
  phone.goOffline();

  await showNovember();

  expect(await findButton('Thursday, Nov 26, Not loaded')).toBeOnTheScreen();
  expect(await findButton(/^Monday, Nov 30, [AB] day/)).toBeOnTheScreen();
});

it('loads the uncached dates on reconnecting', async () => {
  phone.goOffline();
  await showNovember();
  await findButton('Try again');

  await phone.goOnline();

  expect(await findButton(/^Thursday, Nov 26, No school/)).toBeOnTheScreen();
});
