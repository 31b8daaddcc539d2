import type { ReactElement } from 'react';

import { AdminConsoleScreen } from '../screens/admin/AdminConsoleScreen';
import { adminAnnouncementRoutes } from './admin/adminAnnouncementRoutes';
import { adminCalendarRoutes } from './admin/adminCalendarRoutes';
import { adminClubRoutes } from './admin/adminClubRoutes';
import { adminIdCardRoutes } from './admin/adminIdCardRoutes';
import { adminImportRoutes } from './admin/adminImportRoutes';
import { adminPeopleRoutes } from './admin/adminPeopleRoutes';
import { type RouteDefinitions, Stack, useStackScreens } from './stack';
import { useStackOptions } from './useScreenOptions';

const ADMIN_ROUTES: RouteDefinitions = {
  AdminConsole: { component: AdminConsoleScreen, titleKey: 'common:admin.title' },
  ...adminAnnouncementRoutes,
  ...adminCalendarRoutes,
  ...adminClubRoutes,
  ...adminIdCardRoutes,
  ...adminImportRoutes,
  ...adminPeopleRoutes,
};

export function AdminNavigator(): ReactElement {
  const stackOptions = useStackOptions();
  const screens = useStackScreens(ADMIN_ROUTES);
  return <Stack.Navigator screenOptions={stackOptions}>{screens}</Stack.Navigator>;
}
