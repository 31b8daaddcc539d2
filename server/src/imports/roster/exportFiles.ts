// The parts that OneRoster and Clever share: both are sets of files with fixed names and headers.
import type { ImportContext } from '../importContext';
import { assertWithinLimit } from '../limits';
import { buildMappingOptions } from '../mappingRegistry';
import { FatalImportError, type ProblemLog, quoteValue } from '../problemLog';
import { buildHeaderKey, defineStandardColumns } from '../sheets/columns';
import type { Sheet } from '../sheets/sheet';
import { describeMissingColumn } from '../sheets/sheetFormat';
import { locateTable, visitTableRows } from '../sheets/table';
import type { TableRow } from '../sheets/tableRow';
import { splitWords } from '../values/matchKeys';
import type { ImportedPerson } from './importedRoster';
import { describeSharedNumber, readStudentNumber } from './personCells';

const FILE_NAME_PATTERN =
  /(manifest|orgs|users|roles|academicsessions|courses|classes|enrollments|schools|students|teachers|sections)/g;

export interface ExportFile<Field extends string> {
  name: string;
  requiredFields: readonly Field[];
  optionalFields: readonly Field[];
  /** Comma-separated headers that some systems write in place of a field's own. */
  synonyms: Partial<Record<Field, string>>;
}

export type ExportRow<File> = File extends ExportFile<infer Field> ? TableRow<Field> : never;

export function defineExportFile<const Field extends string>(
  name: string,
  requiredFields: readonly Field[],
  optionalFields: readonly Field[],
  synonyms: Partial<Record<NoInfer<Field>, string>> = {},
): ExportFile<Field> {
  return { name, requiredFields, optionalFields, synonyms };
}

export class ExportFileSet {
  constructor(
    private readonly sheets: readonly Sheet[],
    private readonly problems: ProblemLog,
  ) {}

  /** A name may have a prefix or suffix, as in `district_users (1).csv`. */
  listSheets({ name }: ExportFile<string>): Sheet[] {
    return this.sheets.filter(
      (sheet) => splitWords(sheet.name).join('').match(FILE_NAME_PATTERN)?.at(-1) === name.toLowerCase(),
    );
  }

  hasFile(file: ExportFile<string>): boolean {
    return this.listSheets(file).length > 0;
  }

  assertHasFiles(...files: ExportFile<string>[]): void {
    const missingName = files.find((file) => !this.hasFile(file))?.name;
    if (missingName === undefined) return;
    throw new FatalImportError(
      {},
      {
        en: `${missingName}.csv is missing or empty. Choose all the files of the export, or its zip.`,
        es: `${missingName}.csv falta o está vacío. Elige todos los archivos de la exportación, o su zip.`,
      },
    );
  }

  /** Does nothing if the file is absent. */
  visitRows<Field extends string>(file: ExportFile<Field>, visitRow: (row: TableRow<Field>) => void): void {
    const columns = defineStandardColumns([...file.requiredFields, ...file.optionalFields], file.synonyms);
    for (const sheet of this.listSheets(file)) {
      const table = locateTable(sheet, columns);
      const missingField = file.requiredFields.find((field) => !table.columnIndexes.has(field));
      if (missingField) {
        throw new FatalImportError(
          { file: sheet.label, row: table.headerRowNumber },
          describeMissingColumn({ en: missingField, es: missingField }),
        );
      }
      visitTableRows(table, this.problems, visitRow);
    }
  }
}

export function reportUnknownReference<Field extends string>(
  row: TableRow<Field>,
  field: Field,
  { name }: ExportFile<string>,
): void {
  const id = quoteValue(row.getText(field));
  row.addWarning(field, {
    en: `${id} isn’t in ${name}.csv, so it is skipped.`,
    es: `${id} no está en ${name}.csv, así que se omite.`,
  });
}

interface StudentNumberFields<Field extends string> {
  preferred: Field;
  /** The file's own id, which every row has. */
  fallback: Field;
  alternatives: Field[];
}

/** Sets each student's number from the selected column, else the preferred one, else the fallback. */
export function assignStudentNumbers<Field extends string>(
  rowsByStudent: ReadonlyMap<ImportedPerson, TableRow<Field>>,
  { preferred, fallback, alternatives }: StudentNumberFields<NoInfer<Field>>,
  { mappings }: ImportContext,
): void {
  assertWithinLimit('students', rowsByStudent.size, {});
  const rows = [...rowsByStudent.values()];
  const filledFields = [preferred, fallback, ...alternatives].filter((field) =>
    rows.some((row) => row.getUncheckedText(field) !== ''),
  );
  const selectedTarget = mappings.getTarget('studentNumberColumn');
  const field = filledFields.find(
    (candidate) => !selectedTarget || buildHeaderKey(candidate) === buildHeaderKey(selectedTarget),
  );
  if (rows.length === 0) return;
  mappings.addPrompt({
    kind: 'studentNumberColumn',
    source: '',
    target: field ?? null,
    options: buildMappingOptions(filledFields),
  });
  if (!field) {
    throw new FatalImportError(
      {},
      {
        en: `Student numbers can come from one of these columns: ${filledFields.join(', ')}.`,
        es: `Los números de estudiante pueden tomarse de una de estas columnas: ${filledFields.join(', ')}.`,
      },
    );
  }

  const studentsByNumber = new Map<string, ImportedPerson>();
  for (const [student, row] of rowsByStudent) {
    const rowField: Field = row.getUncheckedText(field) === '' ? fallback : field;
    if (rowField !== field) {
      row.addWarning(field, {
        en: `This cell is empty, so ${fallback} is used as the student number.`,
        es: `Esta celda está vacía, así que se usa ${fallback} como número de estudiante.`,
      });
    }
    student.studentNumber = readStudentNumber(row, rowField);
    student.location = row.getLocation(rowField);
    const otherStudent = studentsByNumber.get(student.studentNumber);
    if (otherStudent && !row.hasError) row.addError(rowField, describeSharedNumber(student, otherStudent));
    studentsByNumber.set(student.studentNumber, student);
  }
}
