import { NO_TARGET } from '@bellpack/domain/imports/importOptions';
import { MAX_NOTE_LENGTH } from '@bellpack/domain/models/calendar';
import { MAX_LABEL_LENGTH } from '@bellpack/domain/models/primitives';

import { getOrInsert } from '../collections';
import type { ImportContext } from '../importContext';
import { assertWithinLimit } from '../limits';
import { buildMappingOptions } from '../mappingRegistry';
import { quoteValue } from '../problemLog';
import type { Sheet } from '../sheets/sheet';
import { locateFormatTables, visitFormatRows } from '../sheets/sheetFormat';
import type { TableRow } from '../sheets/tableRow';
import { readDateRangeCells, resolveDateOrder } from '../values/dateCells';
import { createBellScheduleMatcher, createLabelNormalizer } from '../values/labels';
import { type CalendarField, calendarSheetFormat } from './calendarSheetFormat';
import { hasClosureKeyword, NO_SCHOOL_OPTION, parseClosure } from './closureText';
import { buildClosedDay, getRangePrecedence, type ImportedDay, type ImportedDayRange } from './importedDay';

const DEFAULT_SCHEDULE_OPTION = {
  target: NO_TARGET,
  label: { en: 'Default bell schedule', es: 'Horario predeterminado' },
};

type CalendarRow = TableRow<CalendarField>;

export interface CalendarLabels {
  dayTypes: string[];
  bellSchedules: { id: string; name: string }[];
}

/** Reads the Day type, Bell schedule and Note cells. Each unmatched or ambiguous label is reported once. */
function createDayReader(
  { dayTypes, bellSchedules }: CalendarLabels,
  { mappings }: ImportContext,
): (row: CalendarRow) => ImportedDay {
  const scheduleNames = bellSchedules.map(({ name }) => name);
  const matchSchedule = createBellScheduleMatcher(bellSchedules);
  const normalizeDayType = createLabelNormalizer('day', dayTypes);
  const dayTypesByText = new Map<string, string>();
  const scheduleIdsByText = new Map<string, string | null>();

  function resolveScheduleId(text: string, row: CalendarRow): string | null {
    const matchedSchedule = matchSchedule(text);
    if (matchedSchedule) return matchedSchedule.id;

    const selectedTarget = mappings.getTarget('bellSchedule', text);
    const selectedSchedule = selectedTarget ? matchSchedule(selectedTarget) : undefined;
    const target = selectedTarget === NO_TARGET ? NO_TARGET : (selectedSchedule?.name ?? null);
    const options = [...buildMappingOptions(scheduleNames), DEFAULT_SCHEDULE_OPTION];
    mappings.addPrompt({ kind: 'bellSchedule', source: text, target, options });
    if (target !== null) return selectedSchedule?.id ?? null;

    row.addError('bellSchedule', {
      en: `There is no bell schedule named ${quoteValue(text)}. Import the bell schedules first, or choose one for it.`,
      es: `No existe el horario de timbres ${quoteValue(text)}. Importa primero los horarios o elige uno en su lugar.`,
    });
    return null;
  }

  function resolveDayType(text: string, row: CalendarRow): string {
    if (parseClosure(text)) return text;
    const dayType = normalizeDayType(row.getText('dayType', MAX_LABEL_LENGTH));
    if (!hasClosureKeyword(text)) return dayType;
    const target = mappings.getTarget('day', text) ?? null;
    const openOption = { target: dayType, label: { en: 'A school day', es: 'Día de clases' } };
    mappings.addPrompt({ kind: 'day', source: text, target, options: [NO_SCHOOL_OPTION, openOption] });
    if (target !== null) return parseClosure(target) ? `${NO_SCHOOL_OPTION.target}: ${text}` : dayType;
    row.addWarning('dayType', {
      en: `${quoteValue(text)} is imported as a school day. If school is closed, use “No school”.`,
      es: `${quoteValue(text)} se importa como día de clases. Si la escuela cierra, usa “Sin clases”.`,
    });
    return dayType;
  }

  return (row) => {
    const scheduleText = row.getText('bellSchedule');
    const text = scheduleText
      ? row.getText('dayType', MAX_NOTE_LENGTH)
      : row.getRequiredText('dayType', MAX_NOTE_LENGTH);
    const note = row.hasColumn('note') ? row.getText('note', MAX_NOTE_LENGTH) || null : undefined;
    const dayType = getOrInsert(dayTypesByText, text, () => resolveDayType(text, row));
    const closure =
      parseClosure(dayType) ?? (matchSchedule(scheduleText) ? null : parseClosure(scheduleText));
    if (closure) return buildClosedDay(closure.reason && !note ? closure.reason : note);

    // A later import of the bells links each day to the schedule named like its day type.
    const isLinkedLater = bellSchedules.length === 0 && scheduleText === text;
    if (scheduleText && !isLinkedLater) {
      const bellScheduleId = getOrInsert(scheduleIdsByText, scheduleText, () =>
        resolveScheduleId(scheduleText, row),
      );
      return { noSchool: false, dayType: dayType || null, bellScheduleId, note };
    }
    const bellScheduleId = matchSchedule(dayType)?.id ?? (row.hasColumn('bellSchedule') ? null : undefined);
    return { noSchool: false, dayType, bellScheduleId, note };
  };
}

export function readCalendarSheets(
  sheets: readonly Sheet[],
  labels: CalendarLabels,
  context: ImportContext,
): ImportedDayRange[] {
  const rows: CalendarRow[] = [];
  visitFormatRows(locateFormatTables(sheets, calendarSheetFormat, context), context.problems, (row) => {
    if ((['dayType', 'bellSchedule', 'note'] as const).some((field) => row.getUncheckedText(field) !== '')) {
      rows.push(row);
    } else {
      row.addWarning('dayType', {
        en: 'This row has no day type, so it is skipped.',
        es: 'Esta fila no tiene tipo de día, así que se omite.',
      });
    }
    assertWithinLimit('calendarDays', rows.length, row.getLocation());
  });

  const datedRows = rows
    .filter((row) => row.getRequiredText('date') !== '')
    .map((row) => ({ row, startCell: row.getCell('date'), endCell: row.getCell('endDate') }));
  const dateOrder = resolveDateOrder(
    datedRows.flatMap(({ startCell, endCell }) => [startCell, endCell]),
    context,
  );
  const readDay = createDayReader(labels, context);

  return datedRows.flatMap(({ row, startCell, endCell }) => {
    const range = readDateRangeCells(
      startCell,
      endCell.text ? endCell : startCell,
      dateOrder,
      context.problems,
    );
    if (!range) return [];
    return [
      { ...range, day: readDay(row), location: startCell.location, precedence: getRangePrecedence(range) },
    ];
  });
}
