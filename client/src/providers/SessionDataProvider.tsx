import type { Membership } from '@bellpack/domain/models/membership';
import type { SchoolSnapshot } from '@bellpack/domain/models/syncData';
import type { User } from '@bellpack/domain/models/user';
import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import type { AppState } from '../services/store/appStore';
import { selectActiveMembership, selectActiveSchool } from '../services/store/selectors';
import { useRequiredContext } from './useRequiredContext';

/** Each field is null only until its first value. */
interface SessionData {
  user: User | null;
  membership: Membership | null;
  school: SchoolSnapshot | null;
}

const SessionDataContext = createContext<SessionData | null>(null);

function useLatestNonNull<Value>(selectValue: (state: AppState) => Value | null): Value | null {
  const value = useAppStore(selectValue);
  const [latestValue, setLatestValue] = useState(value);
  if (value !== null && value !== latestValue) setLatestValue(value);
  return value ?? latestValue;
}

/** Retains the last user and school for screens that are still mounted after a sign-out, leave or switch. */
export function SessionDataProvider({ children }: { children: ReactNode }): ReactElement {
  const user = useLatestNonNull((state) => state.account?.user ?? null);
  const membership = useLatestNonNull(selectActiveMembership);
  const school = useLatestNonNull(selectActiveSchool);
  const sessionData = useMemo(() => ({ user, membership, school }), [user, membership, school]);

  return <SessionDataContext value={sessionData}>{children}</SessionDataContext>;
}

export function useSessionData(): SessionData {
  return useRequiredContext(SessionDataContext, 'SessionDataProvider');
}
