// Splits the Period and Days cells into single periods and days, as written.
import { WEEKDAY_NAMES } from '@bellpack/domain/schedule/weekdayDayTypes';

import { splitList } from '../values/cleanText';
import { findWeekday } from '../values/weekdays';

const LIST_SEPARATOR_PATTERN = /[,;&+]| and | y /i;
const EXPRESSION_PATTERN = /([^()]+)\(([^()]+)\)[ ,;]*/gy;
const DAY_WORD_PATTERN = /^(.{1,3}|[A-Z]+|\w*[Dd]ays?)$/;
const EVERY_DAY_PATTERN =
  /^(all( days)?|daily|every ?day|both|diario|todos( los d[ií]as)?|m ?[-–] ?f|l ?[-–] ?v|mtwtf|n\/a|[-–*])$/i;
const WEEKDAY_LETTERS_PATTERN = /^(mo?)?(tu|t(?!h))?(we?)?(th|r|h)?(fr?)?$/i;
const MAX_RANGE_LENGTH = 12;

type LabelPredicate = (text: string) => boolean;

interface PeriodExpression {
  periodsText: string;
  daysText: string;
}

/** Parses PowerSchool's `2(E) 3(A-B,D)`. Returns null if `text` has another form. */
export function parsePeriodExpressions(text: string): PeriodExpression[] | null {
  const matches = [...text.matchAll(EXPRESSION_PATTERN)];
  if (matches.length === 0 || matches.map(([match]) => match).join('') !== text) return null;
  const dayWords = matches.flatMap(([, , daysText = '']) => daysText.match(/\p{L}+/gu) ?? []);
  if (!dayWords.every((word) => DAY_WORD_PATTERN.test(word) || expandWeekdayLetters(word))) return null;
  return matches.map(([, periodsText = '', daysText = '']) => ({
    periodsText: periodsText.trim(),
    daysText: daysText.trim(),
  }));
}

function listIntegers(first: number, last: number): number[] | undefined {
  if (last <= first || last - first >= MAX_RANGE_LENGTH) return undefined;
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Expands `1-3`, `P1-P3` or `Day 1-3`. */
function expandNumberRange(text: string): string[] | undefined {
  const [, prefix, first, last] = /^(\D*)(\d+) ?[-–] ?\1?(\d+)$/.exec(text) ?? [];
  if (prefix === undefined) return undefined;
  return listIntegers(Number(first), Number(last))?.map((number) => `${prefix}${number}`);
}

/** Expands `A-C` or `Mon-Wed`. */
function expandDayRange(text: string): string[] | undefined {
  const [, first = '', last = ''] = /^(\p{L}+) ?[-–] ?(\p{L}+)$/u.exec(text) ?? [];
  const firstWeekday = /^m$/i.test(first) ? 1 : findWeekday(first);
  const lastWeekday = findWeekday(expandWeekdayLetters(last)?.[0] ?? last);
  if (firstWeekday && lastWeekday && firstWeekday < lastWeekday) {
    return WEEKDAY_NAMES.slice(firstWeekday - 1, lastWeekday);
  }
  if (first.length !== 1 || last.length !== 1) return undefined;
  return listIntegers(first.charCodeAt(0), last.charCodeAt(0))?.map((code) => String.fromCharCode(code));
}

/** Expands `MWF`, `TTh` or `M, W`. */
export function expandWeekdayLetters(text: string): string[] | undefined {
  const match = WEEKDAY_LETTERS_PATTERN.exec(text.replace(/[ ,;/&]/g, ''));
  return match?.[0] ? WEEKDAY_NAMES.filter((_, index) => match[index + 1] !== undefined) : undefined;
}

/** A text that `isKnownPeriod` accepts is never split, so "Period 2/A" can be one period. */
export function splitPeriods(text: string, isKnownPeriod: LabelPredicate): string[] {
  if (isKnownPeriod(text)) return [text];
  return splitList(text, LIST_SEPARATOR_PATTERN).flatMap((item) => {
    if (isKnownPeriod(item)) return [item];
    const parts = splitList(item, item.includes('/') ? '/' : ' ');
    if (parts.every((part) => isKnownPeriod(part) || /^\d+$/.test(part))) return parts;
    return expandNumberRange(item) ?? [item];
  });
}

function splitDayItem(item: string, isKnownDay: LabelPredicate): string[] {
  if (isKnownDay(item)) return [item];
  const words = splitList(item, ' ');
  if (words.every((word) => (word.length === 1 && /\w/.test(word)) || findWeekday(word))) return words;
  if (/^A?B?C?D?E?F?G?H?$/.test(item)) return [...item];
  return expandDayRange(item) ?? expandNumberRange(item) ?? [item];
}

/** Returns an empty list for every day. */
export function splitDays(text: string, isKnownDay: LabelPredicate): string[] {
  if (isKnownDay(text)) return [text];
  if (EVERY_DAY_PATTERN.test(text)) return [];
  // A single letter such as F may be a rotation day, so only a longer text is read as weekday letters.
  const weekdays = text.length > 1 ? expandWeekdayLetters(text) : undefined;
  const days =
    weekdays ??
    splitList(text, LIST_SEPARATOR_PATTERN)
      .flatMap((item) => splitList(item, '/'))
      .flatMap((item) => splitDayItem(item, isKnownDay));
  const isMondayToFriday = [1, 2, 3, 4, 5].every((weekday) =>
    days.some((day) => findWeekday(day) === weekday),
  );
  return isMondayToFriday ? [] : days;
}
