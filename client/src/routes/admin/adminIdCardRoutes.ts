import { CardholderScreen } from '../../screens/adminIdCards/CardholderScreen';
import { EditIdCardScreen } from '../../screens/adminIdCards/EditIdCardScreen';
import { IssueAllIdCardsScreen } from '../../screens/adminIdCards/IssueAllIdCardsScreen';
import type { RouteRegistry } from '../routeRegistry';

export type AdminIdCardParamList = {
  Cardholder: { rosterEntryId: string };
  EditIdCard: { rosterEntryId: string };
  IssueAllIdCards: undefined;
};

export const adminIdCardRoutes: RouteRegistry<AdminIdCardParamList> = {
  Cardholder: { component: CardholderScreen, titleKey: 'adminIdCards:title' },
  EditIdCard: { component: EditIdCardScreen, titleKey: 'adminIdCards:title' },
  IssueAllIdCards: { component: IssueAllIdCardsScreen, titleKey: 'common:admin.tabs.idCards' },
};
