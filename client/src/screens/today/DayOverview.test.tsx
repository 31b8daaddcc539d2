import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import type { Role } from '@bellpack/domain/models/membership';
import { screen } from '@testing-library/react-native';

import { launchAppAs, launchAppWithoutBells } from '../../testing/launchApp';
import { waitForRoute } from '../../testing/navigationActions';
import { pressControl } from '../../testing/screenActions';
import { findButton, queryButton } from '../../testing/screenQueries';
import { createClient, createMember, createSchool } from '../../testing/testServer';

let school: SampleSchool;

async function launchNewMember(role: Role) {
  await launchAppAs(await createMember(school.schoolId, role));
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

it('links the admin of a school without bells to the setup checklist', async () => {
  await launchAppWithoutBells(school.admin);
  await screen.findByText('No classes today');

  await pressControl('Open setup checklist');

  await waitForRoute('SetupChecklist');
});
