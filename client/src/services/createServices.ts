import type { Adapters } from '../adapters/adapters';
import { createDataServices, type DataServices } from './createDataServices';
import { createProfilePrefills, type ProfilePrefills } from './profilePrefills';
import { createPushRegistration, type PushRegistration } from './push/pushRegistration';
import { createReminderServices, type ReminderServices } from './reminders/createReminderServices';

export interface Services extends DataServices, ReminderServices {
  profilePrefills: ProfilePrefills;
  pushRegistration: PushRegistration;
}

/** The entry point calls this once at module scope, so the UI and headless background tasks share one instance. */
export function createServices(adapters: Adapters): Services {
  const dataServices = createDataServices(adapters);
  const reminderServices = createReminderServices(dataServices);
  const pushRegistration = createPushRegistration(dataServices, reminderServices.notificationPermission);

  return {
    ...dataServices,
    ...reminderServices,
    profilePrefills: createProfilePrefills(dataServices.store),
    pushRegistration,
    async disposeServices() {
      pushRegistration.disposeService();
      await reminderServices.disposeServices();
      await dataServices.disposeServices();
    },
  };
}
