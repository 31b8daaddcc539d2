import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { MAX_PERIOD_COUNT, type Period } from '@bellpack/domain/models/bellSchedule';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '@bellpack/domain/models/primitives';

import { getOrInsert } from '../collections';
import type { ImportContext } from '../importContext';
import { assertWithinLimit } from '../limits';
import { quoteValue } from '../problemLog';
import { createHeaderScorer } from '../sheets/columns';
import { readSheets } from '../sheets/readSheets';
import { locateFormatTables, visitFormatRows } from '../sheets/sheetFormat';
import type { Table } from '../sheets/table';
import type { TableRow } from '../sheets/tableRow';
import { removeZeroFraction } from '../values/cleanText';
import { buildTextKey } from '../values/matchKeys';
import { parseTime, type TimeReading } from '../values/times';
import { type BellField, bellSheetFormat } from './bellSheetFormat';
import { type PeriodReading, resolvePeriodTimes } from './resolvePeriodTimes';

interface ImportedBellSchedule {
  name: string;
  /** In file order. */
  periods: Period[];
}

interface PeriodRow extends PeriodReading, Pick<Period, 'label' | 'periodGroup'> {
  row: TableRow<BellField>;
}

function readTime(row: TableRow<BellField>, field: 'start' | 'end'): TimeReading | undefined {
  const text = row.getRequiredText(field);
  const reading = parseTime(text);
  if (text !== '' && !reading) {
    row.addError(field, {
      en: `${quoteValue(text)} isn’t a time. Write it like 8:05 AM or 13:30.`,
      es: `${quoteValue(text)} no es una hora. Escríbela como 8:05 AM o 13:30.`,
    });
  }
  return reading;
}

function buildPeriods(periodRows: readonly PeriodRow[]): Period[] {
  periodRows[MAX_PERIOD_COUNT]?.row.addError('period', {
    en: `A bell schedule can have at most ${MAX_PERIOD_COUNT} periods.`,
    es: `Un horario de timbres puede tener como máximo ${MAX_PERIOD_COUNT} períodos.`,
  });
  const results = resolvePeriodTimes(periodRows);
  return periodRows.flatMap(({ row, label, periodGroup }, index) => {
    const result = results[index];
    if (typeof result === 'object') return [{ label, periodGroup, ...result }];

    const start = quoteValue(row.getText('start'));
    const end = quoteValue(row.getText('end'));
    if (result === 'ambiguous') {
      row.addError('start', {
        en: `${start} is ambiguous: it could be AM or PM. Add AM or PM, or use 24-hour time.`,
        es: `${start} es ambigua: puede ser AM o PM. Agrega AM o PM, o usa el formato de 24 horas.`,
      });
    } else {
      row.addError('end', {
        en: `The end ${end} isn’t after the start ${start}.`,
        es: `El fin ${end} no es posterior al inicio ${start}.`,
      });
    }
    return [];
  });
}

export async function readBells(
  files: readonly ImportFile[],
  context: ImportContext,
): Promise<ImportedBellSchedule[]> {
  const sheets = await readSheets(files, createHeaderScorer(bellSheetFormat.columns));
  const schedulesByKey = new Map<string, { name: string; periodRows: PeriodRow[] }>();
  const lastNameByTable = new Map<Table<BellField>, string>();
  let periodCount = 0;

  visitFormatRows(locateFormatTables(sheets, bellSheetFormat, context), context.problems, (row, table) => {
    periodCount += 1;
    assertWithinLimit('periods', periodCount, row.getLocation());
    // A schedule's name is often written on its first row only, as a heading above it, or in a merged cell.
    const inheritedName = row.getUncheckedText('schedule') === '' ? lastNameByTable.get(table) : undefined;
    const name = inheritedName ?? row.getRequiredText('schedule', MAX_NAME_LENGTH);
    lastNameByTable.set(table, name);
    const isHeading = (['period', 'start', 'end'] as const).every(
      (field) => row.getUncheckedText(field) === '',
    );
    if (isHeading) return;

    const label = removeZeroFraction(row.getRequiredText('period', MAX_LABEL_LENGTH));
    const periodGroup = row.getText('group', MAX_LABEL_LENGTH) || null;
    const start = readTime(row, 'start');
    const end = readTime(row, 'end');
    if (!start || !end) return;
    const schedule = getOrInsert(schedulesByKey, buildTextKey(name), () => ({ name, periodRows: [] }));
    schedule.periodRows.push({ row, label, periodGroup, start, end });
    assertWithinLimit('bellSchedules', schedulesByKey.size, row.getLocation());
  });

  return [...schedulesByKey.values()].map(({ name, periodRows }) => ({
    name,
    periods: buildPeriods(periodRows),
  }));
}
