import type { School } from '@bellpack/domain/models/school';
import { convertToLocalDateTime, listCountryTimezones } from '@bellpack/domain/time/timezone';

import type { Option } from '../../components/inputs/option';
import { formatTimezoneCity } from '../../formatting/formatTimezoneCity';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../hooks/useNow';

/** Returns the timezones of the school's country, and its current one, each with its local time. */
export function useTimezoneOptions({ timezone, countryCode }: School): Option[] {
  const { formatTime } = useFormatters();
  const now = useNow('minute');
  return [...new Set([timezone, ...listCountryTimezones(countryCode)])]
    .map((value) => ({
      value,
      label: formatTimezoneCity(value),
      description: formatTime(convertToLocalDateTime(now, value).time),
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
