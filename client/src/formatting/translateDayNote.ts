import { calendar as englishCalendar } from '../locales/en/calendar';
import type { Translator } from '../locales/i18n';

type HolidayKey = keyof typeof englishCalendar.holidays;

const HOLIDAY_KEYS = Object.keys(englishCalendar.holidays) as HolidayKey[];

/** The holiday feed appends this to a weekend holiday that is observed on a weekday. */
const SUBSTITUTE_DAY_SUFFIX = ' (substitute day)';

/** The feed's punctuation and case differ by state, as in "Presidents Day" and "President’s Day". */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[’.,]/g, '');
}

function translateHolidayName(name: string, t: Translator): string {
  const holidayKey = HOLIDAY_KEYS.find(
    (key) => normalizeName(englishCalendar.holidays[key]) === normalizeName(name),
  );
  return holidayKey ? t(`calendar:holidays.${holidayKey}`) : name;
}

/** Translates `note` if it is the English name of a common US holiday, and otherwise returns it unchanged. */
export function translateDayNote(note: string, t: Translator): string {
  if (!note.endsWith(SUBSTITUTE_DAY_SUFFIX)) return translateHolidayName(note, t);
  const name = translateHolidayName(note.slice(0, -SUBSTITUTE_DAY_SUFFIX.length), t);
  return t('calendar:observedHoliday', { name });
}
