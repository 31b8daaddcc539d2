import type { SampleMember, SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { memberEndpoints } from '@bellpack/domain/api/members';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { answerConfirmation, pressControl } from '../../testing/screenActions';
import { waitUntilTextIsAbsent } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';
import { createClient } from '../../testing/testServer';

let school: SampleSchool;
let phone: TestPhone;

beforeEach(async () => {
  ({ school, phone } = await launchAdminTab('courses'));
  await pressControl('Members, 5');
});

async function listRoles(member: SampleMember) {
  const { memberships } = await createClient(member).getAccount();
  return memberships.flatMap(({ roles }) => roles);
}

function promoteTeacher() {
  return createClient(school.admin).callEndpoint(memberEndpoints.promoteMember, {
    params: { membershipId: school.teacher.membershipId },
  });
}

async function demoteMember(name: RegExp) {
  await pressControl(name);
  await pressControl('Remove admin access');
  return answerConfirmation(phone, 'Remove access');
}

it('filters members by role', async () => {
  await pressControl('Parents');

  expect(await screen.findByText('Elena Torres')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Torres')).toBeNull();
});

it('promotes a teacher', async () => {
  await pressControl(/^Ms. Okafor/);

  await pressControl('Make admin');
  await answerConfirmation(phone, 'Make admin');

  expect(await screen.findByText('Teacher, Admin')).toBeOnTheScreen();
});

it('offers no promotion for a student', async () => {
  await pressControl(/^Maya Torres/);

  await screen.findByText('Remove from school');
  expect(screen.queryByText('Make admin')).toBeNull();
});

it('demotes an admin to their other role', async () => {
  await promoteTeacher();

  await demoteMember(/^Ms. Okafor/);

  await screen.findByText('Make admin');
  expect(await listRoles(school.teacher)).toEqual(['teacher']);
});

it('shows the refusal to demote the last admin', async () => {
  await demoteMember(/^Dana Whitfield/);

  expect(await screen.findByText(/at least one admin/)).toBeOnTheScreen();
});

it('closes the console when the user removes their own only role', async () => {
  await promoteTeacher();

  const dialog = await demoteMember(/^Dana Whitfield/);

  await waitUntilTextIsAbsent('Remove admin access');
  expect(dialog.message).toContain('it will leave the school');
  expect(await listRoles(school.admin)).toEqual([]);
});

it('removes a member', async () => {
  await pressControl(/^Elena Torres/);

  await pressControl('Remove from school');
  await answerConfirmation(phone, 'Remove');

  await screen.findByText('Allow to rejoin');
  expect(await listRoles(school.parent)).toEqual([]);
});

it('allows a removed member to rejoin', async () => {
  await createClient(school.admin).callEndpoint(memberEndpoints.removeMember, {
    params: { membershipId: school.parent.membershipId },
  });
  await pressControl('Removed');
  await pressControl(/^Elena Torres/);

  await pressControl('Allow to rejoin');

  expect(await screen.findByText('Nobody has been removed')).toBeOnTheScreen();
});
