import type { BellSchedule } from '@bellpack/domain/models/bellSchedule';

import { useFormatters } from './useFormatters';

/** Returns the function that formats a schedule's first and last bell, such as "8:25 AM – 3:25 PM". */
export function useBellScheduleDescription(): (bellSchedule: Pick<BellSchedule, 'periods'>) => string {
  const { formatTimeRange } = useFormatters();

  return ({ periods }) => {
    const times = periods.flatMap(({ start, end }) => [start, end]).sort();
    const start = times[0];
    const end = times.at(-1);
    return start && end ? formatTimeRange({ start, end }) : '';
  };
}
