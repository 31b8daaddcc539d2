import { createHash } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { images } from '../../db/schema/images';
import { rosterEntries } from '../../db/schema/roster';
import { groupByKey } from '../../imports/collections';
import type { ImportContext } from '../../imports/importContext';
import type { ImportedPhoto } from '../../imports/photos/readPhotos';
import { removeLeadingZeros } from '../../imports/values/cleanText';
import { importMessages } from '../../messages/imports';
import { replaceImage } from '../images/replaceImage';
import { type ImportPlan, summarizeChanges, summarizePerson } from './importPlan';
import { RecordMatcher } from './recordMatcher';

export async function planPhotoImport(
  { db, schoolId }: SchoolContext,
  photos: readonly ImportedPhoto[],
  { problems }: ImportContext,
): Promise<ImportPlan> {
  const { id, name, studentNumber } = rosterEntries;
  const students = await db
    .select({
      id,
      name,
      studentNumber,
      photoHash: sql<string | null>`encode(sha256(${images.bytes}), 'hex')`,
    })
    .from(rosterEntries)
    .leftJoin(images, eq(images.rosterEntryId, rosterEntries.id))
    .where(and(eq(rosterEntries.schoolId, schoolId), eq(rosterEntries.role, 'student')));

  const getUnpaddedNumber = (record: { studentNumber: string | null }): string | null =>
    record.studentNumber && removeLeadingZeros(record.studentNumber);
  const studentsByUnpaddedNumber = groupByKey(students, getUnpaddedNumber);
  const matcher = new RecordMatcher(photos, students);
  matcher.matchByKey((record) => record.studentNumber);
  matcher.matchByKey((record) => record.studentNumber?.toLowerCase() ?? null);
  const inexactPhotos = [...matcher.unmatchedImported];
  matcher.matchByKey(
    getUnpaddedNumber,
    (photo) => studentsByUnpaddedNumber.get(getUnpaddedNumber(photo))?.length === 1,
  );
  for (const photo of inexactPhotos) {
    const student = matcher.matches.get(photo);
    problems.addWarning(
      { file: photo.fileName },
      student?.studentNumber
        ? importMessages.droppedZeros(student.name, photo.studentNumber, student.studentNumber)
        : importMessages.unknownPhotoNumber(photo.studentNumber),
    );
  }

  const changedPhotos = [...matcher.matches]
    .map(([{ image }, student]) => ({ image, student }))
    .filter(
      ({ image, student }) => createHash('sha256').update(image.bytes).digest('hex') !== student.photoHash,
    );
  const created = changedPhotos.filter(({ student }) => student.photoHash === null);
  const updated = changedPhotos.filter(({ student }) => student.photoHash !== null);
  return {
    changes: summarizeChanges('photos', { created, updated }, ({ student }) => summarizePerson(student)),
    steps: changedPhotos.map(({ image, student }) => ({
      rowCount: 1,
      writeRows: (transaction) => replaceImage(transaction, 'rosterEntryId', student.id, image),
    })),
  };
}
