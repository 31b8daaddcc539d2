// Replaces the native parts of the UI libraries. Device APIs are replaced through the adapters instead.
import 'react-native-gesture-handler/jestSetup';

jest.mock('../../global.css', () => ({}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no item without a measured viewport, and the jestSetup of version 2.0.2 is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The stack navigator and the bottom sheet print these in every test.
const IGNORED_WARNING_PATTERN =
  /^(InteractionManager has been deprecated|Couldn't find the scrollable node handle)/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNING_PATTERN.test(String(message))) printWarning(message, ...details);
};
