import { millisecondsInDay } from 'date-fns/constants';

import type { SchoolSnapshot } from '../models/syncData';
import type { NotificationKind } from '../models/user';
import { addCalendarDays } from '../time/calendarDate';
import { getLocalDate, MILLISECONDS_PER_MINUTE } from '../time/timezone';
import { listSchoolReminders, type Reminder } from './schoolReminders';

export const REMINDER_WINDOW_DAYS = 14;
const MAX_PENDING_NOTIFICATION_COUNT = 60;

const REMINDER_WINDOW_MILLISECONDS = REMINDER_WINDOW_DAYS * millisecondsInDay;

interface ReminderPlanOptions {
  disabledKinds?: readonly NotificationKind[];
  /** The number of pending notifications outside the plan. They count toward the limit. */
  reservedSlotCount?: number;
}

export interface ReminderPlan {
  /** Sorted by `fireAt`. */
  reminders: Reminder[];
  /** If the plan is truncated, the time of the notice that asks the user to open the app. Otherwise null. */
  refillNoticeAt: Date | null;
}

function listWindowReminders(snapshot: SchoolSnapshot, now: Date): Reminder[] {
  const { timezone } = snapshot.schoolData.school;
  const windowEnd = new Date(now.getTime() + REMINDER_WINDOW_MILLISECONDS);
  // The reminder of a class just after midnight fires on the previous date.
  const endsOn = addCalendarDays(getLocalDate(windowEnd, timezone), 1);
  return listSchoolReminders(snapshot, { startsOn: getLocalDate(now, timezone), endsOn }).filter(
    ({ fireAt }) => now.getTime() < fireAt.getTime() && fireAt.getTime() <= windowEnd.getTime(),
  );
}

/** The identifier breaks ties, so that the order of the schools cannot change a truncated plan. */
function compareReminders(first: Reminder, second: Reminder): number {
  return first.fireAt.getTime() - second.fireAt.getTime() || (first.identifier < second.identifier ? -1 : 1);
}

/**
 * Returns the nearest reminders of `schools` with `fireAt` in (now, now + REMINDER_WINDOW_DAYS]. With
 * the notice and the reserved slots, they number at most MAX_PENDING_NOTIFICATION_COUNT.
 */
export function planReminders(
  schools: readonly SchoolSnapshot[],
  now: Date,
  { disabledKinds = [], reservedSlotCount = 0 }: ReminderPlanOptions = {},
): ReminderPlan {
  const slotCount = MAX_PENDING_NOTIFICATION_COUNT - reservedSlotCount;
  const allReminders = schools
    .flatMap((snapshot) => listWindowReminders(snapshot, now))
    .filter((reminder) => !disabledKinds.includes(reminder.kind))
    .sort(compareReminders)
    .filter((reminder, index, sorted) => reminder.identifier !== sorted[index + 1]?.identifier);
  if (allReminders.length <= slotCount) return { reminders: allReminders, refillNoticeAt: null };

  // The notice directly follows the last reminder, which leaves the most time before the first omitted one.
  const reminders = allReminders.slice(0, Math.max(0, slotCount - 1));
  const lastReminder = reminders.at(-1);
  return {
    reminders,
    refillNoticeAt: lastReminder ? new Date(lastReminder.fireAt.getTime() + MILLISECONDS_PER_MINUTE) : null,
  };
}
