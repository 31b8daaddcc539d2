import type { ImportKind } from '@bellpack/domain/imports/importOptions';

import { ImportScreen } from '../../screens/adminImports/ImportScreen';
import type { RouteRegistry } from '../routeRegistry';

export type AdminImportParamList = {
  Import: { kind: ImportKind };
  PrintSlips: undefined;
};

export const adminImportRoutes: Partial<RouteRegistry<AdminImportParamList>> = {
  Import: { component: ImportScreen, titleKey: 'adminImports:title' },
};
