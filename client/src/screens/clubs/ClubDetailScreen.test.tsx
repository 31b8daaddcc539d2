import { clubEndpoints } from '@bellpack/domain/api/clubs';
import { screen, waitFor } from '@testing-library/react-native';

import { launchRiversideAs } from '../../testing/activityFixtures';
import { restartApp } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import { listPendingByTitle } from '../../testing/reminderFixtures';
import { answerConfirmation, pressControl } from '../../testing/screenActions';
import { findButton } from '../../testing/screenQueries';
import { createClient } from '../../testing/testServer';

async function openRoboticsAs(login: 'student' | 'teacher') {
  const fixture = await launchRiversideAs(login);
  await openScreen('ClubDetail', { clubId: fixture.clubId });
  await screen.findByText('Meetings');
  return fixture;
}

it('shows the description, meeting, location and advisor', async () => {
  await openRoboticsAs('student');

  expect(screen.getByText(/^Design, build and program a robot/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday, 3:40 – 5:00 PM · Lab 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ms. Okafor, Advisor')).toBeOnTheScreen();
});

it('sends an offline join after a restart and a reconnection', async () => {
  const { school, phone } = await launchRiversideAs('student');
  const clubId = school.ids['Ceramics']!;
  phone.goOffline();
  await openScreen('ClubDetail', { clubId });

  await pressControl('Join club');
  await screen.findByText('You joined Ceramics');
  await restartApp(phone);
  await phone.goOnline();

  const { clubMemberships } = await createClient(school.student).getPersonalData();
  expect(clubMemberships).toContainEqual({ clubId, remind: true });
});

it('leaves the club after a confirmation', async () => {
  const { phone } = await openRoboticsAs('student');

  await pressControl('Leave club');
  await answerConfirmation(phone, 'Leave');

  expect(await findButton('Join club')).toBeOnTheScreen();
});

it('cancels the reminders when the switch is turned off', async () => {
  const { phone } = await openRoboticsAs('student');
  expect(listPendingByTitle(phone, 'Robotics Club')).not.toEqual([]);

  await pressControl('Meeting reminders');

  await waitFor(() => expect(listPendingByTitle(phone, 'Robotics Club')).toEqual([]));
});

it('schedules reminders for an advisor who turns them on', async () => {
  const { phone } = await openRoboticsAs('teacher');

  await pressControl('Meeting reminders');

  await waitFor(() => expect(listPendingByTitle(phone, 'Robotics Club')).not.toEqual([]));
});

it('shows the member list to the advisor', async () => {
  await openRoboticsAs('teacher');

  await pressControl('Members');

  expect(await screen.findByLabelText('Maya Torres, Student · Grade 10')).toBeOnTheScreen();
});

it('hides Edit club and Members from a student', async () => {
  await openRoboticsAs('student');

  expect(screen.queryAllByRole('button', { name: /^(Edit club|Members)$/ })).toEqual([]);
});

it('shows an empty state after a sync removes the open club', async () => {
  const { school, phone, clubId } = await openRoboticsAs('student');
  await createClient(school.admin).callEndpoint(clubEndpoints.deleteClub, { params: { clubId } });

  await phone.runSync();

  expect(await screen.findByText('This club is no longer offered')).toBeOnTheScreen();
});
