import { isDeepStrictEqual } from 'node:util';

import type { Closure } from '@bellpack/domain/calendar/calendarInputs';
import { delayPeriods } from '@bellpack/domain/calendar/delayPeriods';
import { planDayEdit } from '@bellpack/domain/calendar/planDayEdit';
import { planRotationShift } from '@bellpack/domain/calendar/planRotationShift';
import type { BellSchedule } from '@bellpack/domain/models/bellSchedule';
import type { CalendarDay } from '@bellpack/domain/models/calendar';
import { roleSchema } from '@bellpack/domain/models/membership';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import type { MemberContext, SchoolContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { bellScheduleMessages } from '../../messages/bellSchedules';
import { calendarMessages } from '../../messages/calendar';
import { publishAnnouncement } from '../announcements/publishAnnouncement';
import { getBellSchedule, insertBellSchedule } from '../bellSchedules/bellSchedules';
import { runAdminTransaction } from '../schools/adminTransaction';
import { loadUnchangedCalendar, replaceCalendarDays } from './calendarDays';
import type { SchoolCalendar } from './loadSchoolCalendar';
import { recordScheduleChange } from './recordScheduleChange';

/** Returns `baseName`, with a number appended if one of `bellSchedules` has that name. */
function buildUniqueName(baseName: string, bellSchedules: BellSchedule[]): string {
  const usedNames = new Set(bellSchedules.map(({ name }) => name.toLowerCase()));
  let name = baseName;
  for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix += 1) name = `${baseName} (${suffix})`;
  return name;
}

async function findOrCreateDelayedSchedule(
  context: SchoolContext,
  calendar: SchoolCalendar,
  date: CalendarDate,
  delayMinutes: number,
): Promise<{ id: string }> {
  const { bellSchedule } = resolveSchoolDay(calendar, date);
  if (!bellSchedule) throw new ApiError('invalid_state', calendarMessages.noBellsToDelay);
  const periods = delayPeriods(bellSchedule.periods, delayMinutes);
  if (!periods) throw new ApiError('validation_failed', calendarMessages.delayTooLong, 'change.delayMinutes');

  const existingSchedule = calendar.bellSchedules.find((other) => isDeepStrictEqual(other.periods, periods));
  if (existingSchedule) return existingSchedule;
  const baseName = bellScheduleMessages.delayedName(delayMinutes)[context.language];
  return insertBellSchedule(context, { name: buildUniqueName(baseName, calendar.bellSchedules), periods });
}

async function applyClosure(
  context: SchoolContext,
  calendar: SchoolCalendar,
  { date, change, note }: Closure,
): Promise<void> {
  const edit = { startsOn: date, endsOn: date, noSchool: change.kind === 'close', note };
  if (change.kind === 'close') {
    const shiftedDays = change.shiftsRotation ? planRotationShift(calendar, date) : [];
    await replaceCalendarDays(context, [...planDayEdit(calendar, edit), ...shiftedDays]);
    await recordScheduleChange(context, calendarMessages.closed(date, shiftedDays.length > 0));
  } else {
    const { id: bellScheduleId } = change.bellScheduleId
      ? await getBellSchedule(context, change.bellScheduleId)
      : await findOrCreateDelayedSchedule(context, calendar, date, change.delayMinutes);
    await replaceCalendarDays(context, planDayEdit(calendar, { ...edit, bellScheduleId }));
    await recordScheduleChange(context, calendarMessages.delayed(date));
  }
}

/** Changes the calendar and publishes the announcement in one transaction. */
export function closeOrDelaySchool(
  context: MemberContext,
  closure: Closure,
  expectedDays: CalendarDay[],
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { date, announcement } = closure;
    const calendar = await loadUnchangedCalendar(transaction, { startsOn: date, endsOn: date }, expectedDays);
    if (resolveSchoolDay(calendar, date).status !== 'open') {
      throw new ApiError('invalid_state', calendarMessages.notSchoolDay, 'date');
    }
    await applyClosure(transaction, calendar, closure);
    await publishAnnouncement(transaction, { ...announcement, audienceRoles: roleSchema.options });
  });
}
