import type { BellSchedule } from '../models/bellSchedule';
import type { School } from '../models/school';
import type { SchoolDay } from '../schedule/resolveSchoolDay';

/** Returns the bell schedule of `day` unless it is the school's default or is named after the day type. */
export function getSpecialBellSchedule(
  { bellSchedule, dayType }: SchoolDay,
  school: Pick<School, 'defaultBellScheduleId'>,
): BellSchedule | null {
  const isImplied = bellSchedule?.id === school.defaultBellScheduleId || bellSchedule?.name === dayType;
  return isImplied ? null : bellSchedule;
}
