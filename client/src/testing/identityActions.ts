import { randomUUID } from 'node:crypto';

import { SAMPLE_PASSWORD } from '@bellpack/dev/seed/sampleSchool';
import { waitFor } from '@testing-library/react-native';

import { navigationRef } from '../routes/navigation';
import type { AdminParamList, AppParamList, TabParamList } from '../routes/paramLists';
import { fillField, pressControl } from './screenActions';
import { listMail } from './testServer';

export function generateEmail(): string {
  return `${randomUUID()}@users.example`;
}

export async function waitForRoute(
  routeName: keyof (AppParamList & TabParamList & AdminParamList),
): Promise<void> {
  await waitFor(() =>
    expect(navigationRef.isReady() && navigationRef.getCurrentRoute()?.name).toBe(routeName),
  );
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
