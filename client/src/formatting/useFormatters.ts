import type { Weekday } from '@bellpack/domain/time/calendarDate';
import { useMemo } from 'react';

import { useOptionalActiveSchool } from '../hooks/useOptionalActiveSchool';
import { useAdapters } from '../providers/AdaptersProvider';
import { useLanguage } from '../providers/LanguageProvider';
import { createFormatters, type Formatters } from './formatters';

/** Instants are shown in the active school's timezone, or in the phone's if there is no active school. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  const { uses24HourClock, timezone: deviceTimezone } = useAdapters().locale.getSettings();
  const timezone = useOptionalActiveSchool()?.schoolData.school.timezone ?? deviceTimezone;
  return useMemo(
    () => createFormatters({ language, uses24HourClock, timezone }),
    [language, uses24HourClock, timezone],
  );
}

export function useFirstWeekday(): Weekday {
  return useAdapters().locale.getSettings().firstWeekday;
}
