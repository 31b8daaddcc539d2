import { authEndpoints } from '@bellpack/domain/api/auth';
import { screen } from '@testing-library/react-native';

import {
  generateEmail,
  submitPasswordReset,
  submitSignIn,
  submitSignUp,
} from '../../testing/identityActions';
import { launchApp, launchAppAs } from '../../testing/launchApp';
import { waitForRoute } from '../../testing/navigationActions';
import { pressControl } from '../../testing/screenActions';
import { findConnectionError } from '../../testing/screenQueries';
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

  it('shows a connection error while offline', async () => {
    const phone = createTestPhone();
    await launchApp(phone);
    phone.goOffline();

    await submitSignIn(generateEmail());

    expect(await findConnectionError()).toBeOnTheScreen();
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

  it('refuses an address that has an account', async () => {
    const { email } = await createUser();
    await launchApp(createTestPhone());

    await submitSignUp(email);

    expect(await screen.findByText(/This address already has an account/)).toBeOnTheScreen();
  });
});

it('signs in after a password reset with the mailed code', async () => {
  const { email } = await createUser();
  await launchApp(createTestPhone());

  await submitPasswordReset(email, 'another-password');

  expect(await screen.findByText(`Signed in as ${email}`)).toBeOnTheScreen();
});

it('opens Privacy from Sign Up', async () => {
  await launchApp(createTestPhone());
  await pressControl('Create an account');

  await pressControl('How we protect your privacy');

  await waitForRoute('Privacy');
});
