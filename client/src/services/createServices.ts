import type { Adapters } from '../adapters/adapters';
import { createDataServices, type DataServices } from './createDataServices';
import { createProfilePrefills, type ProfilePrefills } from './profilePrefills';
import { createReminderServices, type ReminderServices } from './reminders/createReminderServices';

export type Services = DataServices & ReminderServices & { profilePrefills: ProfilePrefills };

/** The entry point calls this once at module scope, so the UI and headless background tasks share one instance. */
export function createServices(adapters: Adapters): Services {
  const dataServices = createDataServices(adapters);
  const reminderServices = createReminderServices(dataServices);

  return {
    ...dataServices,
    ...reminderServices,
    profilePrefills: createProfilePrefills(dataServices.store),
    async dispose() {
      await reminderServices.dispose();
      await dataServices.dispose();
    },
  };
}
