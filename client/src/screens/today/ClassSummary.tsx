import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import { listEntryOccurrences } from '@bellpack/domain/schedule/resolveDaySchedule';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { getSpecialBellSchedule } from '@bellpack/domain/today/specialBellSchedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingDatesNotice } from '../../components/calendar/MissingDatesNotice';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useCalendarRange } from '../../hooks/useCalendarRange';
import { ENTRY_COLORS } from '../../theme/colors';
import { SchoolTimesNotice } from './SchoolTimesNotice';

/** The title of `entry`, its times on `date` and the notices about those times. */
export function ClassSummary({ entry, date }: { entry: EffectiveEntry; date: CalendarDate }): ReactElement {
  const { t } = useTranslation('today');
  const { formatLongDate, formatTimeRange } = useFormatters();
  const { schoolData, missingDatesQuery } = useCalendarRange({ startsOn: date, endsOn: date });
  const day = missingDatesQuery ? null : resolveSchoolDay(schoolData, date);
  const occurrences = day ? listEntryOccurrences(schoolData, entry, day) : [];
  const [firstOccurrence] = occurrences;

  return (
    <>
      <View className="gap-1 rounded-2xl p-4" style={{ backgroundColor: ENTRY_COLORS[entry.color] }}>
        <Text variant="secondary" color="white">
          {joinDetails(formatLongDate(date), day && getSpecialBellSchedule(day, schoolData.school)?.name)}
        </Text>
        <Text variant="title" color="white">
          {entry.title}
        </Text>
        {day && (
          <Text variant="heading" color="white">
            {firstOccurrence ? occurrences.map(formatTimeRange).join('\n') : t('detail.notOnDate')}
          </Text>
        )}
      </View>
      {missingDatesQuery && <MissingDatesNotice query={missingDatesQuery} />}
      {firstOccurrence && !firstOccurrence.isTimeConfirmed && (
        <Banner
          icon="clock-alert-outline"
          title={t('timeNotConfirmed')}
          message={t('detail.timeNotConfirmed')}
        />
      )}
      {firstOccurrence && <SchoolTimesNotice occurrence={firstOccurrence} />}
    </>
  );
}
