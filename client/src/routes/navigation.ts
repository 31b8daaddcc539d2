import {
  type CompositeScreenProps,
  createNavigationContainerRef,
  useNavigation,
} from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { AdminParamList, AppParamList } from './paramLists';

export type AppScreenProps<Name extends keyof AppParamList> = StackScreenProps<AppParamList, Name>;

export type AdminScreenProps<Name extends keyof AdminParamList> = CompositeScreenProps<
  StackScreenProps<AdminParamList, Name>,
  StackScreenProps<AppParamList>
>;

type AppNavigation = StackNavigationProp<AppParamList>;

/** Reaches the routes of both the admin stack and the root stack. */
type AdminNavigation = AdminScreenProps<keyof AdminParamList>['navigation'];

/** For navigation from outside a screen. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<AppParamList>();

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useAdminNavigation(): AdminNavigation {
  return useNavigation<AdminNavigation>();
}
