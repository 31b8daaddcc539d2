import { createContext, type ReactElement, type ReactNode } from 'react';

import type { Adapters } from '../adapters/adapters';
import { useRequiredContext } from './useRequiredContext';

const AdaptersContext = createContext<Adapters | null>(null);

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps): ReactElement {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersProvider');
}
