import './configureRendering';

import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../App';
import { navigationRef } from '../routes/navigation';
import type { AppParamList } from '../routes/paramLists';
import { flushRendering } from './screenActions';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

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

export async function quitApp(phone: TestPhone): Promise<void> {
  screen.unmount();
  await phone.stopServices();
}

export async function restartApp(phone: TestPhone): Promise<void> {
  await quitApp(phone);
  await launchApp(phone);
}

/** Navigates directly, for a test that is not about the way to the screen. */
export async function openScreen<Name extends keyof AppParamList>(
  name: Name,
  params?: AppParamList[Name],
): Promise<void> {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await flushRendering();
}
