import { getUtcOffsetMinutes, isKnownTimezone } from '@bellpack/domain/time/timezone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimezoneCity } from '../../formatting/formatTimezoneCity';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useNow } from '../../hooks/useNow';
import { useAdapters } from '../../providers/AdaptersProvider';
import { Banner } from './Banner';

/** Compares offsets, because zones with different names can show the same time. */
function haveSameTime(deviceTimezone: string, schoolTimezone: string, now: Date): boolean {
  if (deviceTimezone === schoolTimezone) return true;
  if (!isKnownTimezone(deviceTimezone)) return false;
  return getUtcOffsetMinutes(now, deviceTimezone) === getUtcOffsetMinutes(now, schoolTimezone);
}

/** Renders nothing while the phone's clock agrees with the school's. */
export function TimezoneBanner(): ReactElement | null {
  const { t } = useTranslation();
  const deviceTimezone = useAdapters().locale.getSettings().timezone;
  const schoolTimezone = useActiveSchool().schoolData.school.timezone;
  const now = useNow('minute');
  if (haveSameTime(deviceTimezone, schoolTimezone, now)) return null;

  const city = formatTimezoneCity(schoolTimezone);
  return <Banner icon="earth" message={t('timezoneNotice', { city })} />;
}
