import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppStage } from '../hooks/useAppStage';
import { useActiveColorScheme } from '../providers/ThemeProvider';
import { AppStack } from './AppStack';
import { navigationRef } from './navigation';
import { NAVIGATION_THEMES } from './navigationTheme';
import { useJoinLinks } from './useJoinLinks';
import { useNotificationTaps } from './useNotificationTaps';

export function RootNavigator(): ReactElement {
  const stage = useAppStage();
  const colorScheme = useActiveColorScheme();

  useJoinLinks(stage);
  useNotificationTaps(stage);

  // The key unmounts a stage's screens at once, so none of them renders without its account or school.
  return (
    <NavigationContainer key={stage} ref={navigationRef} theme={NAVIGATION_THEMES[colorScheme]}>
      <AppStack />
    </NavigationContainer>
  );
}
