import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import type { Role } from '@bellpack/domain/models/membership';
import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../routes/navigation';
import { waitForRoute } from '../../testing/identityActions';
import { launchApp, launchAppAs } from '../../testing/launchApp';
import { findButton, queryButton } from '../../testing/scheduleScreens';
import { pressControl } from '../../testing/screenActions';
import { stubResponses } from '../../testing/syncFixtures';
import { createTestPhone } from '../../testing/testPhone';
import { addMembership, createClient, createSchool, createUser } from '../../testing/testServer';

let school: SampleSchool;

async function launchNewMember(role: Role) {
  await launchAppAs(
    await addMembership(await createUser('Sam Lee'), { schoolId: school.schoolId, roles: [role] }),
  );
}

beforeEach(async () => {
  school = await createSchool();
});

it('shows a teacher the classes that they teach', async () => {
  await launchAppAs(school.teacher);

  expect(await findButton(/^World History, Now/)).toBeOnTheScreen();
  expect(queryButton('Geography, 11:40 AM – 12:25 PM · Room 214')).toBeOnTheScreen();
});

it('shows a parent where each child is now', async () => {
  await launchAppAs(school.parent);

  expect(await findButton(/^World History, Now.*Room 214/)).toBeOnTheScreen();
  expect(queryButton(/^Geometry, Now.*Room 108/)).toBeOnTheScreen();
});

it('keeps both views for a teacher who is also a parent', async () => {
  const { callEndpoint } = createClient(school.teacher);
  await callEndpoint(membershipEndpoints.joinSchool, {
    body: { code: school.joinCodes.parent, role: 'parent' },
  });
  await callEndpoint(membershipEndpoints.linkStudent, {
    body: { linkCode: school.unclaimedStudent.parentLinkCode },
  });

  await launchAppAs(school.teacher, { now: '2027-01-12T13:10-08:00' });

  expect(await findButton(/^Geography, Now/)).toBeOnTheScreen();
  expect(queryButton(/^Studio Art, Now/)).toBeOnTheScreen();
});

it.each<Role>(['student', 'admin'])(
  "counts down the school's bells for role %s without classes",
  async (role) => {
    await launchNewMember(role);

    expect(await findButton(/^Period 2, Now · until 11:35 AM/)).toBeOnTheScreen();
  },
);

it.each([
  ['student', 'Enter code', 'ClaimRosterEntry'],
  ['teacher', 'Add a class', 'EditEntry'],
  ['parent', 'Link a student', 'LinkedStudents'],
] as const)('offers a new %s "%s", which opens %s', async (role, buttonLabel, expectedRoute) => {
  await launchNewMember(role);

  await pressControl(buttonLabel);

  await waitForRoute(expectedRoute);
});

it('leads the admin of a school without bells to the setup checklist', async () => {
  const schoolData = await createClient(school.admin).getSchoolData();
  const phone = createTestPhone({ token: school.admin.token });
  stubResponses(phone, '/school-data', 200, { ...schoolData, bellSchedules: [] });
  await launchApp(phone);
  await screen.findByText('No classes today');

  await pressControl('Open setup checklist');

  expect(navigationRef.getCurrentRoute()?.name).toBe('SetupChecklist');
});
