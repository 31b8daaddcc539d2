import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import Papa from 'papaparse';

import { findHighestScoring } from '../collections';
import { decodeText } from '../files/decodeText';
import { getFileStem } from '../files/zipArchive';
import { assertWithinLimit } from '../limits';
import { FatalImportError } from '../problemLog';
import { HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const OVERLONG_LINE_PATTERN = /^[^\n]{100000}/m;
const LEADING_TEXT_LENGTH = 200_000;

/** Returns a higher number for cells that are more likely to be the header row. */
export type HeaderScorer = (cells: readonly string[]) => number;

/** In `a, "b, c"` the parser would read the quotes as text and split the second field. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*){0,1000}") *`, 'gm'), '$1$2');
}

function parseLeadingRows(text: string, delimiter: string): string[][] {
  const leadingText = removeSpacesBeforeQuotes(text.slice(0, LEADING_TEXT_LENGTH), delimiter);
  return Papa.parse<string[]>(leadingText, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT })
    .data;
}

/** The delimiter is the one that yields the best header. The parser's own guess fails below a title row. */
export function readDelimitedSheet(file: ImportFile, scoreHeader: HeaderScorer): Sheet {
  const text = decodeText(file);
  if (OVERLONG_LINE_PATTERN.test(text)) {
    throw new FatalImportError(
      { file: file.name },
      {
        en: 'A line in this file is too long for a sheet. Save it as CSV UTF-8 or XLSX.',
        es: 'Una línea de este archivo es demasiado larga para una hoja. Guárdalo como CSV UTF-8 o XLSX.',
      },
    );
  }
  const delimiter =
    findHighestScoring(DELIMITERS, (candidate) =>
      Math.max(...parseLeadingRows(text, candidate).map(scoreHeader)),
    ) ?? ',';

  return {
    label: file.name,
    name: getFileStem(file.name),
    leadingRows: parseLeadingRows(text, delimiter),
    visitRows(visitRow) {
      let rowNumber = 0;
      Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
        delimiter,
        newline: '\n',
        // Fast mode splits the whole text into lines before the first step.
        fastMode: false,
        step({ data, errors }) {
          rowNumber += 1;
          const location = { file: file.name, row: rowNumber };
          assertWithinLimit('rows', rowNumber, location);
          if (errors.length > 0) {
            throw new FatalImportError(location, {
              en: 'A quotation mark (") in this row is misplaced or never closed.',
              es: 'En esta fila hay unas comillas (") mal colocadas o sin cerrar.',
            });
          }
          visitRow(data, rowNumber);
        },
      });
    },
  };
}
