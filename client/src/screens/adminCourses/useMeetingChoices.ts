import type { CourseOptions } from '@bellpack/domain/api/courses';
import { listSchoolPeriodGroups, listSchoolPeriodLabels } from '@bellpack/domain/schedule/courseProblems';
import { matchPeriods, type PeriodReference } from '@bellpack/domain/schedule/matchPeriods';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/inputs/option';
import { useFormatters } from '../../formatting/useFormatters';

interface MeetingChoices {
  periodChoices: Option[];
  dayChoices: Option[];
  listGroupChoices: (periodLabels: string[]) => Option[];
}

/** Returns the picker options for a meeting's period, day and period group. */
export function useMeetingChoices({ bellSchedules, dayTypes }: CourseOptions): MeetingChoices {
  const { t } = useTranslation('adminCourses');
  const { formatPeriod, formatTimeRange } = useFormatters();

  /** Formats the times on the first bell schedule that has the period. */
  function formatTimes(reference: PeriodReference): string | undefined {
    const matches = bellSchedules.map(({ periods }) => matchPeriods(periods, reference).timeRanges);
    return matches
      .find((timeRanges) => timeRanges.length > 0)
      ?.map(formatTimeRange)
      .join(', ');
  }

  function listGroupChoices(periodLabels: string[]): Option[] {
    const periodLabel = periodLabels.find(
      (label) => listSchoolPeriodGroups(bellSchedules, [label]).length > 0,
    );
    if (periodLabel === undefined) return [];
    return listSchoolPeriodGroups(bellSchedules, periodLabels).map((periodGroup) => ({
      value: periodGroup,
      label: periodGroup,
      description: formatTimes({ periodLabel, periodGroup }),
    }));
  }

  return {
    periodChoices: listSchoolPeriodLabels(bellSchedules).map((periodLabel) => ({
      value: periodLabel,
      label: formatPeriod(periodLabel),
      description: formatTimes({ periodLabel, periodGroup: null }),
    })),
    dayChoices: [
      { value: null, label: t('course.everyDay') },
      ...dayTypes.map((dayType) => ({ value: dayType, label: dayType })),
    ],
    listGroupChoices,
  };
}
