import type { SampleSchool, SampleUser } from '@bellpack/dev/seed/sampleSchool';
import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { waitForRoute } from '../../testing/navigationActions';
import { pressControl } from '../../testing/screenActions';
import { queryButton } from '../../testing/screenQueries';
import { createSchool } from '../../testing/testServer';

let school: SampleSchool;

async function openMore(user: SampleUser) {
  await launchAppAs(user);
  await pressControl(/^More/);
  await screen.findByText('Bellpack 1.0.0');
}

beforeAll(async () => {
  school = await createSchool();
});

it.each([
  ['Maya Torres, Student · Riverside High', 'Profile'],
  ['Announcements, 2 unread', 'Announcements'],
  ['Bells', 'Bells'],
  ['Settings', 'Settings'],
] as const)('navigates from "%s" to %s', async (rowLabel, expectedRoute) => {
  await openMore(school.student);

  await pressControl(rowLabel);

  await waitForRoute(expectedRoute);
});

it('offers the admin console to an admin', async () => {
  await openMore(school.admin);

  expect(queryButton('Admin console')).toBeOnTheScreen();
});

it('hides the admin console from a teacher', async () => {
  await openMore(school.teacher);

  expect(queryButton('Admin console')).toBeNull();
});
