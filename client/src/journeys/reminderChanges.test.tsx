import { membershipEndpoints } from '@bellpack/domain/api/memberships';

import { openEntryForm } from '../testing/entryActions';
import { restartApp } from '../testing/launchApp';
import { launchLakeviewStudent, listDeliveredTitles, listPendingByTitle } from '../testing/reminderFixtures';
import {
  editCalendarDay,
  enrollStudentInNewCourse,
  removeStudentFromCourse,
} from '../testing/scheduleAdminActions';
import { fillField, pressControl } from '../testing/screenActions';
import { createClient } from '../testing/testServer';

it('cancels the pending reminders of a day that becomes noSchool', async () => {
  const { phone, school } = await launchLakeviewStudent({ now: '2027-01-13T05:30-05:00' });
  expect(listPendingByTitle(phone, 'Math 7')[0]?.fireAt).toEqual(new Date('2027-01-13T09:55-05:00'));

  await editCalendarDay(school, '2027-01-13', { noSchool: true });
  await phone.runSync();
  phone.setNow('2027-01-13T23:59-05:00');

  expect(listDeliveredTitles(phone)).toEqual([]);
  expect(listPendingByTitle(phone, 'Math 7')[0]?.fireAt).toEqual(new Date('2027-01-14T09:55-05:00'));
});

it('notifies once if the app launches at 09:50, 09:54 and 09:56', async () => {
  const { phone } = await launchLakeviewStudent();

  for (const time of ['09:54', '09:56']) {
    phone.setNow(`2027-01-05T${time}-05:00`);
    await restartApp(phone);
  }
  phone.setNow('2027-01-05T10:00-05:00');

  expect(listDeliveredTitles(phone)).toEqual(['Math 7']);
});

it('uses the lead and the end reminder chosen in Edit Entry', async () => {
  const { phone } = await launchLakeviewStudent({ now: '2027-01-05T09:00-05:00' });

  await openEntryForm('Math 7');
  await pressControl('Before it ends');
  await pressControl('10 min');
  await pressControl('Save');
  await phone.waitUntilIdle();

  expect(listPendingByTitle(phone, 'Math 7').slice(0, 2)).toMatchObject([
    { fireAt: new Date('2027-01-05T09:50-05:00'), body: 'Starts at 10:00 AM · Room 18' },
    { fireAt: new Date('2027-01-05T10:35-05:00'), body: 'Ends at 10:45 AM · Room 18' },
  ]);
});

it('keeps the school-local time across the end of DST', async () => {
  const { phone, school } = await launchLakeviewStudent({ now: '2026-10-30T12:00Z' });
  for (const date of ['2026-10-30', '2026-11-02']) {
    await editCalendarDay(school, date, { noSchool: false, bellScheduleId: school.ids['Regular'] });
  }

  await phone.runSync();

  expect(listPendingByTitle(phone, 'Math 7').slice(0, 2)).toMatchObject([
    { fireAt: new Date('2026-10-30T13:55Z') },
    { fireAt: new Date('2026-11-02T14:55Z') },
  ]);
});

it('replaces the reminders of a customized course that the student left', async () => {
  const { phone, school } = await launchLakeviewStudent();
  await openEntryForm('Life Science');
  await fillField('Title', 'Biology');
  await pressControl('Save');
  await phone.waitUntilIdle();
  expect(listPendingByTitle(phone, 'Biology')).not.toEqual([]);

  await removeStudentFromCourse(school, 'Life Science');
  await enrollStudentInNewCourse(school, 'Chemistry', [{ dayType: null, periodLabel: 'Period 2' }]);
  await phone.runSync();

  expect(listPendingByTitle(phone, 'Biology')).toEqual([]);
  expect(listPendingByTitle(phone, 'Chemistry')).not.toEqual([]);
});

it('removes the reminders of a school that the user left', async () => {
  const { phone, school } = await launchLakeviewStudent();

  await createClient(school.student).callEndpoint(membershipEndpoints.leaveSchool);
  await phone.runSync();

  expect(phone.notifications.getPendingNotifications()).toEqual([]);
});
