import { Platform } from 'react-native';

import {
  createPermittedPhone,
  listDeliveredTitles,
  listPendingByTitle,
  startLakeviewServices,
} from '../../testing/reminderFixtures';
import { enqueueMutation } from '../../testing/syncFixtures';
import { addMembership, createSchool } from '../../testing/testServer';

describe('reminder text', () => {
  it("follows the phone's 24-hour setting", async () => {
    const { phone } = await startLakeviewServices({ uses24HourClock: true });

    expect(listPendingByTitle(phone, 'Fitness')[0]?.body).toBe('Starts at 13:15 · Gym');
  });

  it("gives the school's time on a phone in another timezone", async () => {
    const { phone } = await startLakeviewServices({ timezone: 'Asia/Tokyo' });

    expect(listPendingByTitle(phone, 'Math 7')[0]?.body).toBe('Starts at 10:00 AM · Room 18');
  });

  it('names the school if the user has several', async () => {
    const { phone, school } = await startLakeviewServices();
    await addMembership(school.student, { schoolId: (await createSchool()).schoolId, roles: ['student'] });

    await phone.runSync();

    expect(listPendingByTitle(phone, 'Math 7')[0]?.body).toBe(
      'Starts at 10:00 AM · Room 18 · Lakeview Middle',
    );
  });

  it("names an event's time and location", async () => {
    const { phone, school } = await startLakeviewServices();

    await enqueueMutation(phone, {
      type: 'setEventReminder',
      eventId: school.ids['Family science night']!,
      remind: true,
    });
    await phone.waitUntilIdle();

    expect(listPendingByTitle(phone, 'Family science night')).toMatchObject([
      { body: 'Starts at 6:00 PM · Cafeteria', channelId: 'event' },
    ]);
  });

  it('is replaced, with the channel names, when the language changes', async () => {
    const { phone } = await startLakeviewServices();

    await phone.getServices().sync.enqueueAccountMutation({ type: 'setLanguage', language: 'es' });
    await phone.waitUntilIdle();

    expect(listPendingByTitle(phone, 'Math 7')[0]?.body).toBe('Empieza: 10:00 a.m. · Salón 18');
    expect(phone.notifications.state.channelNames.class_start).toBe('Inicio de clase');
  });
});

describe('refillReminders', () => {
  it('ends a truncated plan with the notice to open the app', async () => {
    const { phone } = await startLakeviewServices();

    expect(phone.notifications.getPendingNotifications().slice(59)).toMatchObject([
      { title: 'Open Bellpack to keep your reminders coming' },
    ]);
  });

  it("schedules nothing for a parent's child", async () => {
    const phone = createPermittedPhone((await createSchool('lakeview')).parent);

    phone.startServices();
    await phone.waitUntilIdle();

    expect(phone.notifications.getPendingNotifications()).toEqual([]);
  });

  it('makes no scheduling call if nothing changed', async () => {
    const { phone } = await startLakeviewServices();
    phone.notifications.state.scheduleCallCount = 0;

    await phone.getServices().reminders.refillReminders();

    expect(phone.notifications.state.scheduleCallCount).toBe(0);
  });

  it('replaces the alarms on a launch only on Android, where a force stop removes them', async () => {
    const { phone } = await startLakeviewServices();
    phone.notifications.state.scheduleCallCount = 0;

    await phone.restartServices();

    expect(phone.notifications.state.scheduleCallCount).toBe(Platform.OS === 'android' ? 60 : 0);
  });

  it.each([
    ['keeps', '09:56', false],
    ['cancels', '11:00', true],
  ])('%s an undelivered 09:55 reminder at %s', async (_, time, isCancelExpected) => {
    const { phone } = await startLakeviewServices();
    const mathReminder = listPendingByTitle(phone, 'Math 7')[0]!;
    jest.spyOn(phone.notifications, 'listPendingNotifications').mockResolvedValueOnce([mathReminder]);
    const cancelSpy = jest.spyOn(phone.notifications, 'cancelNotification');
    phone.setNow(`2027-01-05T${time}-05:00`);

    await phone.getServices().reminders.refillReminders();

    expect(cancelSpy.mock.calls).toEqual(isCancelExpected ? [[mathReminder.identifier]] : []);
  });

  it('schedules the other reminders and reports a failure if the OS refuses one', async () => {
    const { phone } = await startLakeviewServices();
    jest.spyOn(phone.notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Refused'));
    phone.setNow('2027-01-19T09:50-05:00');

    const isSuccessful = await phone.getServices().reminders.refillReminders();

    expect(isSuccessful).toBe(false);
    expect(phone.notifications.getPendingNotifications()).toHaveLength(59);
  });

  it('leaves nothing pending if the user signs out during a refill', async () => {
    const { phone } = await startLakeviewServices();
    const { reminders, session } = phone.getServices();
    const { scheduleNotification } = phone.notifications;
    jest.spyOn(phone.notifications, 'scheduleNotification').mockImplementationOnce(async (notification) => {
      await session.signOut();
      await scheduleNotification(notification);
    });

    await reminders.rescheduleReminders();
    await phone.waitUntilIdle();

    expect(phone.notifications.getPendingNotifications()).toEqual([]);
  });
});

describe('sendTestReminder', () => {
  it('stays within 60 pending notifications', async () => {
    const { phone } = await startLakeviewServices();

    await phone.getServices().reminders.sendTestReminder();

    expect(phone.notifications.getPendingNotifications()).toHaveLength(60);
  });

  it('is delivered even if a refill runs first', async () => {
    const { phone } = await startLakeviewServices();

    await phone.getServices().reminders.sendTestReminder();
    await phone.runSync();
    phone.setNow('2027-01-05T09:50:05-05:00');

    expect(listDeliveredTitles(phone)).toEqual(['Test reminder']);
  });
});
