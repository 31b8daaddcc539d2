import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { MILLISECONDS_PER_MINUTE } from '@bellpack/domain/time/timezone';

import { type ArchiveExtractor, getFileStem } from '../files/zipArchive';
import { FatalImportError } from '../problemLog';
import { prepareWorkbook } from './prepareWorkbook';
import { HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet';
import type { MergedRange } from './workbookXml';

/** A time without a date is stored on the workbook's epoch, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const EXCEL_PRECISION = 15;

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

/** A cell merged across rows belongs to each of them. */
function fillMergedRanges(rows: unknown[][], mergedRanges: readonly MergedRange[]): void {
  for (const { rowIndex, columnIndex, lastRowIndex } of mergedRanges) {
    const value = rows[rowIndex]?.[columnIndex];
    if (value === undefined) continue;
    for (const cells of rows.slice(rowIndex + 1, lastRowIndex + 1)) cells[columnIndex] = value;
  }
}

/** Returns the visible worksheets that are not empty. */
export async function readWorkbookSheets(file: ImportFile, extractor: ArchiveExtractor): Promise<Sheet[]> {
  const { bytes, layouts } = prepareWorkbook(file, extractor);
  const { default: readWorkbook } = await import('read-excel-file/universal');
  const allWorksheets = await readWorkbook(bytes, { parseNumber: formatNumericCell }).catch(() => {
    throw new FatalImportError(
      { file: file.name },
      {
        en: 'This workbook can’t be read. Open it and save it again as XLSX or CSV UTF-8.',
        es: 'No se puede leer este libro. Ábrelo y vuelve a guardarlo como XLSX o CSV UTF-8.',
      },
    );
  });

  allWorksheets.forEach(({ data }, index) => fillMergedRanges(data, layouts[index]?.mergedRanges ?? []));
  const worksheets = allWorksheets.filter(({ data }, index) => data.length > 0 && !layouts[index]?.isHidden);
  const hasSeveralWorksheets = worksheets.length > 1;
  return worksheets.map(({ sheet, data }) => ({
    label: hasSeveralWorksheets ? `${file.name} (${sheet})` : file.name,
    name: hasSeveralWorksheets ? sheet : getFileStem(file.name),
    leadingRows: data.slice(0, HEADER_SEARCH_ROW_COUNT).map(formatCells),
    visitRows: (visitRow) => data.forEach((cells, rowIndex) => visitRow(formatCells(cells), rowIndex + 1)),
  }));
}
