import type { ImportFile } from '@bellpack/domain/imports/importUpload';

import { ArchiveExtractor, isWorkbook } from '../files/zipArchive';
import { FatalImportError } from '../problemLog';
import { type HeaderScorer, readDelimitedSheet } from './delimitedSheet';
import type { Sheet } from './sheet';
import { readWorkbookSheets } from './workbookSheets';

// OneRoster's demographics and gradebook files are not needed, so they are not even inflated.
const SHEET_PATH_PATTERN = /(?<!demographics|results|lineItems)\.(csv|tsv|tab|txt|text|xlsx)$/i;

function hasContent(sheet: Sheet): boolean {
  return sheet.leadingRows.some((cells) => cells.some((cell) => cell.trim() !== ''));
}

/** Returns the sheets that are not empty in `files`, which may be zipped. */
export async function readSheets(
  files: readonly ImportFile[],
  scoreHeader: HeaderScorer,
  extractor = new ArchiveExtractor(),
): Promise<Sheet[]> {
  const allSheets: Sheet[] = [];
  for (const file of files) {
    const sheets: Sheet[] = [];
    for (const sheetFile of extractor.expandArchives([file], SHEET_PATH_PATTERN)) {
      if (isWorkbook(sheetFile)) sheets.push(...(await readWorkbookSheets(sheetFile, extractor)));
      else sheets.push(readDelimitedSheet(sheetFile, scoreHeader));
    }
    allSheets.push(
      ...sheets.filter(hasContent).map((sheet) => ({ ...sheet, isOptional: sheets.length > 1 })),
    );
  }
  if (allSheets.length > 0 || files.length === 0) return allSheets;
  throw new FatalImportError(
    { file: files[0]?.name },
    { en: 'This file is empty.', es: 'Este archivo está vacío.' },
  );
}
