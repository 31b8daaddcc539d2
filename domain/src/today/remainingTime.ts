import { millisecondsInSecond, secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

interface RemainingTime {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

/** Returns the elapsed time from `now` to `targetAt`, or zero if `targetAt` has passed. A day is 24 hours. */
export function getRemainingTime(targetAt: Date, now: Date): RemainingTime {
  const totalSeconds = Math.max(0, Math.ceil((targetAt.getTime() - now.getTime()) / millisecondsInSecond));
  return {
    days: Math.floor(totalSeconds / secondsInDay),
    hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "23:41" or "1:05:09". `days` is not included. */
export function formatRemainingTime({ days, hours, minutes, seconds }: RemainingTime): string {
  if (days === 0 && hours === 0) return `${minutes}:${padDigits(seconds)}`;
  return `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`;
}

/** Returns the elapsed fraction of the interval from `originAt` to `targetAt`, clamped to [0, 1]. */
export function getElapsedFraction(originAt: Date, targetAt: Date, now: Date): number {
  const fraction = (now.getTime() - originAt.getTime()) / (targetAt.getTime() - originAt.getTime());
  return Math.min(1, Math.max(0, fraction));
}
