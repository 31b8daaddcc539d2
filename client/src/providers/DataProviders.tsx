import type { ReactElement, ReactNode } from 'react';

import type { Services } from '../services/createServices';
import { AdaptersProvider } from './AdaptersProvider';
import { ClockProvider } from './ClockProvider';
import { QueryProvider } from './QueryProvider';
import { ServicesProvider } from './ServicesProvider';
import { SessionDataProvider } from './SessionDataProvider';

interface DataProvidersProps {
  services: Services;
  children: ReactNode;
}

export function DataProviders({ services, children }: DataProvidersProps): ReactElement {
  return (
    <AdaptersProvider adapters={services.adapters}>
      <ServicesProvider services={services}>
        <ClockProvider>
          <QueryProvider>
            <SessionDataProvider>{children}</SessionDataProvider>
          </QueryProvider>
        </ClockProvider>
      </ServicesProvider>
    </AdaptersProvider>
  );
}
