import type { School } from '@bellpack/domain/models/school';
import type { SchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import { getSpecialBellSchedule } from '@bellpack/domain/today/specialBellSchedule';
import { abbreviateDayType } from '@bellpack/domain/week/abbreviateDayType';
import { useTranslation } from 'react-i18next';

import { joinSpokenParts } from '../../formatting/joinSpokenParts';
import { useFormatters } from '../../formatting/useFormatters';
import type { DayAppearance } from './MonthGridDay';

/** Returns the function that gives a day of `school` its MonthGrid appearance, without a marker. */
export function useDayAppearance(
  school: Pick<School, 'dayTypes' | 'defaultBellScheduleId'>,
): (day: SchoolDay) => DayAppearance {
  const { t } = useTranslation('calendar');
  const { formatDayNote } = useFormatters();

  return (day) => {
    const { status, dayType, note } = day;
    const abbreviation = dayType === null ? undefined : abbreviateDayType(dayType, school.dayTypes);
    return {
      caption: status === 'closed' ? t('dayOff') : abbreviation,
      isCaptionHighlighted: status === 'closed',
      isFilled: status === 'open',
      description: joinSpokenParts(
        dayType ?? t('noSchool'),
        getSpecialBellSchedule(day, school)?.name,
        note && formatDayNote(note),
      ),
    };
  };
}
