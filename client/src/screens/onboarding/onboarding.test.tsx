import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { screen } from '@testing-library/react-native';

import { selectActiveSchool } from '../../services/store/selectors';
import {
  submitAccountDeletion,
  submitJoinCode,
  submitProfile,
  waitForMailedCode,
} from '../../testing/identityActions';
import { launchAppAs } from '../../testing/launchApp';
import { waitForRoute } from '../../testing/navigationActions';
import { answerConfirmation, fillField, pressControl } from '../../testing/screenActions';
import { findConnectionError } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';
import { createSchool, createUser } from '../../testing/testServer';

let school: SampleSchool;
let phone: TestPhone;

beforeEach(async () => {
  school = await createSchool();
  phone = await launchAppAs(await createUser());
});

async function waitForActiveSchool() {
  await waitForRoute('Today');
  await phone.waitUntilIdle();
  return selectActiveSchool(phone.getState());
}

describe('Join School', () => {
  it('accepts a pasted code with spaces in lowercase', async () => {
    await submitJoinCode([...school.joinCodes.student.toLowerCase()].join(' '));

    await waitForRoute('ProfileSetup');
  });

  it('succeeds on a retry after a lost response', async () => {
    phone.network.mode = 'droppingResponses';
    await submitJoinCode(school.joinCodes.student);
    await findConnectionError();

    phone.network.mode = 'online';
    await pressControl('Join school');

    await waitForRoute('ProfileSetup');
  });

  it('lets a user without a school delete their account', async () => {
    await submitAccountDeletion(phone);

    await waitForRoute('SignIn');
  });
});

describe('Profile Setup', () => {
  it('lets a student skip a wrong claim code', async () => {
    await submitJoinCode(school.joinCodes.student);
    await fillField('Student number', school.unclaimedStudent.studentNumber);
    await fillField('Claim code', '0000-0000-0000');
    await submitProfile('Ava');
    await screen.findByText(/This code and student number don’t match/);

    await pressControl('Continue without a code');

    expect((await waitForActiveSchool())?.membership.rosterEntryId).toBeNull();
  });

  it("claims the entry with a code mailed to the roster's address", async () => {
    const { studentNumber, rosterEntryId } = school.unclaimedStudent;
    const rosterEmail = school.student.email.replace('student', `s${studentNumber}`);
    await submitJoinCode(school.joinCodes.student);

    await fillField('Student number', studentNumber);
    await pressControl('E-mail me my code');
    await fillField('Claim code', await waitForMailedCode(rosterEmail));
    await submitProfile('Ava');

    expect((await waitForActiveSchool())?.membership.rosterEntryId).toBe(rosterEntryId);
  });

  it('asks for the student number before mailing a code', async () => {
    await submitJoinCode(school.joinCodes.student);

    await pressControl('E-mail me my code');

    expect(await screen.findByText('Enter your student number')).toBeOnTheScreen();
  });

  it("claims a teacher's entry", async () => {
    await submitJoinCode(school.joinCodes.teacher, 'Teacher');

    await fillField('Claim code', school.unclaimedTeacher.claimCode);
    await submitProfile('Mr. Patel');

    expect((await waitForActiveSchool())?.membership.rosterEntryId).toBe(
      school.unclaimedTeacher.rosterEntryId,
    );
  });

  it("shows a parent's wrong second code under its own field", async () => {
    await submitJoinCode(school.joinCodes.parent, 'Parent');

    await fillField('Linked-student code', school.unclaimedStudent.parentLinkCode);
    await pressControl('Add another student');
    await fillField('Linked-student code 2', '0000-0000-0000');
    await submitProfile('Linh Nguyen');

    expect(await screen.findByHintText(/This code is incorrect/)).toHaveDisplayValue('0000-0000-0000');
  });

  it('returns to Join School after leaving', async () => {
    await submitJoinCode(school.joinCodes.student);

    await pressControl('Leave school');
    await answerConfirmation(phone, 'Leave');

    await waitForRoute('JoinSchool');
  });
});
