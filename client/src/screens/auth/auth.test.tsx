import { authEndpoints } from '@bellpack/domain/api/auth';
import { screen } from '@testing-library/react-native';

import {
  generateEmail,
  submitSignIn,
  submitSignUp,
  waitForMailedCode,
  waitForRoute,
} from '../../testing/identityActions';
import { launchApp, launchAppAs } from '../../testing/launchApp';
import { fillField, pressControl } from '../../testing/screenActions';
import { createTestPhone } from '../../testing/testPhone';
import { createClient, createSchool, createUser } from '../../testing/testServer';

describe('Sign In', () => {
  it('opens Today for a member', async () => {
    const school = await createSchool();
    await launchApp(createTestPhone());

    await submitSignIn(school.student.email);

    await waitForRoute('Today');
  });

  it('keeps the address after a wrong password', async () => {
    const { email } = await createUser();
    await launchApp(createTestPhone());

    await submitSignIn(email, 'wrong-password');

    await screen.findByText('The e-mail or password is incorrect.');
    expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const phone = createTestPhone();
    await launchApp(phone);
    phone.goOffline();

    await submitSignIn(generateEmail());

    expect(await screen.findByText(/You need an internet connection/)).toBeOnTheScreen();
  });

  it('fills in the address after the session ends', async () => {
    const user = await createUser();
    const phone = await launchAppAs(user);

    await createClient(user).callEndpoint(authEndpoints.signOut);
    await phone.runSync();

    expect(await screen.findByDisplayValue(user.email)).toBeOnTheScreen();
  });
});

describe('Sign Up', () => {
  it('refuses a short password', async () => {
    await launchApp(createTestPhone());

    await submitSignUp(generateEmail(), 'short');

    expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  it('says that an address is taken', async () => {
    const { email } = await createUser();
    await launchApp(createTestPhone());

    await submitSignUp(email);

    expect(await screen.findByText(/This address already has an account/)).toBeOnTheScreen();
  });
});

it('signs in after a password reset with the mailed code', async () => {
  const { email } = await createUser();
  await launchApp(createTestPhone());

  await fillField('E-mail', email);
  await pressControl('Forgot password?');
  await pressControl('Send code');
  await fillField('Code from the e-mail', await waitForMailedCode(email));
  await fillField('New password', 'another-password');
  await pressControl('Save and sign in');

  expect(await screen.findByText(`Signed in as ${email}`)).toBeOnTheScreen();
});

it('opens Privacy from Sign Up', async () => {
  await launchApp(createTestPhone());
  await pressControl('Create an account');

  await pressControl('How we protect your privacy');

  await waitForRoute('Privacy');
});
