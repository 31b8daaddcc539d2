import { SAMPLE_PASSWORD, type SampleSchool, type SampleUser } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { screen } from '@testing-library/react-native';

import { generateEmail, submitAccountDeletion, waitForMailedCode } from '../../testing/identityActions';
import { launchAppAs } from '../../testing/launchApp';
import { openScreen, waitForRoute } from '../../testing/navigationActions';
import { answerConfirmation, fillField, pickOption, pressControl } from '../../testing/screenActions';
import { findButton } from '../../testing/screenQueries';
import { addMembership, createClient, createSchool } from '../../testing/testServer';

let school: SampleSchool;

beforeEach(async () => {
  school = await createSchool();
});

async function openSettingsAs(user: SampleUser) {
  const phone = await launchAppAs(user);
  await openScreen('Settings');
  return phone;
}

it('switches the language to Spanish', async () => {
  await openSettingsAs(school.student);

  await pickOption(/^Language/, 'Español');

  expect(await screen.findByText('Preferencias')).toBeOnTheScreen();
});

describe('school', () => {
  it('switches to another school offline', async () => {
    const { schoolId } = await createSchool('lakeview');
    const phone = await openSettingsAs(await addMembership(school.teacher, { schoolId, roles: ['parent'] }));
    phone.goOffline();

    await pickOption(/^Switch school/, /^Lakeview/);

    expect(await findButton(/^Switch school, Lakeview/)).toBeOnTheScreen();
  });

  it("lists a student's linked parents", async () => {
    await openSettingsAs(school.student);

    await pressControl('Linked parents');

    expect(await screen.findByText('Elena Torres')).toBeOnTheScreen();
  });

  it('lets a teacher add the parent role and link a student', async () => {
    await openSettingsAs(school.teacher);

    await pressControl(/^I’m also a parent here/);
    await fillField('Join code', school.joinCodes.parent);
    await pressControl('Join school');
    await fillField('Linked-student code', school.unclaimedStudent.parentLinkCode);
    await pressControl('Link student');

    expect(await screen.findByLabelText('Ava Nguyen, Grade 10')).toBeOnTheScreen();
  });

  it("removes a school's cache after leaving it", async () => {
    const phone = await openSettingsAs(school.student);

    await pressControl('Leave school');
    await answerConfirmation(phone, 'Leave');

    await waitForRoute('JoinSchool');
    expect(phone.getState().cachedSchools).toEqual([]);
  });

  it('tells the last admin why they cannot leave', async () => {
    const phone = await openSettingsAs(school.admin);

    await pressControl('Leave school');
    await answerConfirmation(phone, 'Leave');

    expect(await screen.findByText(/A school needs at least one admin/)).toBeOnTheScreen();
  });
});

describe('account', () => {
  it('warns about an unsent edit before signing out', async () => {
    const phone = await openSettingsAs(school.student);
    phone.goOffline();
    await pickOption(/^Theme/, 'Dark');
    await findButton('Theme, Dark');

    await pressControl('Sign out');

    expect((await answerConfirmation(phone, 'Cancel')).message).toMatch('1 change hasn’t synced');
  });

  it('refuses deletion with a wrong password', async () => {
    const phone = await openSettingsAs(school.student);

    await submitAccountDeletion(phone, 'wrong-password');

    expect(await screen.findByText('This password is incorrect')).toBeOnTheScreen();
  });

  it("deletes the last admin's account after a second confirmation", async () => {
    const phone = await openSettingsAs(school.admin);

    await submitAccountDeletion(phone);
    await answerConfirmation(phone, 'Delete anyway');

    await waitForRoute('SignIn');
  });
});

describe('Profile', () => {
  it('saves the display name', async () => {
    const phone = await openSettingsAs(school.student);

    await pressControl(/^Profile/);
    await fillField('Your name', 'Maya T.');
    await pressControl('Save');
    await waitForRoute('Settings');
    await phone.waitUntilIdle();

    expect((await createClient(school.student).getAccount()).user.displayName).toBe('Maya T.');
  });

  it('verifies the address with the mailed code', async () => {
    const email = generateEmail();
    const { token, account } = await createClient().callEndpoint(authEndpoints.signUp, {
      body: { email, password: SAMPLE_PASSWORD },
    });
    const user = { token, email, userId: account.user.id };
    await openSettingsAs(await addMembership(user, { schoolId: school.schoolId, roles: ['parent'] }));

    await pressControl(/^Profile/);
    await pressControl(/^Verify e-mail/);
    await pressControl('Send code');
    await fillField('Code from the e-mail', await waitForMailedCode(email));
    await pressControl('Verify');

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    await openSettingsAs(school.student);

    await pressControl(/^Profile/);
    await pressControl('Change password');
    await fillField('Current password', SAMPLE_PASSWORD);
    await fillField('New password', 'another-password');
    await pressControl('Save');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});
