import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { useAdapters } from './AdaptersProvider';
import { useRequiredContext } from './useRequiredContext';

export const MILLISECONDS_PER_SECOND = 1000;

type TickSubscriber = (listener: () => void) => () => void;

const ClockContext = createContext<TickSubscriber | null>(null);

/** Owns the app's only repeating timer. It ticks on each full second, except in the background. */
export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const { appState, clock } = useAdapters();
  const [listeners] = useState(() => new Set<() => void>());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function handleTick(): void {
      clearTimeout(timer);
      if (appState.getStatus() === 'background') return;
      timer = setTimeout(handleTick, MILLISECONDS_PER_SECOND - clock.getNow().getUTCMilliseconds());
      listeners.forEach((listener) => listener());
    }

    handleTick();
    const unsubscribe = appState.subscribe(handleTick);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [appState, clock, listeners]);

  const subscribeToTicks = useCallback<TickSubscriber>(
    (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    [listeners],
  );

  return <ClockContext value={subscribeToTicks}>{children}</ClockContext>;
}

/** Re-renders the calling component only on a tick that changes the result of `selectValue`. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock } = useAdapters();
  const subscribeToTicks = useRequiredContext(ClockContext, 'ClockProvider');
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}
