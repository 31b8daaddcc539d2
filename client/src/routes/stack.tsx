import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTranslator } from '../locales/i18n';
import { useLanguage } from '../providers/LanguageProvider';
import type { RouteDefinition } from './routeRegistry';

export type RouteDefinitions = Record<string, RouteDefinition>;

export const Stack = createStackNavigator();

/** Returns a Stack.Screen for each of `routes`. A screen without a header is kept clear of the status bar. */
export function useStackScreens(routes: RouteDefinitions): ReactElement[] {
  const t = getTranslator(useLanguage());
  const insets = useSafeAreaInsets();
  return Object.entries(routes).map(([name, { component, titleKey, options }]) => (
    <Stack.Screen
      key={name}
      name={name}
      // RouteRegistry has checked the component's props against the route's parameters.
      component={component as ComponentType}
      options={{
        title: t(titleKey),
        cardStyle: { flex: 1, paddingTop: options?.headerShown === false ? insets.top : 0 },
        ...options,
      }}
    />
  ));
}
