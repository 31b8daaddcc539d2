// read-excel-file drops zero padding, reads error cells as empty, allocates every cell up to the last used one,
// and holds several copies of a worksheet's XML. This module rewrites those cells, checks the used range, and
// gives the library the rows in batches.
import { BYTES_PER_MEGABYTE, type ImportFile } from '@bellpack/domain/imports/importUpload';
import { zipSync } from 'fflate';

import type { ArchiveExtractor } from '../files/zipArchive';
import { assertWithinLimit } from '../limits';
import {
  countUsedRangeCells,
  getAttribute,
  listMergedRanges,
  listPaddedLengths,
  listWorksheets,
  type MergedRange,
} from './workbookXml';

const INTEGER_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*>\s*<(?:\w+:)?v>)(\d+)(?:\.0)?(?=<)/g;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*)\bt="e"/g;
const ROW_NUMBER_PATTERN = /(?<=\sr=["'][A-Z]*)\d+/g;
// These suffixes match a tag with any namespace prefix.
const SHEET_DATA_TAG_SUFFIX = 'sheetData>';
const ROW_TAG_SUFFIX = 'row>';
const MIN_BATCH_BYTES = 2 * BYTES_PER_MEGABYTE;

/** A workbook whose worksheet has only the next rows, numbered from 1. */
interface RowBatch {
  workbookBytes: Uint8Array;
  precedingRowCount: number;
}

export interface PreparedWorksheet {
  name: string;
  tabNumber: number;
  mergedRanges: MergedRange[];
  batches: Iterable<RowBatch>;
}

function rewriteCells(rowsXml: string, paddedLengths: readonly number[]): string {
  const xml = rowsXml.replace(ERROR_CELL_PATTERN, '$1t="str"');
  if (paddedLengths.every((length) => length === 0)) return xml;
  return xml.replace(INTEGER_CELL_PATTERN, (cell, tags: string, digits: string) => {
    if ((getAttribute(tags, 't') ?? 'n') !== 'n') return cell;
    return tags + digits.padStart(paddedLengths[Number(getAttribute(tags, 's') ?? 0)] ?? 0, '0');
  });
}

/** Returns the content of the `sheetData` element, and the XML after it. */
function splitWorksheet(part: Buffer): { rows: Buffer; trailingXml: string } {
  const startTagOffset = part.indexOf(SHEET_DATA_TAG_SUFFIX);
  if (startTagOffset < 0) return { rows: Buffer.alloc(0), trailingXml: '' };
  const endOffset = part.lastIndexOf('<', part.lastIndexOf(SHEET_DATA_TAG_SUFFIX));
  return {
    rows: part.subarray(startTagOffset + SHEET_DATA_TAG_SUFFIX.length, endOffset),
    trailingXml: part.toString('utf8', endOffset),
  };
}

function* readRowBatches(rows: Buffer, batchBytes: number): Generator<string> {
  let startOffset = 0;
  while (startOffset < rows.length) {
    const tagOffset = rows.indexOf(ROW_TAG_SUFFIX, startOffset + batchBytes);
    const endOffset = tagOffset < 0 ? rows.length : tagOffset + ROW_TAG_SUFFIX.length;
    yield rows.toString('utf8', startOffset, endOffset);
    startOffset = endOffset;
  }
}

/** Returns the visible worksheets in tab order. */
export function prepareWorkbook(workbook: ImportFile, extractor: ArchiveExtractor): PreparedWorksheet[] {
  const partsByPath = new Map(
    extractor
      .extractFiles(workbook, /^xl\/.*\.xml(\.rels)?$/)
      .map(({ name, bytes }) => [name, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength)]),
  );
  const readXml = (path: string): string => partsByPath.get(path)?.toString() ?? '';
  const paddedLengths = listPaddedLengths(readXml('xl/styles.xml'));
  const worksheets = listWorksheets(readXml('xl/workbook.xml'), readXml('xl/_rels/workbook.xml.rels'));
  const sharedParts = [...partsByPath].filter(
    ([path]) => !worksheets.some((worksheet) => worksheet.path === path),
  );
  // The shared parts are parsed again with each batch, so a batch is at least as large as any of them.
  const batchBytes = Math.max(MIN_BATCH_BYTES, ...sharedParts.map(([, part]) => part.length));

  function* buildBatches(path: string, rows: Buffer): Generator<RowBatch> {
    for (const rowsXml of readRowBatches(rows, batchBytes)) {
      const precedingRowCount = Number(/\sr=["'][A-Z]*(\d+)/.exec(rowsXml)?.[1] ?? 1) - 1;
      const xml = rewriteCells(rowsXml, paddedLengths).replace(ROW_NUMBER_PATTERN, (rowNumber) =>
        String(Number(rowNumber) - precedingRowCount),
      );
      const part = Buffer.from(`<worksheet><sheetData>${xml}</sheetData></worksheet>`);
      const workbookBytes = zipSync({ ...Object.fromEntries(sharedParts), [path]: part }, { level: 0 });
      yield { workbookBytes, precedingRowCount };
    }
  }

  let cellCount = 0;
  return worksheets
    .filter(({ isHidden }) => !isHidden)
    .map(({ path, name, tabNumber }) => {
      const { rows, trailingXml } = splitWorksheet(partsByPath.get(path) ?? Buffer.alloc(0));
      const mergedRanges = listMergedRanges(trailingXml);
      cellCount += countUsedRangeCells(readRowBatches(rows, batchBytes));
      for (const { rowIndex, lastRowIndex } of mergedRanges)
        cellCount += lastRowIndex > rowIndex ? lastRowIndex - rowIndex : 0;
      assertWithinLimit('workbookCells', cellCount, { file: workbook.name });
      return { name, tabNumber, mergedRanges, batches: buildBatches(path, rows) };
    });
}
