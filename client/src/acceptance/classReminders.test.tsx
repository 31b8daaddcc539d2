import { launchLakeviewStudent, listDeliveredTitles, listPendingByTitle } from '../testing/reminderFixtures';
import { editCalendarDay } from '../testing/scheduleAdminActions';

it('acceptance 5: a class at 10:00 with a lead of 5 minutes notifies at 09:55, except on a noSchool day', async () => {
  const { phone, school } = await launchLakeviewStudent({ now: '2027-01-05T09:50-05:00' });
  expect(listPendingByTitle(phone, 'Math 7')[1]?.fireAt).toEqual(new Date('2027-01-06T09:55-05:00'));
  await editCalendarDay(school, '2027-01-06', { noSchool: true });
  await phone.runSync();

  phone.setNow('2027-01-05T09:54:59-05:00');
  expect(listDeliveredTitles(phone)).toEqual([]);

  phone.setNow('2027-01-05T09:55:00-05:00');
  expect(phone.notifications.getDeliveredNotifications()).toMatchObject([
    { title: 'Math 7', body: 'Starts at 10:00 AM · Room 18', channelId: 'class_start' },
  ]);

  phone.setNow('2027-01-06T00:00-05:00');
  await phone.notifications.dismissDeliveredNotifications();
  phone.setNow('2027-01-06T23:59-05:00');
  expect(listDeliveredTitles(phone)).toEqual([]);
});
