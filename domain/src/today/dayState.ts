import type { SchoolData } from '../models/syncData';
import type { EffectiveEntry } from '../schedule/effectiveEntries';
import { addCalendarDays, type CalendarDate, isDateInRange } from '../time/calendarDate';
import { convertToInstant, getLocalDate } from '../time/timezone';
import { type AgendaItem, type DayAgenda, resolveDayAgenda } from './dayAgenda';

/** `inPeriod` is lunch, a free period or a bell period. `noClasses` is a day without any agenda item. */
type DayPhase = 'beforeSchool' | 'inClass' | 'inPeriod' | 'betweenClasses' | 'afterSchool' | 'noClasses';

export interface Countdown {
  item: AgendaItem;
  date: CalendarDate;
  /** The boundary of `item` that occurs at `targetAt`. */
  target: 'start' | 'end';
  targetAt: Date;
  /** The start of the running item or passing period. Null before the first item of a day. */
  originAt: Date | null;
}

export interface DayState {
  today: DayAgenda;
  phase: DayPhase;
  /** Null if the calendar window has no further school day. */
  countdown: Countdown | null;
  /** Today's running and future items, except the countdown's. */
  remainingItems: AgendaItem[];
  /** Null until today has no running or future item. */
  nextSchoolDay: DayAgenda | null;
}

interface TimedItem {
  item: AgendaItem;
  date: CalendarDate;
  startsAt: Date;
  endsAt: Date;
}

function listTimedItems({ date, items }: DayAgenda, timezone: string): TimedItem[] {
  return items.map((item) => ({
    item,
    date,
    startsAt: convertToInstant(date, item.start, timezone),
    endsAt: convertToInstant(date, item.end, timezone),
  }));
}

function buildStartCountdown({ item, date, startsAt }: TimedItem, originAt: Date | null): Countdown {
  return { item, date, target: 'start', targetAt: startsAt, originAt };
}

function buildEndCountdown({ item, date, startsAt, endsAt }: TimedItem): Countdown {
  return { item, date, target: 'end', targetAt: endsAt, originAt: startsAt };
}

/** Of overlapping items, a class takes precedence over a period, and then the later start does. */
function findCurrentItem(timedItems: TimedItem[], now: Date): TimedItem | undefined {
  const runningItems = timedItems.filter(({ startsAt, endsAt }) => startsAt <= now && now < endsAt);
  return runningItems.filter(({ item }) => item.kind === 'class').at(-1) ?? runningItems.at(-1);
}

function findLatestEnd(timedItems: TimedItem[], now: Date): Date | null {
  const timestamps = timedItems.filter(({ endsAt }) => endsAt <= now).map(({ endsAt }) => endsAt.getTime());
  return timestamps.length > 0 ? new Date(Math.max(...timestamps)) : null;
}

function findNextSchoolDay(
  schoolData: SchoolData,
  entries: readonly EffectiveEntry[],
  today: CalendarDate,
): DayAgenda | null {
  let date = addCalendarDays(today, 1);
  while (isDateInRange(date, schoolData.calendarWindow)) {
    const day = resolveDayAgenda(schoolData, entries, date);
    if (day.status === 'open' && day.items.length > 0) return day;
    date = addCalendarDays(date, 1);
  }
  return null;
}

/** The result changes only on a full minute. */
export function resolveDayState(
  schoolData: SchoolData,
  entries: readonly EffectiveEntry[],
  now: Date,
): DayState {
  const { timezone } = schoolData.school;
  const today = resolveDayAgenda(schoolData, entries, getLocalDate(now, timezone));
  const timedItems = listTimedItems(today, timezone);
  const unfinishedItems = timedItems.filter(({ endsAt }) => now < endsAt);

  function buildState(phase: DayPhase, countdown: Countdown): DayState {
    const remainingItems = unfinishedItems.map(({ item }) => item).filter((item) => item !== countdown.item);
    return { today, phase, countdown, remainingItems, nextSchoolDay: null };
  }

  const currentItem = findCurrentItem(timedItems, now);
  if (currentItem) {
    return buildState(
      currentItem.item.kind === 'class' ? 'inClass' : 'inPeriod',
      buildEndCountdown(currentItem),
    );
  }

  const [nextItem] = unfinishedItems;
  if (nextItem) {
    const latestEnd = findLatestEnd(timedItems, now);
    return buildState(
      latestEnd ? 'betweenClasses' : 'beforeSchool',
      buildStartCountdown(nextItem, latestEnd),
    );
  }

  const nextSchoolDay = findNextSchoolDay(schoolData, entries, today.date);
  const [firstItem] = nextSchoolDay ? listTimedItems(nextSchoolDay, timezone) : [];
  return {
    today,
    phase: timedItems.length > 0 ? 'afterSchool' : 'noClasses',
    countdown: firstItem ? buildStartCountdown(firstItem, null) : null,
    remainingItems: [],
    nextSchoolDay,
  };
}
