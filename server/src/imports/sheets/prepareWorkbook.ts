// read-excel-file drops zero padding, reads error cells as empty, and allocates every cell up to the last
// used one. This module rewrites those cells and checks the used range before the library reads the workbook.
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { strFromU8, strToU8, zipSync } from 'fflate';

import type { ArchiveExtractor } from '../files/zipArchive';
import { assertWithinLimit } from '../limits';
import {
  countUsedRangeCells,
  getAttribute,
  listMergedRanges,
  listPaddedLengths,
  listTags,
  listWorksheets,
  type MergedRange,
} from './workbookXml';

const INTEGER_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*>\s*<(?:\w+:)?v>)(\d+)(?:\.0)?(?=<)/g;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*)\bt="e"/g;

export interface PreparedWorkbook {
  bytes: Uint8Array;
  /** In tab order. */
  layouts: { isHidden: boolean; mergedRanges: MergedRange[] }[];
}

function rewriteCells(worksheetXml: string, paddedLengths: readonly number[]): string {
  const xml = worksheetXml.replace(ERROR_CELL_PATTERN, '$1t="str"');
  if (paddedLengths.every((length) => length === 0)) return xml;
  return xml.replace(INTEGER_CELL_PATTERN, (cell, tags: string, digits: string) => {
    if ((getAttribute(tags, 't') ?? 'n') !== 'n') return cell;
    return tags + digits.padStart(paddedLengths[Number(getAttribute(tags, 's') ?? 0)] ?? 0, '0');
  });
}

export function prepareWorkbook(workbook: ImportFile, extractor: ArchiveExtractor): PreparedWorkbook {
  const partsByPath = new Map(
    extractor.extractFiles(workbook, /^xl\/.*\.xml(\.rels)?$/).map(({ name, bytes }) => [name, bytes]),
  );
  const readXml = (path: string): string => strFromU8(partsByPath.get(path) ?? new Uint8Array());
  const paddedLengths = listPaddedLengths(readXml('xl/styles.xml'));
  const mergedRangesByPath = new Map<string, MergedRange[]>();

  let cellCount = 0;
  for (const path of partsByPath.keys()) {
    const xml = readXml(path);
    if (listTags(xml, 'sheetData').length === 0) continue;
    const mergedRanges = listMergedRanges(xml);
    cellCount += countUsedRangeCells(xml);
    for (const { rowIndex, lastRowIndex } of mergedRanges)
      cellCount += lastRowIndex > rowIndex ? lastRowIndex - rowIndex : 0;
    assertWithinLimit('workbookCells', cellCount, { file: workbook.name });
    mergedRangesByPath.set(path, mergedRanges);
    const rewrittenXml = rewriteCells(xml, paddedLengths);
    if (rewrittenXml !== xml) partsByPath.set(path, strToU8(rewrittenXml));
  }

  const worksheets = listWorksheets(readXml('xl/workbook.xml'), readXml('xl/_rels/workbook.xml.rels'));
  return {
    bytes: zipSync(Object.fromEntries(partsByPath), { level: 0 }),
    layouts: worksheets.map(({ path, isHidden }) => ({
      isHidden,
      mergedRanges: mergedRangesByPath.get(path) ?? [],
    })),
  };
}
