import type { Clock } from '@bellpack/domain/time/clock';

interface AdjustableClock extends Clock {
  setNow(instant: string | Date): void;
}

/** Returns a clock that starts at `startInstant` and runs at normal speed. */
export function createAdjustableClock(startInstant: string): AdjustableClock {
  let offsetMilliseconds = Date.parse(startInstant) - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMilliseconds),
    setNow(instant) {
      offsetMilliseconds = new Date(instant).getTime() - Date.now();
    },
  };
}
