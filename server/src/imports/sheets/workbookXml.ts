// Reads the workbook metadata that read-excel-file does not report.

const ATTRIBUTE_PATTERN = /\s(?:\w+:)?(\w+)=("[^"]*"|'[^']*')/g;

interface CellAddress {
  rowIndex: number;
  columnIndex: number;
}

/** The first column of a merged range, from its top cell down. */
export interface MergedRange extends CellAddress {
  lastRowIndex: number;
}

function listTags(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(?:\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];
}

/** `name` matches with any namespace prefix. */
export function getAttribute(tag: string, name: string): string | undefined {
  return [...tag.matchAll(ATTRIBUTE_PATTERN)].find((match) => match[1] === name)?.[2]?.slice(1, -1);
}

/** Parses `B12`, or the `12` of a row. */
function parseCellAddress(reference: string): CellAddress {
  const letters = reference.replace(/\d+/, '');
  const columnNumber = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(reference.slice(letters.length)) - 1, columnIndex: columnNumber - 1 };
}

/** Cells that only have a style are self-closing, and add no column. */
export function countUsedRangeCells(xmlChunks: Iterable<string>): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const xml of xmlChunks) {
    for (const [tagEnd, reference = ''] of xml.matchAll(/\sr=["']([A-Z]*\d+)[^<>]*/g)) {
      const { rowIndex, columnIndex } = parseCellAddress(reference);
      rowCount = Math.max(rowCount, rowIndex + 1);
      if (!tagEnd.endsWith('/')) columnCount = Math.max(columnCount, columnIndex + 1);
    }
  }
  return rowCount * columnCount;
}

export function listMergedRanges(worksheetXml: string): MergedRange[] {
  return listTags(worksheetXml, 'mergeCell').map((tag) => {
    const [firstCell = '', lastCell = firstCell] = getAttribute(tag, 'ref')?.split(':') ?? [];
    return { ...parseCellAddress(firstCell), lastRowIndex: parseCellAddress(lastCell).rowIndex };
  });
}

/** Returns, for each cell style index, the digit count of its format if that is like `000000`, else 0. */
export function listPaddedLengths(stylesXml: string): number[] {
  const formatCodesById = new Map(
    listTags(stylesXml, 'numFmt').map((tag) => [
      getAttribute(tag, 'numFmtId'),
      getAttribute(tag, 'formatCode'),
    ]),
  );
  return listTags(stylesXml.split('cellXfs')[1] ?? '', 'xf').map((tag) => {
    const formatCode = formatCodesById.get(getAttribute(tag, 'numFmtId')) ?? '';
    return /^0{2,30}$/.test(formatCode) ? formatCode.length : 0;
  });
}

/** Returns the XML content of each shared string, by index. */
export function listSharedStrings(sharedStringsXml: string): string[] {
  return sharedStringsXml
    .split(/<(?:\w+:)?si\b[^<>]*>/)
    .slice(1)
    .map((xml) => xml.replace(/<\/(?:\w+:)?(si|sst)>.*/s, ''));
}

/** Returns the visible worksheets in tab order. */
export function listVisibleWorksheets(
  workbookXml: string,
  relationshipsXml: string,
): { path: string; name: string; tabNumber: number }[] {
  const relationshipTags = listTags(relationshipsXml, 'Relationship').filter((tag) =>
    getAttribute(tag, 'Type')?.endsWith('/worksheet'),
  );
  const targetsById = new Map(
    relationshipTags.map((tag) => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target')]),
  );
  return listTags(workbookXml, 'sheet').flatMap((tag, index) => {
    const path = targetsById.get(getAttribute(tag, 'id'))?.replace(/^(\/xl\/)?/, 'xl/');
    const name = getAttribute(tag, 'name')?.replaceAll('&amp;', '&') ?? '';
    const isHidden = (getAttribute(tag, 'state') ?? 'visible') !== 'visible';
    return path && !isHidden ? [{ path, name, tabNumber: index + 1 }] : [];
  });
}
