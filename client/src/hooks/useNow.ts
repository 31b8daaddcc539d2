import { MILLISECONDS_PER_MINUTE } from '@bellpack/domain/time/timezone';
import { useMemo } from 'react';

import { MILLISECONDS_PER_SECOND, useClockValue } from '../providers/ClockProvider';

/** Returns the current time rounded down to `precision`, and re-renders when that value changes. */
export function useNow(precision: 'second' | 'minute'): Date {
  const unitMilliseconds = precision === 'second' ? MILLISECONDS_PER_SECOND : MILLISECONDS_PER_MINUTE;
  const timestamp = useClockValue((now) => Math.floor(now.getTime() / unitMilliseconds) * unitMilliseconds);
  return useMemo(() => new Date(timestamp), [timestamp]);
}
