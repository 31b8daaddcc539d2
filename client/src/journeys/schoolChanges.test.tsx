import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { screen } from '@testing-library/react-native';

import { waitForRoute } from '../testing/identityActions';
import { importRows } from '../testing/importActions';
import { launchApp, launchAppAs, openScreen, quitApp, restartApp } from '../testing/launchApp';
import { launchLakeviewStudent, listPendingByTitle, openEntryForm } from '../testing/reminderFixtures';
import { findButton } from '../testing/scheduleScreens';
import { fillField, pressControl } from '../testing/screenActions';
import type { TestPhone } from '../testing/testPhone';
import { createClient } from '../testing/testServer';

let school: SampleSchool;
let phone: TestPhone;

beforeEach(async () => {
  ({ school, phone } = await launchLakeviewStudent());
});

async function changeMathRoom() {
  await openEntryForm('Math 7');
  await fillField('Room', 'Annex');
  await pressControl('Save');
  await waitForRoute('EditSchedule');
  await pressControl('Back');
  await phone.waitUntilIdle();
}

async function renamePeriod(oldName: string, newName: string) {
  const { callEndpoint } = createClient(school.admin);
  const schedule = (await callEndpoint(bellScheduleEndpoints.listBellSchedules)).bellSchedules[0]!;
  const periods = schedule.periods.map((period) =>
    period.label === oldName ? { ...period, label: newName } : period,
  );
  await callEndpoint(bellScheduleEndpoints.updateBellSchedule, {
    params: { bellScheduleId: schedule.id },
    body: { ...schedule, periods, renames: [{ field: 'label', oldName, newName }] },
  });
}

it('keeps a class that was edited offline before its period was renamed', async () => {
  phone.goOffline();
  await changeMathRoom();
  await renamePeriod('Period 3', 'Block C');

  await phone.goOnline();

  expect(await findButton(/^Math 7(?=.*Block C)(?=.*Annex)/)).toBeOnTheScreen();
});

it('keeps a customized class and its reminders after an import replaces its period', async () => {
  await changeMathRoom();
  await quitApp(phone);
  const adminPhone = await launchAppAs(school.admin);

  await openScreen('Admin', { screen: 'Import', params: { kind: 'bells' } });
  await importRows(adminPhone, ['Schedule,Period,Start,End', 'Regular,Morning,10:30,11:45']);
  await pressControl('Done');
  await openScreen('Admin', { screen: 'Import', params: { kind: 'roster' } });
  await importRows(adminPhone, [
    'Student number,Name,Course,Period',
    '710244,Noah Brooks,Math 7,Morning',
    '710318,Priya Shah,Math 7,Morning',
  ]);
  await quitApp(adminPhone);
  await launchApp(phone);

  expect(await findButton(/^Math 7(?=.*10:30 AM)(?=.*Annex)/)).toBeOnTheScreen();
  expect(listPendingByTitle(phone, 'Math 7')[0]?.body).toMatch(/10:30 AM.*Annex/);
});

it('moves Today and the reminders when the timezone changes to one far east of UTC', async () => {
  const { callEndpoint } = createClient(school.admin);
  const settings = await callEndpoint(schoolEndpoints.getSchoolSettings);
  await callEndpoint(schoolEndpoints.updateSchoolSettings, {
    body: { ...settings, timezone: 'Pacific/Kiritimati' },
  });

  await phone.runSync();

  expect(await screen.findByText('Wednesday, Jan 6')).toBeOnTheScreen();
  expect(listPendingByTitle(phone, 'Math 7')[0]?.fireAt).toEqual(new Date('2027-01-06T09:55+14:00'));
});

it('shows no class and plans no reminder after the last term', async () => {
  phone.setNow('2027-08-03T09:50-04:00');

  await restartApp(phone);

  expect(await screen.findByText('No classes today')).toBeOnTheScreen();
  expect(phone.notifications.getPendingNotifications()).toEqual([]);
});

it('guesses no class on a phone that has been offline beyond the cached calendar', async () => {
  phone.goOffline();
  phone.setNow('2028-03-07T09:50-05:00');

  await restartApp(phone);

  expect(await screen.findByText(/connect/i)).toBeOnTheScreen();
  expect(screen.queryByText('Math 7')).toBeNull();
  expect(listPendingByTitle(phone, 'Math 7')).toEqual([]);
});
