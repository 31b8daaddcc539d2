import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { buildJoinLink } from '@bellpack/domain/links/joinLink';
import { screen } from '@testing-library/react-native';

import { selectActiveSchool } from '../../services/store/selectors';
import { submitJoinCode, submitProfile, submitSignUp } from '../../testing/identityActions';
import { launchApp, launchAppAs, restartApp } from '../../testing/launchApp';
import { waitForRoute } from '../../testing/navigationActions';
import { answerConfirmation, fillField, pressControl } from '../../testing/screenActions';
import { createTestPhone } from '../../testing/testPhone';
import { createMember, createSchool, createUser } from '../../testing/testServer';

let school: SampleSchool;

beforeEach(async () => {
  school = await createSchool();
});

function buildStudentLink() {
  const { studentNumber, claimCode } = school.unclaimedStudent;
  return buildJoinLink({ code: school.joinCodes.student, role: 'student', studentNumber, claimCode });
}

function buildParentLink() {
  return buildJoinLink({
    code: school.joinCodes.parent,
    role: 'parent',
    linkCode: school.unclaimedStudent.parentLinkCode,
  });
}

it('keeps the codes of a cold-start link through sign-up and Profile Setup', async () => {
  const phone = createTestPhone();
  phone.incomingLinks.initialUrl = buildStudentLink();
  await launchApp(phone);

  await submitSignUp();
  await screen.findByDisplayValue(school.joinCodes.student);
  await pressControl('Join school');
  await submitProfile('Ava');

  await waitForRoute('Today');
  expect(phone.getState().account?.memberships).toMatchObject([
    { rosterEntryId: school.unclaimedStudent.rosterEntryId },
  ]);
});

it('fills in a link that is scanned during Profile Setup and keeps the typed name', async () => {
  const phone = await launchAppAs(await createUser());
  await submitJoinCode(school.joinCodes.student);
  await fillField('Your name', 'Ava');

  phone.incomingLinks.receiveUrl(buildStudentLink());
  await pressControl('Join school');
  await screen.findByDisplayValue(school.unclaimedStudent.studentNumber);
  await pressControl('Finish');

  await waitForRoute('Today');
  expect(phone.getState().account).toMatchObject({
    user: { displayName: 'Ava' },
    memberships: [{ rosterEntryId: school.unclaimedStudent.rosterEntryId }],
  });
});

it('links a student in a second school and makes that school active', async () => {
  const phone = await launchAppAs((await createSchool('lakeview')).parent);

  phone.incomingLinks.receiveUrl(buildParentLink());
  await pressControl('Join school');
  await pressControl('Finish');

  await waitForRoute('Today');
  await phone.waitUntilIdle();
  expect(selectActiveSchool(phone.getState())?.personalData.linkedStudents).toMatchObject([
    { name: 'Ava Nguyen' },
  ]);
});

it("opens the claim form for a member of the link's school", async () => {
  const student = await createMember(school.schoolId, 'student');
  const phone = await launchAppAs(student);

  phone.incomingLinks.receiveUrl(buildStudentLink());
  await pressControl('Join school');
  await pressControl('Connect');

  expect(await screen.findByText('Your school record is connected')).toBeOnTheScreen();
});

it('links another student from a cold start with a cached school', async () => {
  const phone = await launchAppAs(school.parent);

  phone.incomingLinks.initialUrl = buildParentLink();
  await restartApp(phone);
  await pressControl('Join school');
  await pressControl('Link student');

  expect(await screen.findByText('Ava Nguyen is linked')).toBeOnTheScreen();
});

it("discards a link's codes at sign-out", async () => {
  const phone = await launchAppAs(await createUser());
  phone.incomingLinks.receiveUrl(buildStudentLink());
  await screen.findByDisplayValue(school.joinCodes.student);
  await pressControl('Join school');
  await screen.findByDisplayValue(school.unclaimedStudent.studentNumber);

  await pressControl('Sign out');
  await answerConfirmation(phone, 'Sign out');

  await waitForRoute('SignIn');
  expect(phone.getServices().profilePrefills.size).toBe(0);
});
