import { findHighestScoring } from '../collections';
import type { MappingRegistry } from '../mappingRegistry';
import type { ProblemLog } from '../problemLog';
import { cleanCellText } from '../values/cleanText';
import { buildHeaderKey, type ColumnDefinition, createHeaderScorer } from './columns';
import type { Sheet } from './sheet';
import { TableRow } from './tableRow';

const VALUE_PATTERN = /[\p{L}\p{N}#]/u;
const FOOTER_PATTERN =
  /^\s*((grand |sub)?total(e?s)?( (de )?(students|records|rows|days|estudiantes|alumnos|días))?(:\s*\d*)?|(page|página) \d+ (of|de) \d+)\s*$/i;

/** A sheet whose header row has been located. */
export interface Table<Field extends string> {
  sheet: Sheet;
  headerRowNumber: number;
  headers: string[];
  columnIndexes: Map<Field, number>;
}

/** Locates the header row and its columns. A column mapping in `mappings` overrides the header's own meaning. */
export function locateTable<Field extends string>(
  sheet: Sheet,
  columns: readonly ColumnDefinition<Field>[],
  mappings?: MappingRegistry,
): Table<Field> {
  const headerCells = findHighestScoring(sheet.leadingRows, createHeaderScorer(columns)) ?? [];
  const headers = headerCells.map(cleanCellText);
  const targets = headers.map((header) => mappings?.getTarget('column', header));
  const targetKeys = targets.map((target) => buildHeaderKey(target ?? ''));
  const unmappedKeys = headers.map((header, index) =>
    targets[index] === undefined ? buildHeaderKey(header) : '',
  );

  const columnIndexes = new Map<Field, number>();
  for (const { field, title, headerKeys } of columns) {
    const columnIndex = [
      targetKeys.indexOf(buildHeaderKey(title.en)),
      ...headerKeys.map((key) => unmappedKeys.indexOf(key)),
    ].find((index) => index >= 0);
    if (columnIndex !== undefined) columnIndexes.set(field, columnIndex);
  }
  return { sheet, headerRowNumber: sheet.leadingRows.indexOf(headerCells) + 1, headers, columnIndexes };
}

/** Visits the rows below the header, except empty rows, repeated headers and report footers. */
export function visitTableRows<Field extends string>(
  table: Table<Field>,
  problems: ProblemLog,
  visitRow: (row: TableRow<Field>) => void,
): void {
  const { sheet, headers, headerRowNumber } = table;
  const usedIndexes = [...table.columnIndexes.values()];
  const lowercaseHeaders = headers.map((header) => header.toLowerCase());

  const isRepeatedHeader = (cells: string[]): boolean =>
    usedIndexes.every((index) => cleanCellText(cells[index] ?? '').toLowerCase() === lowercaseHeaders[index]);

  sheet.visitRows((cells, rowNumber) => {
    const firstValue = cells.find((cell) => VALUE_PATTERN.test(cell));
    if (rowNumber <= headerRowNumber || firstValue === undefined || isRepeatedHeader(cells)) return;

    if (FOOTER_PATTERN.test(firstValue)) {
      problems.addWarning(
        { file: sheet.label, row: rowNumber },
        {
          en: 'This row is a total or a page number, so it is skipped.',
          es: 'Esta fila es un total o un número de página, así que se omite.',
        },
      );
    } else if (cells.slice(headers.length).some((cell) => VALUE_PATTERN.test(cell))) {
      problems.addError(
        { file: sheet.label, row: rowNumber },
        {
          en: 'This row has more cells than the header. Put quotation marks around a value that contains a comma.',
          es: 'Esta fila tiene más celdas que el encabezado. Pon entre comillas los valores que contengan una coma.',
        },
      );
    } else {
      visitRow(new TableRow(table, cells, rowNumber, problems));
    }
  });
}
