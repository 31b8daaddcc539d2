import type { ImportKind } from '@bellpack/domain/imports/importOptions';

import { ImportScreen } from '../../screens/adminImports/ImportScreen';
import { PrintSlipsScreen } from '../../screens/adminSlips/PrintSlipsScreen';
import type { RouteRegistry } from '../routeRegistry';

export type AdminImportParamList = {
  Import: { kind: ImportKind };
  PrintSlips: undefined;
};

export const adminImportRoutes: RouteRegistry<AdminImportParamList> = {
  Import: { component: ImportScreen, titleKey: 'adminImports:title' },
  PrintSlips: { component: PrintSlipsScreen, titleKey: 'adminSlips:title' },
};
