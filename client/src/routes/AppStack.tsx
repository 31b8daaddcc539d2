import type { ComponentType, ReactElement } from 'react';

import { useAppStage } from '../hooks/useAppStage';
import { useOptionalActiveSchool } from '../hooks/useOptionalActiveSchool';
import { LoadingSchoolScreen } from '../screens/loadingSchool/LoadingSchoolScreen';
import type { AppStage } from '../services/store/selectors';
import { announcementRoutes } from './main/announcementRoutes';
import { clubRoutes } from './main/clubRoutes';
import { identityRoutes } from './main/identityRoutes';
import { noSchoolRoutes } from './main/noSchoolRoutes';
import { profileSetupRoutes } from './main/profileSetupRoutes';
import { reminderRoutes } from './main/reminderRoutes';
import { scheduleRoutes } from './main/scheduleRoutes';
import { signedOutRoutes } from './main/signedOutRoutes';
import { supportRoutes } from './main/supportRoutes';
import { type RouteDefinitions, Stack, useStackScreens } from './stack';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useScreenOptions';

/** Each stage opens on its first route. */
const ROUTES_BY_STAGE: Record<AppStage, RouteDefinitions> = {
  signedOut: signedOutRoutes,
  noSchool: noSchoolRoutes,
  profileSetup: profileSetupRoutes,
  loadingSchool: {
    LoadingSchool: {
      component: LoadingSchoolScreen,
      titleKey: 'common:states.loading',
      options: { headerShown: false, animation: 'none' },
    },
  },
  ready: {
    ...announcementRoutes,
    ...clubRoutes,
    ...identityRoutes,
    ...reminderRoutes,
    ...scheduleRoutes,
    ...supportRoutes,
  },
};

/** Evaluates the admin console's modules on first use instead of at startup. */
function loadAdminNavigator(): ComponentType {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `getComponent` must return synchronously.
  return require('./AdminNavigator').AdminNavigator;
}

export function AppStack(): ReactElement {
  const stage = useAppStage();
  const membership = useOptionalActiveSchool()?.membership;
  const stackOptions = useStackOptions();
  const screens = useStackScreens(ROUTES_BY_STAGE[stage]);
  const isReady = stage === 'ready';

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {isReady && <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />}
      {screens}
      {isReady && membership?.roles.includes('admin') && (
        <Stack.Screen
          name="Admin"
          navigationKey={membership.schoolId}
          getComponent={loadAdminNavigator}
          options={{ headerShown: false }}
        />
      )}
    </Stack.Navigator>
  );
}
