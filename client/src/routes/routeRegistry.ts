import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import type { TranslationKey } from '../locales/i18n';

export interface RouteDefinition<Route = never> {
  /** `navigation: never` accepts a screen of either stack; only its route parameters are checked. */
  component: (props: { route: Route; navigation: never }) => ReactElement | null;
  titleKey: TranslationKey;
  options?: StackNavigationOptions;
}

/** The screens that one area of the app adds to a stack, by route name. */
export type RouteRegistry<ParamList extends ParamListBase> = {
  [Name in keyof ParamList]: RouteDefinition<RouteProp<ParamList, Name>>;
};
