import type { MappingKind } from '@bellpack/domain/imports/importOptions';
import type { ImportReport, ProblemList } from '@bellpack/domain/imports/importReport';

import { listDistinct } from '../imports/collections';
import { countChanges } from '../services/imports/importPlan';

const OPTION_HINTS: Partial<Record<MappingKind, string>> = {
  sourceSchool: 'Select the school with --source-school-id ID.',
  dateOrder: 'Pass --date-order month-first or --date-order day-first.',
  column: 'To use an unrecognized column, pass --map "column:HEADER=COLUMN".',
  bellSchedule: 'To use an existing bell schedule, pass --map "bellSchedule:TEXT=NAME".',
  term: 'To give a term its dates, pass --term "NAME=2027-01-04..2027-05-28".',
};

function formatProblems({ count, problems }: ProblemList): string[] {
  const lines = problems.map(({ file, row, column, message }) => {
    const location = [file, row && `row ${row}`, column && `column "${column}"`].filter(Boolean).join(', ');
    return location ? `${location}: ${message}` : message;
  });
  return count > problems.length ? [...lines, `… and ${count - problems.length} more.`] : lines;
}

/** Returns the command's JSON output. Throws an error that lists the report's errors, if it has any. */
export function buildImportOutput({
  changes,
  missingStudents,
  errors,
  warnings,
  prompts,
}: ImportReport): object {
  const hints = listDistinct(
    prompts.flatMap(({ kind, target }) => (target === null ? (OPTION_HINTS[kind] ?? []) : [])),
  );
  if (errors.count > 0) {
    throw new Error([...formatProblems(errors), ...hints, 'Nothing was imported.'].join('\n'));
  }
  return {
    ...countChanges(changes),
    changes: Object.fromEntries(changes.map((change) => [change.entity, countChanges([change])])),
    studentNumberColumn: prompts.find(({ kind }) => kind === 'studentNumberColumn')?.target,
    missingStudentCount: missingStudents.count || undefined,
    warnings: formatProblems(warnings),
    hints: warnings.count > 0 && hints.length > 0 ? hints : undefined,
  };
}
