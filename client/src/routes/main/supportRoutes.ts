import { LicensesScreen } from '../../screens/about/LicensesScreen';
import { PrivacyScreen } from '../../screens/about/PrivacyScreen';
import { FeedbackScreen } from '../../screens/feedback/FeedbackScreen';
import { FullScreenBarcodeScreen } from '../../screens/idCard/FullScreenBarcodeScreen';
import type { RouteRegistry } from '../routeRegistry';

export type SupportParamList = {
  Feedback: undefined;
  Privacy: undefined;
  Licenses: undefined;
  FullScreenBarcode: undefined;
};

export const supportRoutes: RouteRegistry<SupportParamList> = {
  Feedback: { component: FeedbackScreen, titleKey: 'feedback:title' },
  Privacy: { component: PrivacyScreen, titleKey: 'about:privacy.title' },
  Licenses: { component: LicensesScreen, titleKey: 'about:licenses.title' },
  FullScreenBarcode: {
    component: FullScreenBarcodeScreen,
    titleKey: 'idCard:barcode.title',
    // `cardStyle` removes the top inset, so the white background extends under the status bar.
    options: { headerShown: false, animation: 'fade', cardStyle: { flex: 1 } },
  },
};
