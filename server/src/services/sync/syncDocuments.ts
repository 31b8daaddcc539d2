import { personalDataSchema, schoolDataSchema } from '@bellpack/domain/models/syncData';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { LRUCache } from 'lru-cache';

import { type MemberContext, runInTransaction } from '../../context';
import { compressJson, VersionedDocument } from '../../http/versionedDocument';
import { getSchoolDate } from '../schools/schoolDate';
import { buildPersonalData } from './buildPersonalData';
import { buildSchoolData } from './buildSchoolData';

const SCHOOL_DATA_CACHE_BYTES = 32 * 1024 * 1024;

/** Compressed school data by version. Concurrent requests for a missing version share one build. */
const schoolDataCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  maxSize: SCHOOL_DATA_CACHE_BYTES,
  sizeCalculation: (compressedJson) => compressedJson.length,
  ignoreFetchAbort: true,
  fetchMethod: (_version, _staleValue, { context: buildDocument }) => buildDocument(),
});

/** Reads from one database snapshot. */
async function buildCompressedSchoolData(context: MemberContext, today: CalendarDate): Promise<Buffer> {
  const schoolData = await runInTransaction(context, (transaction) => buildSchoolData(transaction, today), {
    isolationLevel: 'repeatable read',
  });
  return compressJson(schoolDataSchema.parse(schoolData));
}

function getSchoolDataVersion(
  { schoolId, schoolRevision, roles }: MemberContext,
  today: CalendarDate,
): string {
  return [schoolId, schoolRevision, ...roles.toSorted(), today].join('.');
}

export function getSchoolDataDocument(context: MemberContext): VersionedDocument {
  const today = getSchoolDate(context);
  const version = getSchoolDataVersion(context, today);
  return new VersionedDocument(version, () =>
    schoolDataCache.forceFetch(version, {
      context: () => buildCompressedSchoolData(context, today),
    }),
  );
}

export function getPersonalDataDocument(context: MemberContext): VersionedDocument {
  const today = getSchoolDate(context);
  const version = [
    getSchoolDataVersion(context, today),
    context.membershipId,
    context.membershipRevision,
  ].join('.');
  return new VersionedDocument(version, async () =>
    compressJson(personalDataSchema.parse(await buildPersonalData(context, today))),
  );
}
