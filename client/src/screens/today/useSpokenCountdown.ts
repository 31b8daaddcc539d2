import type { Countdown } from '@bellpack/domain/today/dayState';
import { getRemainingTime } from '@bellpack/domain/today/remainingTime';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';

const SPOKEN_UNITS = ['days', 'hours', 'minutes'] as const;

/** Returns text for screen readers, such as "24 minutes left". It changes once a minute. */
export function useSpokenCountdown({ target, targetAt }: Countdown): string {
  const { t } = useTranslation('today');
  const remainingTime = getRemainingTime(targetAt, useNow('minute'));
  const duration = SPOKEN_UNITS.filter((unit) => remainingTime[unit] > 0)
    .map((unit) => t(`countdown.${unit}`, { count: remainingTime[unit] }))
    .join(' ');
  return t(`countdown.spoken.${target}`, { duration });
}
