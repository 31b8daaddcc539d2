// URL parameters: `apiUrl` replaces EXPO_PUBLIC_API_URL, and `now` is the ISO instant at which the clock starts.
import '@expo/metro-runtime';

import { nativeAppState } from '@bellpack/client/src/adapters/appState';
import { nativeDeviceInfo } from '@bellpack/client/src/adapters/deviceInfo';
import { parseApiUrl } from '@bellpack/client/src/adapters/http';
import { nativeIds } from '@bellpack/client/src/adapters/ids';
import { nativeKeyValueStore } from '@bellpack/client/src/adapters/keyValueStore';
import { nativeLocale } from '@bellpack/client/src/adapters/locale';
import { App } from '@bellpack/client/src/App';
import { createServices } from '@bellpack/client/src/services/createServices';
import { systemClock } from '@bellpack/domain/time/clock';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { browserConnectivity } from './browser/browserConnectivity';
import { browserDialogs } from './browser/browserDialogs';
import { browserDocumentPicker } from './browser/browserDocumentPicker';
import { browserImagePicker } from './browser/browserImagePicker';
import { browserSharing } from './browser/browserSharing';
import { browserSqlite } from './browser/browserSqlite';
import { createFakeBackgroundTasks } from './fakes/fakeBackgroundTasks';
import { createFakeBrightness } from './fakes/fakeBrightness';
import { createRunningClock } from './fakes/fakeClock';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createFakeDeviceCalendar } from './fakes/fakeDeviceCalendar';
import { createFakeExternalLinks } from './fakes/fakeExternalLinks';
import { createFakeIncomingLinks } from './fakes/fakeIncomingLinks';
import { createFakeNotifications } from './fakes/fakeNotifications';

const urlParameters = new URLSearchParams(window.location.search);
const apiUrl = urlParameters.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
const initialNow = urlParameters.get('now');
const clock = initialNow ? createRunningClock(new Date(initialNow)) : systemClock;

// A native adapter is used wherever its library also runs in a browser.
const services = createServices({
  appState: nativeAppState,
  backgroundTasks: createFakeBackgroundTasks(),
  brightness: createFakeBrightness(),
  clock,
  connectivity: browserConnectivity,
  DateTimePicker: FakeDateTimePicker,
  deviceCalendar: createFakeDeviceCalendar(),
  deviceInfo: { ...nativeDeviceInfo, deviceModel: 'Browser preview' },
  dialogs: browserDialogs,
  documentPicker: browserDocumentPicker,
  externalLinks: createFakeExternalLinks(),
  http: { apiUrl: parseApiUrl(apiUrl, { isReleaseBuild: false }) },
  ids: nativeIds,
  imagePicker: browserImagePicker,
  incomingLinks: createFakeIncomingLinks(),
  keyValueStore: nativeKeyValueStore,
  locale: nativeLocale,
  notifications: createFakeNotifications(clock),
  // In a browser, AsyncStorage is localStorage with the same keys.
  secureStore: nativeKeyValueStore,
  sharing: browserSharing,
  sqlite: browserSqlite,
});

registerRootComponent(() => createElement(App, { services }));
