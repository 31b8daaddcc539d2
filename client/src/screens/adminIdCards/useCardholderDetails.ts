import type { Cardholder } from '@bellpack/domain/api/idCards';

import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useRosterDetails } from '../../formatting/useRosterDetails';

/** Like `useRosterDetails`, but also names a teacher's role, because one list holds both roles. */
export function useCardholderDetails(): (holder: Cardholder) => string {
  const { formatRole } = useFormatters();
  const formatRosterDetails = useRosterDetails();
  return (holder) =>
    joinDetails(holder.role === 'teacher' && formatRole('teacher'), formatRosterDetails(holder));
}
