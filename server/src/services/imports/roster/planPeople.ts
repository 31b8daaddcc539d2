import { randomUUID } from 'node:crypto';

import type { RosterRole } from '@bellpack/domain/models/membership';
import { and, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../../context';
import { rosterEntries } from '../../../db/schema/roster';
import type { ImportContext } from '../../../imports/importContext';
import type { ProblemLog } from '../../../imports/problemLog';
import type { ImportedPerson, ImportedRoster } from '../../../imports/roster/importedRoster';
import { removeLeadingZeros } from '../../../imports/values/cleanText';
import { buildCompactKey, splitWords } from '../../../imports/values/matchKeys';
import { importMessages } from '../../../messages/imports';
import { deactivateRosterEntries } from '../../roster/deactivateRosterEntries';
import { type ImportPlan, summarizeChanges, summarizePerson } from '../importPlan';
import { RecordMatcher } from '../recordMatcher';
import { hasChangedFields, planInserts, planUpdates } from '../writeSteps';
import { reportDuplicateBarcodes } from './reportDuplicateBarcodes';
import { reportDuplicateNumbers } from './reportDuplicateNumbers';

export type PersonRow = Omit<typeof rosterEntries.$inferSelect, 'schoolId' | 'role' | 'version'>;

type PersonMatcher = RecordMatcher<ImportedPerson, PersonRow>;

interface PeoplePlan extends ImportPlan {
  rowsByPerson: Map<ImportedPerson, PersonRow>;
  /** The entries whose enrollments the import decides: those listed, or all for a delta. */
  namesById: Map<string, string>;
  existingRows: PersonRow[];
  /** The active entries that a complete file does not list, or that a delta deletes. */
  missingRows: PersonRow[];
}

function hasSameName(person: ImportedPerson, row: PersonRow): boolean {
  return buildCompactKey(person.name) === buildCompactKey(row.name);
}

function hasSharedNameWord(person: ImportedPerson, row: PersonRow): boolean {
  return (
    person.name === row.name || splitWords(person.name).some((word) => splitWords(row.name).includes(word))
  );
}

// An externalId alone never matches a person: another system may use it for someone else, who would then
// inherit the entry's account and card.
const MATCH_PASSES: Record<RosterRole, (matcher: PersonMatcher) => void> = {
  student(matcher) {
    matcher.matchByKey(
      ({ externalId }) => externalId,
      (person, row) => person.studentNumber === row.studentNumber || hasSameName(person, row),
    );
    matcher.matchByKey(({ studentNumber }) => studentNumber);
    matcher.matchByKey(
      ({ studentNumber }) => studentNumber && removeLeadingZeros(studentNumber),
      hasSameName,
    );
    matcher.matchByKey(
      ({ name }) => buildCompactKey(name),
      (_, row) => row.studentNumber === null,
    );
  },
  teacher(matcher) {
    matcher.matchByKey(({ externalId }) => externalId, hasSharedNameWord);
    matcher.matchByKey(({ email }) => email, hasSharedNameWord);
    matcher.matchByKey(({ name }) => buildCompactKey(name));
  },
};

/** Keeps the roster's number if the file's is the same without its leading zeros, as a spreadsheet saves it. */
function selectStudentNumber(
  person: ImportedPerson,
  existing: PersonRow,
  problems: ProblemLog,
): string | null {
  const { studentNumber } = person;
  if (!studentNumber || !existing.studentNumber) return studentNumber ?? existing.studentNumber;
  if (
    studentNumber === existing.studentNumber ||
    studentNumber !== removeLeadingZeros(existing.studentNumber)
  ) {
    return studentNumber;
  }
  problems.addWarning(
    person.location,
    importMessages.droppedZeros(existing.name, studentNumber, existing.studentNumber),
  );
  return existing.studentNumber;
}

/** A field that the file leaves empty keeps its value. */
function buildUpdatedRow(person: ImportedPerson, existing: PersonRow, problems: ProblemLog): PersonRow {
  if (!hasSharedNameWord(person, existing) && !hasSameName(person, existing)) {
    problems.addWarning(person.location, importMessages.replacedName(existing.name, person.name));
  }
  return {
    id: existing.id,
    name: person.name,
    studentNumber: selectStudentNumber(person, existing, problems),
    grade: person.grade ?? existing.grade,
    email: person.email ?? existing.email,
    externalId: person.externalId ?? existing.externalId,
    active: true,
  };
}

export async function planPeople(
  context: SchoolContext,
  role: RosterRole,
  { students, teachers, delta }: ImportedRoster,
  { problems, options }: ImportContext,
): Promise<PeoplePlan> {
  const { db, schoolId } = context;
  const people = role === 'student' ? students : teachers;
  const existingRows = await db
    .select()
    .from(rosterEntries)
    .where(and(eq(rosterEntries.schoolId, schoolId), eq(rosterEntries.role, role)))
    .orderBy(rosterEntries.name, rosterEntries.id);
  const matcher: PersonMatcher = new RecordMatcher(people, existingRows);
  MATCH_PASSES[role](matcher);

  const rowsByPerson = new Map<ImportedPerson, PersonRow>();
  const created: PersonRow[] = [];
  const updated: PersonRow[] = [];
  const renumberedPeopleById = new Map<string, ImportedPerson>();
  for (const person of people) {
    const { name, studentNumber, grade, email, externalId } = person;
    const existing = matcher.matches.get(person);
    const row = existing
      ? buildUpdatedRow(person, existing, problems)
      : { id: randomUUID(), name, studentNumber, grade, email, externalId, active: true };
    rowsByPerson.set(person, row);
    if (!existing) created.push(row);
    else if (hasChangedFields(existing, row)) updated.push(row);
    if (existing && existing.studentNumber !== row.studentNumber) renumberedPeopleById.set(row.id, person);
  }

  const unlistedRows = [...matcher.unmatchedExisting];
  const externalIds = new Set(people.map(({ externalId }) => externalId));
  const reassignedIdResets = unlistedRows
    .filter(({ externalId }) => externalId !== null && externalIds.has(externalId))
    .map(({ id }) => ({ id, externalId: null }));
  const uniqueValueResets = updated.map(({ id }) => ({ id, externalId: null, studentNumber: null }));
  const missingRows = unlistedRows.filter(
    ({ active, externalId }) => active && (!delta || delta.isPersonDeleted(externalId)),
  );
  const removed = role === 'student' && options.shouldDeactivateMissing ? missingRows : [];
  const removedIds = removed.map(({ id }) => id);

  reportDuplicateNumbers(rowsByPerson, unlistedRows, problems);
  await reportDuplicateBarcodes(context, renumberedPeopleById, removedIds, problems);
  return {
    rowsByPerson,
    namesById: new Map(
      [...rowsByPerson.values(), ...(delta ? unlistedRows : [])].map(({ id, name }) => [id, name]),
    ),
    existingRows,
    missingRows,
    changes: summarizeChanges(`${role}s`, { created, updated, removed }, summarizePerson),
    steps: [
      // Unique values are cleared first, because one may move from one entry to another.
      ...planUpdates(rosterEntries, ['id'], reassignedIdResets),
      ...planUpdates(rosterEntries, ['id'], uniqueValueResets),
      ...planUpdates(rosterEntries, ['id'], updated),
      ...planInserts(rosterEntries, created, { schoolId, role }),
      {
        rowCount: removed.length,
        writeRows: (transaction) => deactivateRosterEntries(transaction, removedIds),
      },
    ],
  };
}
