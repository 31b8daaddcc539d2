import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { screen } from '@testing-library/react-native';

import { changeEntryRoom } from '../testing/entryActions';
import { importRows } from '../testing/importActions';
import { launchApp, launchAppAs, quitApp, restartApp } from '../testing/launchApp';
import { openScreen } from '../testing/navigationActions';
import { launchLakeviewStudent, listPendingByTitle } from '../testing/reminderFixtures';
import { updateDefaultBells } from '../testing/scheduleAdminActions';
import { pressControl } from '../testing/screenActions';
import { findButton } from '../testing/screenQueries';
import type { TestPhone } from '../testing/testPhone';
import { createClient } from '../testing/testServer';

let school: SampleSchool;
let phone: TestPhone;

beforeEach(async () => {
  ({ school, phone } = await launchLakeviewStudent());
});

function renamePeriod(oldName: string, newName: string) {
  return updateDefaultBells(
    school,
    (periods) => periods.map((period) => (period.label === oldName ? { ...period, label: newName } : period)),
    [{ field: 'label', oldName, newName }],
  );
}

it('keeps a class that was edited offline before its period was renamed', async () => {
  phone.goOffline();
  await changeEntryRoom(phone, 'Math 7', 'Annex');
  await renamePeriod('Period 3', 'Block C');

  await phone.goOnline();

  expect(await findButton(/^Math 7(?=.*Block C)(?=.*Annex)/)).toBeOnTheScreen();
});

it('keeps a customized class and its reminders after an import replaces its period', async () => {
  await changeEntryRoom(phone, 'Math 7', 'Annex');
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

it('shows no class on a phone that has been offline beyond the cached calendar', async () => {
  phone.goOffline();
  phone.setNow('2028-03-07T09:50-05:00');

  await restartApp(phone);

  expect(await screen.findByText(/connect/i)).toBeOnTheScreen();
  expect(screen.queryByText('Math 7')).toBeNull();
  expect(listPendingByTitle(phone, 'Math 7')).toEqual([]);
});
