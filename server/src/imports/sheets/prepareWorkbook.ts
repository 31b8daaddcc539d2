// read-excel-file drops zero padding, reads error cells as empty, allocates every cell up to the last used one,
// and holds several copies of a worksheet's XML. This module rewrites those cells, checks the used range, and
// gives the library the rows in small batches, with shared strings inlined so that it need not parse them for each.
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { zipSync } from 'fflate';

import { type ArchiveExtractor, createDamagedFileError } from '../files/zipArchive';
import { assertWithinLimit } from '../limits';
import {
  countUsedRangeCells,
  getAttribute,
  listMergedRanges,
  listPaddedLengths,
  listSharedStrings,
  listVisibleWorksheets,
  type MergedRange,
} from './workbookXml';

const INTEGER_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*>\s*<(?:\w+:)?v>)(\d+)(?:\.0)?(?=<)/g;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*)\bt="e"/g;
const SHARED_STRING_CELL_PATTERN =
  /\st=["']s["']([^<>]{0,200}>)\s*<(?:\w+:)?v\b[^<>]*>\s*(\d+)\s*<\/(?:\w+:)?v>/g;
const SHARED_STRINGS_PATH_PATTERN = /sharedStrings\d*\.xml$/i;
const SHARED_PART_PATH_PATTERN = /(workbook\.xml(\.rels)?|styles\d*\.xml)$/i;
const ROW_NUMBER_PATTERN = /(?<=\sr=["'][A-Z]*)\d+/g;
// These suffixes match a tag with any namespace prefix.
const SHEET_DATA_TAG_SUFFIX = 'sheetData>';
const ROW_TAG_SUFFIX = 'row>';
const MIN_BATCH_BYTES = 32 * 1024;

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
  const worksheets = listVisibleWorksheets(readXml('xl/workbook.xml'), readXml('xl/_rels/workbook.xml.rels'));
  const stringsPath = [...partsByPath.keys()].find((path) => SHARED_STRINGS_PATH_PATTERN.test(path));
  const sharedStrings = listSharedStrings(readXml(stringsPath ?? ''));
  const sharedParts = [...partsByPath].filter(([path]) => SHARED_PART_PATH_PATTERN.test(path));
  // The shared parts are parsed again with each batch, so a batch is at least as large as any of them.
  const batchBytes = Math.max(MIN_BATCH_BYTES, ...sharedParts.map(([, part]) => part.length));

  function inlineSharedStrings(rowsXml: string): string {
    return rowsXml.replace(SHARED_STRING_CELL_PATTERN, (cell, tagEnd: string, index: string) => {
      const content = sharedStrings[Number(index)];
      if (content === undefined) return cell;
      extractor.addUnzippedBytes(workbook, content.length);
      return ` t="inlineStr"${tagEnd}<is>${content}</is>`;
    });
  }

  function* buildBatches(path: string, rows: Buffer): Generator<RowBatch> {
    for (const rowsXml of readRowBatches(rows, batchBytes)) {
      const precedingRowCount = Number(/\sr=["'][A-Z]*(\d+)/.exec(rowsXml)?.[1] ?? 1) - 1;
      const xml = rowsXml.replace(ROW_NUMBER_PATTERN, (rowNumber) =>
        String(Number(rowNumber) - precedingRowCount),
      );
      const part = Buffer.from(
        `<worksheet><sheetData>${rewriteCells(inlineSharedStrings(xml), paddedLengths)}</sheetData></worksheet>`,
      );
      const workbookBytes = zipSync({ ...Object.fromEntries(sharedParts), [path]: part }, { level: 0 });
      yield { workbookBytes, precedingRowCount };
    }
  }

  let cellCount = 0;
  return worksheets.map(({ path, name, tabNumber }) => {
    const part = partsByPath.get(path);
    if (!part) throw createDamagedFileError(workbook);
    const { rows, trailingXml } = splitWorksheet(part);
    const mergedRanges = listMergedRanges(trailingXml);
    cellCount += countUsedRangeCells(readRowBatches(rows, batchBytes));
    for (const { rowIndex, lastRowIndex } of mergedRanges) {
      cellCount += lastRowIndex > rowIndex ? lastRowIndex - rowIndex : 0;
    }
    assertWithinLimit('workbookCells', cellCount, { file: workbook.name });
    return { name, tabNumber, mergedRanges, batches: buildBatches(path, rows) };
  });
}
