import { createTestId } from '@bellpack/domain/testing/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { openEntryForm } from '../testing/entryActions';
import { launchApp, quitApp } from '../testing/launchApp';
import { openScreen, waitForRoute } from '../testing/navigationActions';
import { createAnnouncement, listAlertMessages, startPushPhone } from '../testing/pushFixtures';
import { launchLakeviewStudent, listPendingByTitle } from '../testing/reminderFixtures';
import { answerConfirmation, fillField, pressControl } from '../testing/screenActions';
import { addMembership, createClient, createSchool } from '../testing/testServer';
import { navigationRef } from './navigation';

/** Lakeview is active. The phone has not yet synced the membership in Riverside. */
async function launchWithSecondSchool() {
  const { phone, school } = await launchLakeviewStudent();
  const { schoolId, ids } = await createSchool('riverside');
  await addMembership(school.student, { schoolId, roles: ['student'] });
  const clubData = { type: 'club', schoolId, clubId: ids['Ceramics']! } as const;
  return { phone, student: school.student, clubData };
}

describe('a tap', () => {
  it("opens a class reminder's class on an offline cold start", async () => {
    const { phone } = await launchLakeviewStudent();
    await quitApp(phone);
    phone.goOffline();

    phone.notifications.tapNotification(listPendingByTitle(phone, 'Math 7')[0]!.data!);
    await launchApp(phone);

    await waitForRoute('ClassDetail', { date: '2027-01-05' });
    expect(await screen.findByText(/Mrs\. Chen/)).toBeOnTheScreen();
  });

  it('opens an event', async () => {
    const { phone, school } = await launchLakeviewStudent();
    const eventId = school.ids['Family science night']!;

    phone.notifications.tapNotification({ type: 'event', schoolId: school.schoolId, eventId });

    await waitForRoute('EventDetail', { eventId });
  });

  it('opens an announcement', async () => {
    const { phone, school } = await launchLakeviewStudent();
    const announcementId = school.ids['Lost and found']!;

    phone.notifications.tapNotification({ type: 'announcement', schoolId: school.schoolId, announcementId });

    await waitForRoute('AnnouncementDetail', { announcementId });
  });

  it("opens a club message's thread", async () => {
    const { phone, school } = await launchLakeviewStudent();
    const threadId = createTestId();

    phone.notifications.tapNotification({ type: 'clubMessage', schoolId: school.schoolId, threadId });

    await waitForRoute('ClubThread', { threadId });
  });

  it('shows an error if the user is no longer in its school', async () => {
    const { phone } = await launchLakeviewStudent();

    phone.notifications.tapNotification({ type: 'club', schoolId: createTestId(), clubId: createTestId() });

    expect(await screen.findByText(/from a school that isn’t available/)).toBeOnTheScreen();
  });
});

describe('a tap for another school', () => {
  it('syncs, switches to that school and opens its club', async () => {
    const { phone, clubData } = await launchWithSecondSchool();

    phone.notifications.tapNotification(clubData);

    expect(await screen.findByText(/Open studio on the wheel/)).toBeOnTheScreen();
  });

  it("closes the previous school's screens", async () => {
    const { phone, clubData } = await launchWithSecondSchool();
    await openScreen('EditSchedule');

    phone.notifications.tapNotification(clubData);

    await waitForRoute('ClubDetail', { clubId: clubData.clubId });
    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs', 'ClubDetail']);
  });

  it('lets the user finish an open edit in its own school', async () => {
    const { phone, student, clubData } = await launchWithSecondSchool();
    await openEntryForm('Math 7');
    await fillField('Room', 'Lab 9');

    phone.notifications.tapNotification(clubData);
    await answerConfirmation(phone, 'Keep editing');
    await pressControl('Save');
    await phone.waitUntilIdle();

    expect((await createClient(student).getPersonalData()).entries).toMatchObject([
      { fields: { room: 'Lab 9' } },
    ]);
  });
});

it('opens a tapped push in the school that sent it', async () => {
  const riverside = await createSchool('riverside');
  const lakeview = await createSchool('lakeview');
  await addMembership(riverside.parent, { schoolId: lakeview.schoolId, roles: ['parent'] });
  const { phone, pushToken } = await startPushPhone(riverside.parent);
  phone.getServices().preferences.switchSchool(riverside.schoolId);
  await phone.stopServices();
  await createAnnouncement(lakeview, { body: 'Lakeview is closed today.' });
  await waitFor(async () => expect(await listAlertMessages(pushToken)).toHaveLength(1));
  const [message] = await listAlertMessages(pushToken);

  phone.notifications.tapNotification(message!.data);
  await launchApp(phone);

  expect(await screen.findByRole('header', { name: 'Snow day' })).toBeOnTheScreen();
  expect(screen.getByText(/^Lakeview.* · Jan 12, 2027/)).toBeOnTheScreen();
});
