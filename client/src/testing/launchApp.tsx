import './configureRendering';

import type { SampleMember } from '@bellpack/dev/seed/sampleSchool';
import { render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { flushRendering } from './screenActions';
import { stubResponses } from './syncFixtures';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';
import { createClient } from './testServer';

/** Cold-starts the app on `phone`. Resolves after the launch sync, unless requests are hanging. */
export async function launchApp(phone: TestPhone): Promise<void> {
  render(<App services={phone.startServices()} />);
  await phone.waitUntilIdle();
  await flushRendering();
}

/** Launches the app on a new phone that holds the session of `user`. */
export async function launchAppAs(user: { token: string }, options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = createTestPhone({ ...options, token: user.token });
  await launchApp(phone);
  return phone;
}

/** Launches the app with a school-data response that has no bell schedule. */
export async function launchAppWithoutBells(member: SampleMember): Promise<void> {
  const schoolData = await createClient(member).getSchoolData();
  const phone = createTestPhone({ token: member.token });
  stubResponses(phone, '/school-data', 200, { ...schoolData, bellSchedules: [] });
  await launchApp(phone);
}

export async function quitApp(phone: TestPhone): Promise<void> {
  screen.unmount();
  await phone.stopServices();
}

export async function restartApp(phone: TestPhone): Promise<void> {
  await quitApp(phone);
  await launchApp(phone);
}
