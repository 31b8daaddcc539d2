import type { RosterEntrySummary } from '@bellpack/domain/api/roster';
import { useTranslation } from 'react-i18next';

import { joinDetails } from './joinDetails';
import { useFormatters } from './useFormatters';

type RosterDetails = Pick<RosterEntrySummary, 'grade' | 'studentNumber' | 'active'>;

/** Returns a function that formats the line under a roster entry's name, such as "Grade 10 · 0048213". */
export function useRosterDetails(): (entry: RosterDetails) => string {
  const { t } = useTranslation('adminRoster');
  const { formatGrade } = useFormatters();
  return ({ grade, studentNumber, active }) =>
    joinDetails(grade !== null && formatGrade(grade), studentNumber, !active && t('inactive'));
}
