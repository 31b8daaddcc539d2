import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import { type ProblemLocation, type ProblemLog, quoteValue } from '../problemLog';
import { cleanCellText } from '../values/cleanText';
import type { Table } from './table';

const MAX_CELL_LENGTH = 255;

const SPREADSHEET_ERROR_PATTERN = /^#(#{2,}|N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;

export interface Cell {
  text: string;
  location: ProblemLocation;
}

export function describeExcessLength(text: string, maxLength: number): LocalizedText {
  return {
    en: `${quoteValue(text)} is longer than ${maxLength} characters.`,
    es: `${quoteValue(text)} tiene más de ${maxLength} caracteres.`,
  };
}

/** A data row. Its getters return cleaned text and report unusable cells. */
export class TableRow<Field extends string> {
  hasError = false;

  constructor(
    private readonly table: Table<Field>,
    private readonly cells: readonly string[],
    readonly rowNumber: number,
    private readonly problems: ProblemLog,
  ) {}

  /** Returns '' if the column is absent or the cell is empty or unusable. */
  getText(field: Field, maxLength = MAX_CELL_LENGTH): string {
    const text = this.getUncheckedText(field);
    if (SPREADSHEET_ERROR_PATTERN.test(text)) {
      this.addError(field, {
        en: `This cell holds the spreadsheet error ${quoteValue(text)}. Correct it or clear it.`,
        es: `Esta celda contiene el error de hoja de cálculo ${quoteValue(text)}. Corrígela o bórrala.`,
      });
      return '';
    }
    if (text.length > maxLength) {
      this.addError(field, describeExcessLength(text, maxLength));
      return '';
    }
    return text;
  }

  getRequiredText(field: Field, maxLength = MAX_CELL_LENGTH): string {
    const text = this.getText(field, maxLength);
    if (text === '' && this.getUncheckedText(field) === '') {
      this.addError(field, {
        en: 'This cell is empty. Fill it in or delete the row.',
        es: 'Esta celda está vacía. Complétala o elimina la fila.',
      });
    }
    return text;
  }

  getUncheckedText(field: Field): string {
    const columnIndex = this.table.columnIndexes.get(field);
    return columnIndex === undefined ? '' : cleanCellText(this.cells[columnIndex] ?? '');
  }

  getCell(field: Field): Cell {
    return { text: this.getText(field), location: this.getLocation(field) };
  }

  hasColumn(field: Field): boolean {
    return this.table.columnIndexes.has(field);
  }

  getLocation(field?: Field): ProblemLocation {
    const columnIndex = field === undefined ? undefined : this.table.columnIndexes.get(field);
    const column = columnIndex === undefined ? undefined : this.table.headers[columnIndex];
    return { file: this.table.sheet.label, row: this.rowNumber, column };
  }

  addError(field: Field, message: LocalizedText): void {
    this.hasError = true;
    this.problems.addError(this.getLocation(field), message);
  }

  addWarning(field: Field, message: LocalizedText): void {
    this.problems.addWarning(this.getLocation(field), message);
  }
}
