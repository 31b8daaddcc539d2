import type { ImportReport } from '@bellpack/domain/imports/importReport';
import { decodeImportUpload } from '@bellpack/domain/imports/importUpload';
import { addHours } from 'date-fns/addHours';
import { and, eq, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { importProgress } from '../../db/schema/imports';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../messages/common';
import { type ImportRequest, runImport } from './runImport';

const MIN_PROGRESS_INCREMENT = 0.02;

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
  await db
    .insert(importProgress)
    .values({ schoolId, importId, fraction, expiresAt: addHours(clock.getNow(), 1) })
    .onConflictDoUpdate({ target: [importProgress.schoolId, importProgress.importId], set: { fraction } });
}

export async function getImportProgress(
  { db, schoolId }: MemberContext,
  importId: string,
): Promise<{ fraction: number | null }> {
  const [row] = await db.select().from(importProgress).where(buildProgressCondition(schoolId, importId));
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
    return await runImport(context, { ...upload, kind, isDryRun, reportProgress });
  } finally {
    await progressWrites;
    await context.db.delete(importProgress).where(buildProgressCondition(context.schoolId, importId));
  }
}
