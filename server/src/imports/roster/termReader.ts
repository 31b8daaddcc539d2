import { MAX_NAME_LENGTH } from '@bellpack/domain/models/primitives';

import { getOrInsert } from '../collections';
import type { ImportContext } from '../importContext';
import { assertWithinLimit } from '../limits';
import type { Cell, TableRow } from '../sheets/tableRow';
import { readDateRangeCells } from '../values/dateCells';
import type { DateOrder } from '../values/dates';
import { buildTextKey } from '../values/matchKeys';
import type { ImportedTerm } from './importedRoster';

interface TermCells {
  term: ImportedTerm;
  startCell: Cell;
  endCell: Cell;
}

/** Collects the distinct terms of a file. Their dates are read last, because any of them may determine the date order. */
export class TermReader<Field extends string> {
  private readonly termsByText = new Map<string, ImportedTerm>();
  private readonly termCellsByKey = new Map<string, TermCells>();

  constructor(
    private readonly fields: Record<'name' | 'start' | 'end', Field>,
    private readonly context: ImportContext,
  ) {}

  /** Returns the row's term, or an empty list. A term with dates and no name is named after its dates. */
  readTerms<RowField extends string>(row: TableRow<Field | RowField>): ImportedTerm[] {
    const { fields } = this;
    const startText = row.getText(fields.start);
    const datesText = startText && `${startText} – ${row.getText(fields.end)}`;
    const name = row.getText(fields.name, MAX_NAME_LENGTH) || datesText;
    if (name === '') return [];

    const createTermCells = (): TermCells => {
      assertWithinLimit('terms', this.termCellsByKey.size + 1, row.getLocation(fields.name));
      return {
        term: { name, dateRange: null, location: row.getLocation(fields.name) },
        startCell: row.getCell(fields.start),
        endCell: row.getCell(fields.end),
      };
    };
    return [
      getOrInsert(
        this.termsByText,
        `${name}\n${datesText}`,
        () => getOrInsert(this.termCellsByKey, `${buildTextKey(name)}\n${datesText}`, createTermCells).term,
      ),
    ];
  }

  listDateCells(): Cell[] {
    return [...this.termCellsByKey.values()].flatMap(({ startCell, endCell }) => [startCell, endCell]);
  }

  /** Sets `dateRange` on the terms that have dates. */
  resolveDates(order: DateOrder): void {
    for (const { term, startCell, endCell } of this.termCellsByKey.values()) {
      term.dateRange = readDateRangeCells(startCell, endCell, order, this.context.problems);
    }
  }
}
