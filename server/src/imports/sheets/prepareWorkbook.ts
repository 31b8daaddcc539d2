// read-excel-file ignores number formats and allocates every cell up to the last used one. This module
// applies zero-padding formats and checks the used range before the library reads the workbook.
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { strFromU8, strToU8, zipSync } from 'fflate';

import type { ArchiveExtractor } from '../files/zipArchive';
import { assertWithinLimit } from '../limits';

function getAttribute(tag: string, name: string): string | undefined {
  return tag.split(` ${name}="`)[1]?.split('"')[0];
}

/** Returns, for each cell style index, the digit count of its format if that is like `000000`, else 0. */
function listPaddedLengths(stylesXml: string): number[] {
  const formatTags = stylesXml.match(/<(?:\w+:)?numFmt [^<>]*>/g) ?? [];
  const formatCodesById = new Map(
    formatTags.map((tag) => [getAttribute(tag, 'numFmtId'), getAttribute(tag, 'formatCode')]),
  );
  const styleTags = stylesXml.split('cellXfs')[1]?.match(/<(?:\w+:)?xf\b[^<>]*>/g) ?? [];
  return styleTags.map((tag) => {
    const formatCode = formatCodesById.get(getAttribute(tag, 'numFmtId')) ?? '';
    return /^00+$/.test(formatCode) ? formatCode.length : 0;
  });
}

function padNumericCells(worksheetXml: string, paddedLengths: readonly number[]): string {
  return worksheetXml.replace(
    /(<(?:\w+:)?c [^<>]*>\s*<(?:\w+:)?v>)(\d+)(?:\.0)?(?=<)/g,
    (cell, tags: string, digits: string) => {
      if ((getAttribute(tags, 't') ?? 'n') !== 'n') return cell;
      return tags + digits.padStart(paddedLengths[Number(getAttribute(tags, 's') ?? 0)] ?? 0, '0');
    },
  );
}

function countUsedRangeCells(worksheetXml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', digits] of worksheetXml.matchAll(/\sr=["']([A-Z]*)(\d+)/g)) {
    const columnNumber = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount * columnCount;
}

/** Returns an uncompressed copy of `workbook` whose numeric cells have the leading zeros that Excel shows. */
export function prepareWorkbook(workbook: ImportFile, extractor: ArchiveExtractor): Uint8Array {
  const parts = extractor.extractFiles(workbook, /^xl\/.*\.xml(\.rels)?$/);
  const stylesPart = parts.find((part) => part.name === 'xl/styles.xml');
  const paddedLengths = stylesPart ? listPaddedLengths(strFromU8(stylesPart.bytes)) : [];
  const hasPaddedStyle = paddedLengths.some((length) => length > 0);

  let cellCount = 0;
  const preparedParts = parts.map(({ name, bytes }): [string, Uint8Array] => {
    const xml = strFromU8(bytes);
    if (!xml.includes('sheetData')) return [name, bytes];
    cellCount += countUsedRangeCells(xml);
    assertWithinLimit('workbookCells', cellCount, { file: workbook.name });
    return [name, hasPaddedStyle ? strToU8(padNumericCells(xml, paddedLengths)) : bytes];
  });
  return zipSync(Object.fromEntries(preparedParts), { level: 0 });
}
