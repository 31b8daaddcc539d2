import { NO_TARGET } from '@bellpack/domain/imports/importOptions';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import type { ImportContext } from '../importContext';
import { type ProblemLog, quoteValue } from '../problemLog';
import { buildTextKey } from '../values/matchKeys';
import type { ColumnDefinition } from './columns';
import type { Sheet } from './sheet';
import { locateTable, type Table, visitTableRows } from './table';
import type { TableRow } from './tableRow';

/** A sheet that people write themselves, so its headers vary and can be mapped. */
export interface SheetFormat<Field extends string> {
  columns: ColumnDefinition<Field>[];
  listRequiredFields(table: Table<Field>): Field[];
}

function listMissingColumns<Field extends string>(
  table: Table<Field>,
  format: SheetFormat<Field>,
): ColumnDefinition<Field>[] {
  const requiredFields = format.listRequiredFields(table);
  return format.columns.filter(
    ({ field }) => requiredFields.includes(field) && !table.columnIndexes.has(field),
  );
}

export function describeMissingColumn(title: LocalizedText): LocalizedText {
  return {
    en: `The column ${quoteValue(title.en)} is missing.`,
    es: `Falta la columna ${quoteValue(title.es)}.`,
  };
}

function reportColumns<Field extends string>(
  table: Table<Field>,
  { columns }: SheetFormat<Field>,
  { problems, mappings }: ImportContext,
): void {
  const options = [
    { target: NO_TARGET, label: { en: 'Don’t import', es: 'No importar' } },
    ...columns.map(({ title }) => ({ target: title.en, label: title })),
  ];
  const usedHeaderKeys = [...table.columnIndexes.values()].map((index) =>
    buildTextKey(table.headers[index] ?? ''),
  );

  table.headers.forEach((header, index) => {
    if (header === '') return;
    const column = columns.find(({ field }) => table.columnIndexes.get(field) === index);
    const isIgnored = mappings.getTarget('column', header) === NO_TARGET;
    mappings.addPrompt({
      kind: 'column',
      source: header,
      target: isIgnored ? NO_TARGET : (column?.title.en ?? null),
      options,
    });
    if (column || isIgnored) return;

    const location = { file: table.sheet.label, row: table.headerRowNumber, column: header };
    if (usedHeaderKeys.includes(buildTextKey(header))) {
      problems.addError(location, {
        en: 'Two columns have this name. Rename or delete one.',
        es: 'Hay dos columnas con este nombre. Cambia el nombre de una o elimínala.',
      });
    } else {
      problems.addWarning(location, {
        en: 'This column isn’t recognized, so it isn’t imported.',
        es: 'No se reconoce esta columna, así que no se importa.',
      });
    }
  });
}

/** Returns the tables that have the required columns, and reports the other sheets and unused columns. */
export function locateFormatTables<Field extends string>(
  sheets: readonly Sheet[],
  format: SheetFormat<Field>,
  context: ImportContext,
): Table<Field>[] {
  const tables = sheets.map((sheet) => locateTable(sheet, format.columns, context.mappings));
  const completeTables = tables.filter((table) => listMissingColumns(table, format).length === 0);

  for (const table of tables) {
    const missingColumns = listMissingColumns(table, format);
    const missingTitle = missingColumns[0]?.title;
    if (missingTitle && table.sheet.isOptional && completeTables.length > 0) {
      context.problems.addWarning(
        { file: table.sheet.label },
        {
          en: `This sheet has no ${quoteValue(missingTitle.en)} column, so it is skipped.`,
          es: `Esta hoja no tiene la columna ${quoteValue(missingTitle.es)}, así que se omite.`,
        },
      );
      continue;
    }
    reportColumns(table, format, context);
    for (const { title } of missingColumns) {
      context.problems.addError(
        { file: table.sheet.label, row: table.headerRowNumber },
        describeMissingColumn(title),
      );
    }
  }
  return completeTables;
}

/** Visits the data rows of all `tables`, and reports an error if there are none. */
export function visitFormatRows<Field extends string>(
  tables: readonly Table<Field>[],
  problems: ProblemLog,
  visitRow: (row: TableRow<Field>, table: Table<Field>) => void,
): void {
  let rowCount = 0;
  for (const table of tables) {
    visitTableRows(table, problems, (row) => {
      rowCount += 1;
      visitRow(row, table);
    });
  }
  if (rowCount > 0 || problems.errorCount > 0) return;
  problems.addError(
    { file: tables[0]?.sheet.label },
    { en: 'There are no rows below the header.', es: 'No hay filas debajo del encabezado.' },
  );
}
