import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { MILLISECONDS_PER_MINUTE } from '@bellpack/domain/time/timezone';

import { groupByKey } from '../collections';
import { type ArchiveExtractor, getFileStem } from '../files/zipArchive';
import { FatalImportError } from '../problemLog';
import { type PreparedWorksheet, prepareWorkbook } from './prepareWorkbook';
import { HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet';
import type { MergedRange } from './workbookXml';

/** A time without a date is stored on the workbook's epoch, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const EXCEL_PRECISION = 15;

type Worksheet = Omit<Sheet, 'label'>;

function formatDateCell(value: Date): string {
  // Serial numbers are floating point, so 08:05 can arrive as 08:04:59.999.
  const date = new Date(Math.round(value.getTime() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE);
  if (Number.isNaN(date.getTime())) return '#VALUE!';
  const isoText = date.toISOString();
  const time = isoText.slice(11, 16);
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? isoText.slice(0, 10) : `${isoText.slice(0, 10)} ${time}`;
}

/** Keeps the digits of an integer, and rounds `2.2999999999999998` to the `2.3` that Excel shows. */
function formatNumericCell(storedText: string): string {
  return /^\d+$/.test(storedText)
    ? storedText
    : String(Number(Number(storedText).toPrecision(EXCEL_PRECISION)));
}

function formatCells(cells: readonly unknown[]): string[] {
  return cells.map((cell) => (cell instanceof Date ? formatDateCell(cell) : String(cell ?? '')));
}

/** A cell merged across rows belongs to each of them. The returned function takes the rows in order. */
function createMergedCellFiller(
  mergedRanges: readonly MergedRange[],
): (cells: string[], rowIndex: number) => void {
  const rangesByRowIndex = groupByKey(mergedRanges, ({ rowIndex }) => rowIndex);
  const mergesByColumnIndex = new Map<number, { text: string; lastRowIndex: number }>();
  return (cells, rowIndex) => {
    for (const { columnIndex, lastRowIndex } of rangesByRowIndex.get(rowIndex) ?? []) {
      const text = cells[columnIndex];
      if (text) mergesByColumnIndex.set(columnIndex, { text, lastRowIndex });
    }
    for (const [columnIndex, { text, lastRowIndex }] of mergesByColumnIndex) {
      if (rowIndex <= lastRowIndex) cells[columnIndex] = text;
    }
  };
}

async function readWorksheet({
  name,
  tabNumber,
  mergedRanges,
  batches,
}: PreparedWorksheet): Promise<Worksheet> {
  const { readSheet } = await import('read-excel-file/universal');
  const fillMergedCells = createMergedCellFiller(mergedRanges);
  const leadingRows = Array.from({ length: HEADER_SEARCH_ROW_COUNT }, (): string[] => []);
  // V8 lets the heap grow to four times its live size, so the rows are kept outside it, as JSON.
  const storedBatches: { rowsJson: Buffer; precedingRowCount: number }[] = [];

  for (const { workbookBytes, precedingRowCount } of batches) {
    const rows = (await readSheet(workbookBytes, tabNumber, { parseNumber: formatNumericCell })).map(
      formatCells,
    );
    rows.forEach((cells, index) => {
      const rowIndex = precedingRowCount + index;
      fillMergedCells(cells, rowIndex);
      if (rowIndex < HEADER_SEARCH_ROW_COUNT) leadingRows[rowIndex] = cells;
    });
    storedBatches.push({ rowsJson: Buffer.from(JSON.stringify(rows)), precedingRowCount });
    await yieldToEventLoop();
  }
  return {
    name,
    leadingRows,
    visitRows(visitRow) {
      for (const { rowsJson, precedingRowCount } of storedBatches) {
        const rows: string[][] = JSON.parse(rowsJson.toString());
        rows.forEach((cells, index) => visitRow(cells, precedingRowCount + index + 1));
      }
    },
  };
}

/** Returns the visible worksheets that are not empty. */
export async function readWorkbookSheets(file: ImportFile, extractor: ArchiveExtractor): Promise<Sheet[]> {
  const worksheets: Worksheet[] = [];
  for (const preparedWorksheet of prepareWorkbook(file, extractor)) {
    const worksheet = await readWorksheet(preparedWorksheet).catch((error: unknown) => {
      if (error instanceof FatalImportError) throw error;
      throw new FatalImportError(
        { file: file.name },
        {
          en: 'This workbook can’t be read. Open it and save it again as XLSX or CSV UTF-8.',
          es: 'No se puede leer este libro. Ábrelo y vuelve a guardarlo como XLSX o CSV UTF-8.',
        },
      );
    });
    if (worksheet.leadingRows.some((cells) => cells.length > 0)) worksheets.push(worksheet);
  }

  const hasSeveralWorksheets = worksheets.length > 1;
  return worksheets.map((worksheet) => ({
    ...worksheet,
    label: hasSeveralWorksheets ? `${file.name} (${worksheet.name})` : file.name,
    name: hasSeveralWorksheets ? worksheet.name : getFileStem(file.name),
  }));
}
