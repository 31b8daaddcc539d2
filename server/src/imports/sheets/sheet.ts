/** The number of leading rows in which a header is searched. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** A CSV file, TSV file or worksheet. Rows are visited one at a time, so a large file is never held as cells. */
export interface Sheet {
  /** The file name, followed by the worksheet name if the workbook has several. */
  label: string;
  /** The file stem, or the worksheet name if the workbook has several. */
  name: string;
  /** True for one of several worksheets or zipped files, which may be unrelated to the import. */
  isOptional?: boolean;
  leadingRows: string[][];
  visitRows(visitRow: (cells: string[], rowNumber: number) => void): void;
}
