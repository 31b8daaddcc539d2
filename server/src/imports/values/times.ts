import { minutesInDay, minutesInHour } from 'date-fns/constants';

const NOON_MINUTE = 12 * minutesInHour;

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::[0-5]\d(?:\.0+)?)?)?(?:([ap])\.?(?:m\.?)?|h|hrs?\.?)?$/;
const DATE_PREFIX_PATTERN = /^\d+[-/]\d+[-/]\d+[t ]/;

export interface TimeReading {
  /** Minutes after midnight: one value, or the AM and the PM value if the text allows both. */
  candidates: number[];
  /** True for an hour after 12 without AM or PM. */
  isTwentyFourHour: boolean;
  hasLeadingZero: boolean;
}

function buildExactReading(minuteOfDay: number): TimeReading {
  return { candidates: [minuteOfDay], isTwentyFourHour: false, hasLeadingZero: false };
}

/** Reads `8:05 AM`, `08:05`, `8.05`, `0805`, `8am`, `noon`, or a spreadsheet's fraction of a day. */
export function parseTime(text: string): TimeReading | undefined {
  const timeText = text.toLowerCase().replace(DATE_PREFIX_PATTERN, '').replaceAll(' ', '');
  if (/^(12(:00)?)?(noon|mediod[ií]a)$/.test(timeText)) return buildExactReading(NOON_MINUTE);
  if (/^0[.,]\d+$/.test(timeText)) {
    return buildExactReading(Math.round(Number(timeText.replace(',', '.')) * minutesInDay) % minutesInDay);
  }

  const [, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(timeText) ?? [];
  const hour = Number(hourText);
  if (hourText === undefined || hour > 23 || (meridiem === 'a' && hour > 12)) return undefined;

  const minuteOfDay = hour * minutesInHour + Number(minuteText);
  if (meridiem) return buildExactReading((minuteOfDay % NOON_MINUTE) + (meridiem === 'p' ? NOON_MINUTE : 0));
  return {
    candidates: hour >= 1 && hour < 12 ? [minuteOfDay, minuteOfDay + NOON_MINUTE] : [minuteOfDay],
    isTwentyFourHour: hour > 12,
    hasLeadingZero: hourText.startsWith('0'),
  };
}
