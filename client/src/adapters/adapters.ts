import type { Clock } from '@bellpack/domain/time/clock';
import type { ComponentType } from 'react';

import type { AppStateAdapter } from './appState';
import type { BackgroundTasksAdapter } from './backgroundTasks';
import type { BrightnessAdapter } from './brightness';
import type { ConnectivityAdapter } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker/pickerValue';
import type { DeviceCalendarAdapter } from './deviceCalendar';
import type { DeviceInfo } from './deviceInfo';
import type { DialogsAdapter } from './dialogs';
import type { DocumentPickerAdapter } from './documentPicker';
import type { ExternalLinksAdapter } from './externalLinks';
import type { HttpAdapter } from './http';
import type { IdsAdapter } from './ids';
import type { ImagePickerAdapter } from './imagePicker';
import type { IncomingLinksAdapter } from './incomingLinks';
import type { KeyValueStore } from './keyValueStore';
import type { LocaleAdapter } from './locale';
import type { NotificationsAdapter } from './notifications';
import type { SharingAdapter } from './sharing';
import type { SqliteAdapter } from './sqlite';

/** Every device API that the app uses. The entry point supplies the implementations. */
export interface Adapters {
  appState: AppStateAdapter;
  backgroundTasks: BackgroundTasksAdapter;
  brightness: BrightnessAdapter;
  clock: Clock;
  connectivity: ConnectivityAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceCalendar: DeviceCalendarAdapter;
  deviceInfo: DeviceInfo;
  dialogs: DialogsAdapter;
  documentPicker: DocumentPickerAdapter;
  externalLinks: ExternalLinksAdapter;
  http: HttpAdapter;
  ids: IdsAdapter;
  imagePicker: ImagePickerAdapter;
  incomingLinks: IncomingLinksAdapter;
  keyValueStore: KeyValueStore;
  locale: LocaleAdapter;
  notifications: NotificationsAdapter;
  secureStore: KeyValueStore;
  sharing: SharingAdapter;
  sqlite: SqliteAdapter;
}
