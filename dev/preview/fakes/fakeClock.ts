import type { Clock } from '@bellpack/domain/time/clock';

interface FakeClock extends Clock {
  setNow(now: Date): void;
}

/** Returns a clock that changes only through `setNow`. */
export function createFakeClock(initialNow: Date): FakeClock {
  let timestamp = initialNow.getTime();
  return {
    getNow: () => new Date(timestamp),
    setNow(now) {
      timestamp = now.getTime();
    },
  };
}

/** Returns a clock that advances in real time from `initialNow`. */
export function createRunningClock(initialNow: Date): Clock {
  const offsetMilliseconds = initialNow.getTime() - Date.now();
  if (Number.isNaN(offsetMilliseconds)) throw new RangeError('initialNow must be a valid date');
  return { getNow: () => new Date(Date.now() + offsetMilliseconds) };
}
