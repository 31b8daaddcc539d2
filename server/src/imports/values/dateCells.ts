import type { CalendarDate, DateRange } from '@bellpack/domain/time/calendarDate';

import type { ImportContext } from '../importContext';
import { FatalImportError, type ProblemLog, quoteValue } from '../problemLog';
import type { Cell } from '../sheets/tableRow';
import { DATE_ORDERS, type DateOrder, parseDate } from './dates';

const DATE_ORDER_OPTIONS = [
  { target: 'month-first', label: { en: 'Month first (12/31)', es: 'Primero el mes (12/31)' } },
  { target: 'day-first', label: { en: 'Day first (31/12)', es: 'Primero el día (31/12)' } },
];

/** Returns the selected order, else the only one that `cells` allow. Throws if a date remains ambiguous. */
export function resolveDateOrder(cells: readonly Cell[], { mappings }: ImportContext): DateOrder {
  const readings = cells.map((cell) => ({
    cell,
    monthFirst: parseDate(cell.text, 'month-first'),
    dayFirst: parseDate(cell.text, 'day-first'),
  }));
  const hasMonthFirstDate = readings.some(({ monthFirst, dayFirst }) => monthFirst && !dayFirst);
  const hasDayFirstDate = readings.some(({ monthFirst, dayFirst }) => dayFirst && !monthFirst);
  const ambiguousCell = readings.find(
    ({ monthFirst, dayFirst }) => monthFirst && dayFirst && monthFirst !== dayFirst,
  )?.cell;

  const selectedOrder = DATE_ORDERS.find((order) => order === mappings.getTarget('dateOrder'));
  if (selectedOrder) {
    mappings.addPrompt({ kind: 'dateOrder', source: '', target: selectedOrder, options: DATE_ORDER_OPTIONS });
    return selectedOrder;
  }
  if (hasMonthFirstDate) return 'month-first';
  if (hasDayFirstDate) return 'day-first';
  if (!ambiguousCell) return 'month-first';

  mappings.addPrompt({ kind: 'dateOrder', source: '', target: null, options: DATE_ORDER_OPTIONS });
  throw new FatalImportError(ambiguousCell.location, {
    en: `${quoteValue(ambiguousCell.text)} is ambiguous: it could be day first or month first. Choose the date order.`,
    es: `${quoteValue(ambiguousCell.text)} es ambigua: puede empezar por el día o por el mes. Elige el orden de las fechas.`,
  });
}

/** Returns null for an empty cell, and for an invalid date, which it reports. */
export function readDateCell(
  { text, location }: Cell,
  order: DateOrder,
  problems: ProblemLog,
): CalendarDate | null {
  if (text === '') return null;
  const date = parseDate(text, order);
  if (date) return date;

  if (DATE_ORDERS.some((otherOrder) => parseDate(text, otherOrder))) {
    const firstPart = order === 'month-first' ? { en: 'month', es: 'mes' } : { en: 'day', es: 'día' };
    problems.addError(location, {
      en: `${quoteValue(text)} isn’t written ${firstPart.en} first, as the other dates are read.`,
      es: `${quoteValue(text)} no empieza por el ${firstPart.es}, que es como se leen las demás fechas.`,
    });
  } else {
    problems.addError(location, {
      en: `${quoteValue(text)} isn’t a date. Write one date with its year, such as 2027-01-31.`,
      es: `${quoteValue(text)} no es una fecha. Escribe una sola fecha con su año, como 2027-01-31.`,
    });
  }
  return null;
}

/** Returns null unless both cells hold dates, in order. Reports an end before the start. */
export function readDateRangeCells(
  startCell: Cell,
  endCell: Cell,
  order: DateOrder,
  problems: ProblemLog,
): DateRange | null {
  const startsOn = readDateCell(startCell, order, problems);
  const endsOn = endCell === startCell ? startsOn : readDateCell(endCell, order, problems);
  if (!startsOn || !endsOn) return null;
  if (startsOn <= endsOn) return { startsOn, endsOn };
  problems.addError(endCell.location, {
    en: `The end date ${quoteValue(endCell.text)} is before the start date ${quoteValue(startCell.text)}.`,
    es: `La fecha final ${quoteValue(endCell.text)} es anterior a la inicial, ${quoteValue(startCell.text)}.`,
  });
  return null;
}
