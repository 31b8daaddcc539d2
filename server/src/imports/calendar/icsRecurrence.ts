import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { convertToLocalDateTime, type LocalDateTime } from '@bellpack/domain/time/timezone';
import ical from 'node-ical';

import { assertWithinLimit, COUNT_LIMITS } from '../limits';
import { FatalImportError } from '../problemLog';
import type { IcsProperty } from './icsComponents';
import { createInvalidValueError, getInstant, type IcsDateTime, parseDateTime } from './icsValues';

const SUB_HOURLY_RULE_PATTERN = /FREQ=(SECONDLY|MINUTELY)|BY(SECOND|MINUTE)=[\d+-]*,/;
const FREQUENCY_PATTERN = /^FREQ=(HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY)$/;
const RULE_PART_PATTERN =
  /^((FREQ|UNTIL|WKST|X-[\w-]+)=.+|(COUNT|INTERVAL)=0*[1-9]\d{0,8}|BYDAY=(([+-]?\d{1,2})?(MO|TU|WE|TH|FR|SA|SU),?)+|BY(?!DAY)[A-Z]+=[\d,+-]+)$/;

function formatAsUtc({ date, time }: LocalDateTime): string {
  return `${date}T${time}00Z`.replace(/[-:]/g, '');
}

/** Without these parts, the library moves a series on the 31st to the 28th from February on. */
function listImpliedParts(ruleText: string, startDate: CalendarDate): string[] {
  if (ruleText.includes('BY')) return [];
  const [, month, day] = startDate.split('-').map(Number);
  if (ruleText.includes('FREQ=YEARLY')) return [`BYMONTH=${month}`, `BYMONTHDAY=${day}`];
  return ruleText.includes('FREQ=MONTHLY') ? [`BYMONTHDAY=${day}`] : [];
}

/** Returns the earlier of UNTIL and the end of `lastDate`, on the wall clock of `start`. */
function getLastStart(
  untilProperty: IcsProperty | undefined,
  start: IcsDateTime,
  lastDate: CalendarDate,
): LocalDateTime {
  const windowEnd = { date: lastDate, time: '23:59' };
  if (!untilProperty || untilProperty.value.slice(0, 4) > lastDate.slice(0, 4)) return windowEnd;
  const until = parseDateTime(untilProperty, () => start.timezone);
  const localUntil =
    until.time === null
      ? { date: until.date, time: '23:59' }
      : convertToLocalDateTime(getInstant(until), start.timezone);
  // For an all-day series, writers mean the date itself by a UTC midnight.
  const lastStart =
    start.time === null && until.time === '00:00' ? { date: until.date, time: '23:59' } : localUntil;
  return lastStart.date > lastDate ? windowEnd : lastStart;
}

/** Returns undefined if node-ical rejects `ruleParts`. */
function expandRuleParts(ruleParts: readonly string[], start: IcsDateTime): Date[] | undefined {
  const lines = [
    'BEGIN:VEVENT',
    'UID:entry',
    `DTSTART:${formatAsUtc({ date: start.date, time: start.time ?? '00:00' })}`,
    `RRULE:${ruleParts.join(';')}`,
    'END:VEVENT',
  ];
  try {
    const { entry } = ical.sync.parseICS(lines.join('\n'));
    return entry?.type === 'VEVENT' ? entry.rrule?.all() : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Returns the starts that an RRULE produces up to `lastDate`. The rule is expanded on the wall clock, written as
 * UTC, so neither DST nor the process's timezone can shift an occurrence.
 */
export function expandRecurrenceRule(
  rule: IcsProperty,
  start: IcsDateTime,
  lastDate: CalendarDate,
): IcsDateTime[] {
  const ruleText = rule.value.toUpperCase().replaceAll(' ', '');
  if (SUB_HOURLY_RULE_PATTERN.test(ruleText)) {
    throw new FatalImportError(rule.location, {
      en: 'This event repeats more often than the limit of once an hour.',
      es: 'Este evento supera el límite de una repetición por hora.',
    });
  }
  // Some writers give COUNT=-1 for a series without a count.
  const parts = ruleText.split(';').filter((part) => part !== '' && part !== 'COUNT=-1');
  const frequency = parts.find((part) => FREQUENCY_PATTERN.test(part));
  if (!frequency || !parts.every((part) => RULE_PART_PATTERN.test(part))) throw createInvalidValueError(rule);

  const untilText = /UNTIL=([^;]+)/.exec(ruleText)?.[1];
  const lastStart = getLastStart(untilText ? { ...rule, value: untilText } : undefined, start, lastDate);
  const maxCount = Math.min(
    Number(/COUNT=(\d+)/.exec(ruleText)?.[1] ?? Infinity),
    COUNT_LIMITS.occurrences.maximum + 1,
  );
  const otherParts = parts.filter((part) => !/^(FREQ|UNTIL|COUNT)=/.test(part));
  const boundParts = [`COUNT=${maxCount}`, `UNTIL=${formatAsUtc(lastStart)}`];
  const impliedParts = listImpliedParts(ruleText, start.date);
  const starts = expandRuleParts([frequency, ...otherParts, ...impliedParts, ...boundParts], start);
  if (!starts) throw createInvalidValueError(rule);
  assertWithinLimit('occurrences', starts.length, rule.location);
  return starts.map((wallClock) => {
    const { date, time } = convertToLocalDateTime(wallClock, 'UTC');
    return { date, time: start.time && time, timezone: start.timezone };
  });
}
