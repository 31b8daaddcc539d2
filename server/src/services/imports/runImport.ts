import type { ImportKind } from '@bellpack/domain/imports/importOptions';
import type { ImportProblem, ImportReport } from '@bellpack/domain/imports/importReport';
import type { ImportUpload } from '@bellpack/domain/imports/importUpload';
import type { Language } from '@bellpack/domain/localization/localizedText';
import { eq } from 'drizzle-orm';

import { runInTransaction, type SchoolContext } from '../../context';
import { schools } from '../../db/schema/schools';
import { createImportContext, type ImportContext } from '../../imports/importContext';
import type { Problem } from '../../imports/problemLog';
import { importMessages } from '../../messages/imports';
import { recordAuditLog } from '../schools/adminTransaction';
import { incrementSchoolRevision } from '../schools/revisions';
import { countChanges, type ImportPlan } from './importPlan';
import { planBellImport } from './planBellImport';
import { planCalendarImport } from './planCalendarImport';
import { planPhotoImport } from './planPhotoImport';
import { planRosterImport } from './roster/planRosterImport';

/** The part of the progress fraction that reading takes. Writing takes the rest. */
const READING_FRACTIONS: Record<ImportKind, number> = { roster: 0.3, bells: 0.3, calendar: 0.5, photos: 0.9 };

const SHEET_PLANNERS = { roster: planRosterImport, bells: planBellImport, calendar: planCalendarImport };

export interface ImportRequest extends ImportUpload {
  kind: ImportKind;
  isDryRun: boolean;
  isInteractive: boolean;
  reportProgress?: (fraction: number) => void;
}

type ImportPlanner = (transaction: SchoolContext) => Promise<ImportPlan>;

/** Photos are encoded here, before the transaction, because that can take a minute. */
async function createPlanner(
  { kind, files, reportProgress }: ImportRequest,
  importContext: ImportContext,
): Promise<ImportPlanner> {
  if (kind !== 'photos') return (transaction) => SHEET_PLANNERS[kind](transaction, files, importContext);
  // sharp is slow to load.
  const { readPhotos } = await import('../../imports/photos/readPhotos');
  const photos = await readPhotos(files, importContext.problems, (fraction) =>
    reportProgress?.(fraction * READING_FRACTIONS.photos),
  );
  return (transaction) => planPhotoImport(transaction, photos, importContext);
}

async function writePlan(
  transaction: SchoolContext,
  { changes, steps }: ImportPlan,
  { kind, reportProgress }: ImportRequest,
): Promise<void> {
  const totalRowCount = steps.reduce((rowCount, step) => rowCount + step.rowCount, 0);
  const readingFraction = READING_FRACTIONS[kind];
  let writtenRowCount = 0;
  await incrementSchoolRevision(transaction, transaction.schoolId);
  for (const step of steps) {
    reportProgress?.(readingFraction + ((1 - readingFraction) * writtenRowCount) / totalRowCount);
    await step.writeRows(transaction);
    writtenRowCount += step.rowCount;
  }
  await recordAuditLog(transaction, importMessages.imported(kind, countChanges(changes)));
}

/** Unlike `runAdminTransaction`, this increments the revision only if the plan has changes. */
function applyImport(
  context: SchoolContext,
  planImport: ImportPlanner,
  request: ImportRequest,
  { problems }: ImportContext,
): Promise<ImportPlan> {
  return runInTransaction(context, async (transaction) => {
    await transaction.db
      .select({ id: schools.id })
      .from(schools)
      .where(eq(schools.id, context.schoolId))
      .for('no key update');
    const plan = await planImport(transaction);
    if (problems.errorCount === 0 && plan.changes.length > 0) await writePlan(transaction, plan, request);
    return plan;
  });
}

/** Also sorts by file, then row. */
function localizeProblems(problems: readonly Problem[], language: Language): ImportProblem[] {
  return problems
    .map((problem) => ({ ...problem, message: problem.message[language] }))
    .sort(
      (first, second) =>
        (first.file ?? '').localeCompare(second.file ?? '') || (first.row ?? 0) - (second.row ?? 0),
    );
}

function buildReport(
  plan: ImportPlan | undefined,
  { problems, mappings }: ImportContext,
  language: Language,
): ImportReport {
  const validPlan = problems.errorCount === 0 ? plan : undefined;
  return {
    changes: validPlan?.changes ?? [],
    missingStudents: validPlan?.missingStudents ?? { count: 0, records: [] },
    errors: { count: problems.errorCount, problems: localizeProblems(problems.errors, language) },
    warnings: { count: problems.warningCount, problems: localizeProblems(problems.warnings, language) },
    prompts: mappings.listPrompts().map((prompt) => ({
      ...prompt,
      options: prompt.options.map(({ target, label }) => ({
        target,
        label: typeof label === 'string' ? label : label[language],
      })),
    })),
  };
}

/** Imports the files in one transaction. Nothing is written in a dry run, or if the report has errors. */
export async function runImport(context: SchoolContext, request: ImportRequest): Promise<ImportReport> {
  const importContext = createImportContext(request.options, request.isInteractive);
  let plan: ImportPlan | undefined;
  try {
    const planImport = await createPlanner(request, importContext);
    plan = await (request.isDryRun
      ? planImport(context)
      : applyImport(context, planImport, request, importContext));
  } catch (error) {
    importContext.problems.addFatalError(error);
  }
  return buildReport(plan, importContext, context.language);
}
