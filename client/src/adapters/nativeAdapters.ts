import { systemClock } from '@bellpack/domain/time/clock';
import { Platform } from 'react-native';

import type { Adapters } from './adapters';
import { nativeAppState } from './appState';
import { nativeBackgroundTasks } from './backgroundTasks';
import { nativeBrightness } from './brightness';
import { nativeConnectivity } from './connectivity';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { nativeDeviceCalendar } from './deviceCalendar';
import { nativeDeviceInfo } from './deviceInfo';
import { nativeDialogs } from './dialogs';
import { nativeDocumentPicker } from './documentPicker';
import { nativeExternalLinks } from './externalLinks';
import { nativeIds } from './ids';
import { nativeImagePicker } from './imagePicker';
import { nativeIncomingLinks } from './incomingLinks';
import { nativeKeyValueStore } from './keyValueStore';
import { nativeLocale } from './locale';
import { sendNativeRequest } from './nativeTransport';
import { nativeNotifications } from './notifications';
import { nativeSecureStore } from './secureStore';
import { nativeSharing } from './sharing';
import { nativeSqlite } from './sqlite';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    appState: nativeAppState,
    backgroundTasks: nativeBackgroundTasks,
    brightness: nativeBrightness,
    clock: systemClock,
    connectivity: nativeConnectivity,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    deviceCalendar: nativeDeviceCalendar,
    deviceInfo: nativeDeviceInfo,
    dialogs: nativeDialogs,
    documentPicker: nativeDocumentPicker,
    externalLinks: nativeExternalLinks,
    http: { apiUrl, axiosAdapter: sendNativeRequest },
    ids: nativeIds,
    imagePicker: nativeImagePicker,
    incomingLinks: nativeIncomingLinks,
    keyValueStore: nativeKeyValueStore,
    locale: nativeLocale,
    notifications: nativeNotifications,
    secureStore: nativeSecureStore,
    sharing: nativeSharing,
    sqlite: nativeSqlite,
  };
}
