import { randomUUID } from 'node:crypto';

import { SAMPLE_PASSWORD } from '@bellpack/dev/seed/sampleSchool';
import { waitFor } from '@testing-library/react-native';

import { waitForRoute } from './navigationActions';
import { answerConfirmation, fillField, pressControl } from './screenActions';
import type { TestPhone } from './testPhone';
import { listMail } from './testServer';

export function generateEmail(): string {
  return `${randomUUID()}@users.example`;
}

/** Waits for a mail to `address` that holds a code, and returns the first such code. */
export async function waitForMailedCode(address: string): Promise<string> {
  return waitFor(async () => {
    const mailText = (await listMail(address)).map(({ text }) => text).join('\n');
    const code = mailText.match(/^[A-Z\d-]{6,}$/m)?.[0];
    if (!code) throw new Error(`No mail to ${address} holds a code`);
    return code;
  });
}

export async function submitSignIn(email: string, password = SAMPLE_PASSWORD): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

export async function submitSignUp(email = generateEmail(), password = SAMPLE_PASSWORD): Promise<void> {
  await pressControl('Create an account');
  await waitForRoute('SignUp');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Create account');
}

export async function submitJoinCode(code: string, roleLabel = 'Student'): Promise<void> {
  await fillField('Join code', code);
  await pressControl(roleLabel, 'radio');
  await pressControl('Join school');
}

export async function submitProfile(displayName: string): Promise<void> {
  await fillField('Your name', displayName);
  await pressControl('Finish');
}

/** Starts on Sign In, and uses the mailed code. */
export async function submitPasswordReset(email: string, newPassword = SAMPLE_PASSWORD): Promise<void> {
  await fillField('E-mail', email);
  await pressControl('Forgot password?');
  await pressControl('Send code');
  await fillField('Code from the e-mail', await waitForMailedCode(email));
  await fillField('New password', newPassword);
  await pressControl('Save and sign in');
}

export async function submitAccountDeletion(phone: TestPhone, password = SAMPLE_PASSWORD): Promise<void> {
  await pressControl('Delete account');
  await fillField('Password', password);
  await pressControl('Delete my account');
  await answerConfirmation(phone, 'Delete');
}
