import { type IdCard, isIdCardValid } from '@bellpack/domain/models/idCard';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useSchoolToday } from '../../hooks/useSchoolToday';

/** `isValid` follows the phone's clock, so a cached card also expires offline. */
export function useIdCard(): { card: IdCard | null; isValid: boolean } {
  const card = useActiveSchool().personalData.idCard;
  const today = useSchoolToday();
  return { card, isValid: card !== null && isIdCardValid(card, today) };
}
