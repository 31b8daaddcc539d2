import { randomUUID } from 'node:crypto';

import { TEST_NOW } from '@bellpack/dev/seed/sampleSchool';
import type { Language } from '@bellpack/domain/localization/localizedText';
import { createFakeAppState } from '@bellpack/preview/fakes/fakeAppState';
import { createFakeBackgroundTasks } from '@bellpack/preview/fakes/fakeBackgroundTasks';
import { createFakeBrightness } from '@bellpack/preview/fakes/fakeBrightness';
import { createFakeClock } from '@bellpack/preview/fakes/fakeClock';
import { createFakeConnectivity } from '@bellpack/preview/fakes/fakeConnectivity';
import { FakeDateTimePicker } from '@bellpack/preview/fakes/FakeDateTimePicker';
import { createFakeDeviceCalendar } from '@bellpack/preview/fakes/fakeDeviceCalendar';
import { createFakeDialogs } from '@bellpack/preview/fakes/fakeDialogs';
import { createFakeDocumentPicker } from '@bellpack/preview/fakes/fakeDocumentPicker';
import { createFakeExternalLinks } from '@bellpack/preview/fakes/fakeExternalLinks';
import { createFakeImagePicker } from '@bellpack/preview/fakes/fakeImagePicker';
import { createFakeIncomingLinks } from '@bellpack/preview/fakes/fakeIncomingLinks';
import { createFakeKeyValueStore } from '@bellpack/preview/fakes/fakeKeyValueStore';
import { createFakeLocale } from '@bellpack/preview/fakes/fakeLocale';
import { createFakeNotifications } from '@bellpack/preview/fakes/fakeNotifications';
import { createFakeSharing } from '@bellpack/preview/fakes/fakeSharing';
import { createFakeSqlite } from '@bellpack/preview/fakes/fakeSqlite';
import { Platform } from 'react-native';

import type { Adapters } from '../adapters/adapters';
import type { LocaleSettings } from '../adapters/locale';
import { createServices, type Services } from '../services/createServices';
import { SESSION_TOKEN_KEY } from '../services/session/sessionService';
import { createTestNetwork } from './testNetwork';
import { getTestServerUrl } from './testServer';

export interface TestPhoneOptions extends Partial<Omit<LocaleSettings, 'languageTags'>> {
  /** An ISO instant. The phone's clock stays there until `setNow`. */
  now?: string | Date;
  language?: Language;
  /** A session token to put in the secure store, so that the phone starts signed in. */
  token?: string;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

const runningServices = new Set<Services>();

afterEach(async () => {
  await Promise.all([...runningServices].map((services) => services.disposeServices()));
  runningServices.clear();
});

/** Returns a device's fakes. Their state persists across `stopServices` and `startServices`, which simulate a restart. */
export function createTestPhone({
  now = TEST_NOW,
  language = 'en',
  token,
  ...localeSettings
}: TestPhoneOptions = {}) {
  const clock = createFakeClock(new Date(now));
  const network = createTestNetwork();
  const adapters = {
    appState: createFakeAppState(),
    backgroundTasks: createFakeBackgroundTasks(),
    brightness: createFakeBrightness(),
    clock,
    connectivity: createFakeConnectivity(),
    DateTimePicker: FakeDateTimePicker,
    deviceCalendar: createFakeDeviceCalendar(),
    deviceInfo: {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      appVersion: '1.0.0',
      deviceModel: 'Test Phone',
    },
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(),
    externalLinks: createFakeExternalLinks(),
    http: { apiUrl: getTestServerUrl(), axiosAdapter: network.axiosAdapter },
    ids: { generateId: () => randomUUID() },
    imagePicker: createFakeImagePicker(),
    incomingLinks: createFakeIncomingLinks(),
    keyValueStore: createFakeKeyValueStore(),
    locale: createFakeLocale({
      languageTags: [`${language}-US`],
      timezone: 'America/Los_Angeles',
      uses24HourClock: false,
      firstWeekday: 7,
      ...localeSettings,
    }),
    notifications: createFakeNotifications(clock),
    secureStore: createFakeKeyValueStore(),
    sharing: createFakeSharing(),
    sqlite: createFakeSqlite(),
  } satisfies Adapters;
  if (token) adapters.secureStore.values.set(SESSION_TOKEN_KEY, token);
  let services: Services | null = null;

  function getServices(): Services {
    if (!services) throw new Error('getServices requires a prior call of startServices or launchApp');
    return services;
  }

  function startServices(): Services {
    if (services) throw new Error('startServices requires a prior call of stopServices or quitApp');
    services = createServices(adapters);
    runningServices.add(services);
    return services;
  }

  async function stopServices(): Promise<void> {
    runningServices.delete(getServices());
    await getServices().disposeServices();
    services = null;
  }

  /** Resolves when the saved state is loaded and, unless requests are hanging, no sync or flush is running. */
  async function waitUntilIdle(): Promise<void> {
    await getServices().waitUntilLoaded();
    if (network.mode !== 'hanging') await getServices().sync.waitUntilIdle();
    await getServices().reminders.waitUntilIdle();
  }

  return {
    ...adapters,
    network,
    getServices,
    startServices,
    stopServices,
    waitUntilIdle,
    async restartServices() {
      await stopServices();
      startServices();
      await waitUntilIdle();
    },
    getState: () => getServices().store.getState(),
    async runSync() {
      await getServices().sync.runSync();
      await waitUntilIdle();
    },
    setNow(instant: string | Date) {
      clock.setNow(new Date(instant));
      // Repeating the status makes ClockProvider tick now instead of within a second.
      adapters.appState.setStatus(adapters.appState.getStatus());
    },
    goOffline() {
      network.mode = 'unreachable';
      adapters.connectivity.setConnected(false);
    },
    async goOnline() {
      network.mode = 'online';
      network.expireTimeouts();
      adapters.connectivity.setConnected(false);
      adapters.connectivity.setConnected(true);
      if (services) await waitUntilIdle();
    },
    enterBackground: () => adapters.appState.setStatus('background'),
    async enterForeground() {
      adapters.appState.setStatus('active');
      if (services) await waitUntilIdle();
    },
  };
}

/** Returns a signed-in phone that has synced and renders no UI. Several can run in one test. */
export async function startHeadlessPhone(
  { token }: { token: string },
  options?: TestPhoneOptions,
): Promise<TestPhone> {
  const phone = createTestPhone({ ...options, token });
  phone.startServices();
  await phone.waitUntilIdle();
  return phone;
}
