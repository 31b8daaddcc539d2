import { CommonActions } from '@react-navigation/native';
import { act, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../routes/navigation';
import type { AdminParamList, AdminTab, AppParamList, TabParamList } from '../routes/paramLists';
import { flushRendering } from './screenActions';

/** Dispatches a navigation action without pressing a control. */
export async function openScreen<Name extends keyof AppParamList>(
  name: Name,
  params?: AppParamList[Name],
): Promise<void> {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await flushRendering();
}

export function openAdminTab(tab: AdminTab): Promise<void> {
  return openScreen('Admin', { screen: 'AdminConsole', params: { tab } });
}

/** Waits until the current route has `name` and, if they are given, `params`. */
export async function waitForRoute(
  name: keyof (AppParamList & TabParamList & AdminParamList),
  params?: object,
): Promise<void> {
  const expectedRoute = params ? { name, params } : { name };
  await waitFor(() =>
    expect(navigationRef.isReady() && navigationRef.getCurrentRoute()).toMatchObject(expectedRoute),
  );
}
