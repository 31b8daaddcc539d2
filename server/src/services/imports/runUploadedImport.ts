import type { ImportReport } from '@bellpack/domain/imports/importReport';
import { decodeImportUpload } from '@bellpack/domain/imports/importUpload';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { importProgress } from '../../db/schema/imports';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../messages/common';
import { type ImportRequest, runImport } from './runImport';

const MIN_PROGRESS_INCREMENT = 0.02;
// A killed server cannot delete its progress row, so a row that stops changing expires.
const PROGRESS_LIFETIME_SECONDS = 60;

interface UploadedImport extends Pick<ImportRequest, 'kind' | 'isDryRun'> {
  importId: string;
  body: Uint8Array;
}

function buildProgressCondition(schoolId: string, importId: string): SQL | undefined {
  return and(eq(importProgress.schoolId, schoolId), eq(importProgress.importId, importId));
}

async function saveProgress(
  { db, schoolId, clock }: MemberContext,
  importId: string,
  fraction: number,
): Promise<void> {
  const values = { fraction, expiresAt: addSeconds(clock.getNow(), PROGRESS_LIFETIME_SECONDS) };
  await db
    .insert(importProgress)
    .values({ schoolId, importId, ...values })
    .onConflictDoUpdate({ target: [importProgress.schoolId, importProgress.importId], set: values });
}

export async function getImportProgress(
  { db, schoolId, clock }: MemberContext,
  importId: string,
): Promise<{ fraction: number | null }> {
  const [row] = await db
    .select()
    .from(importProgress)
    .where(and(buildProgressCondition(schoolId, importId), gt(importProgress.expiresAt, clock.getNow())));
  return { fraction: row?.fraction ?? null };
}

/**
 * Progress is written outside the import's transaction, so that any server instance can read it. The
 * transaction never waits for those writes: with an exhausted pool, that would be a deadlock.
 */
export async function runUploadedImport(
  context: MemberContext,
  { importId, body, kind, isDryRun }: UploadedImport,
): Promise<ImportReport> {
  const upload = decodeImportUpload(body);
  if (!upload) throw new ApiError('validation_failed', commonMessages.malformedRequest);

  let progressWrites = Promise.resolve();
  let savedFraction = 0;
  function reportProgress(fraction: number): void {
    if (fraction - savedFraction < MIN_PROGRESS_INCREMENT) return;
    savedFraction = fraction;
    progressWrites = progressWrites
      .then(() => saveProgress(context, importId, fraction))
      .catch((error: unknown) => context.logger.warn({ err: error }, 'import progress was not saved'));
  }

  try {
    return await runImport(context, { ...upload, kind, isDryRun, isInteractive: true, reportProgress });
  } finally {
    await progressWrites;
    await context.db.delete(importProgress).where(buildProgressCondition(context.schoolId, importId));
  }
}
