import type { Adapters } from '../adapters/adapters';
import { createDataServices, type DataServices } from './createDataServices';

export type Services = DataServices;

/** The entry point calls this once at module scope, so the UI and headless background tasks share one instance. */
export function createServices(adapters: Adapters): Services {
  const dataServices = createDataServices(adapters);

  return {
    ...dataServices,
    async dispose() {
      await dataServices.dispose();
    },
  };
}
