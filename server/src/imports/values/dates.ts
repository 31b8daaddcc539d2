import { addCalendarDays, type CalendarDate, calendarDateSchema } from '@bellpack/domain/time/calendarDate';

import { removeZeroFraction } from './cleanText';
import { splitWords } from './matchKeys';
import { findWeekday } from './weekdays';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const SPREADSHEET_EPOCH = '1899-12-30';
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}$/;
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m|Z|[+-]\d{2}(:?\d{2})?)?$/i;
const IGNORED_WORD_PATTERN = /^(st|nd|rd|th|of|del?)$/;
const MONTH_PATTERNS = [
  /^(jan(uary)?|ene(ro)?)$/,
  /^feb(ruary|rero)?$/,
  /^mar(ch|zo)?$/,
  /^a[pb]r(il)?$/,
  /^mayo?$/,
  /^jun(e|io)?$/,
  /^jul(y|io)?$/,
  /^(aug(ust)?|ago(sto)?)$/,
  /^sep(t|tember|tiembre)?$/,
  /^oct(ober|ubre)?$/,
  /^nov(ember|iembre)?$/,
  /^(dec(ember)?|dic(iembre)?)$/,
];

function buildDate(year: string, month: string, day: string): CalendarDate | undefined {
  const date = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data;
}

function findMonthNumber(word: string): string | undefined {
  const index = MONTH_PATTERNS.findIndex((pattern) => pattern.test(word));
  return index >= 0 ? String(index + 1) : undefined;
}

/** Returns undefined unless `text` is one date with a year. `order` applies to dates like `3/4/2027` only. */
export function parseDate(text: string, order: DateOrder): CalendarDate | undefined {
  const dateText = removeZeroFraction(text.replace(TIME_SUFFIX_PATTERN, ''));
  if (SERIAL_NUMBER_PATTERN.test(dateText)) return addCalendarDays(SPREADSHEET_EPOCH, Number(dateText));
  if (/^\d{8}$/.test(dateText)) {
    return buildDate(dateText.slice(0, 4), dateText.slice(4, 6), dateText.slice(6));
  }

  const words = splitWords(dateText).filter((word) => !IGNORED_WORD_PATTERN.test(word) && !findWeekday(word));
  if (words.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = words;
  const firstAsMonth = findMonthNumber(first);
  const secondAsMonth = findMonthNumber(second);
  if (firstAsMonth) return buildDate(third, firstAsMonth, second);
  if (first.length === 4) return buildDate(first, secondAsMonth ?? second, third);
  if (secondAsMonth) return buildDate(third, secondAsMonth, first);
  return order === 'month-first' ? buildDate(third, first, second) : buildDate(third, second, first);
}
