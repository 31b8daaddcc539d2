// The synonyms are those of version 1.0, of the REST API's field names and of Microsoft School Data Sync.
import type { TableRow } from '../sheets/tableRow';
import { splitList } from '../values/cleanText';
import { defineExportFile } from './exportFiles';

export const manifestFile = defineExportFile('manifest', [], ['propertyName', 'value']);
export const orgsFile = defineExportFile('orgs', ['sourcedId', 'name', 'type'], ['status']);
export const usersFile = defineExportFile(
  'users',
  ['sourcedId', 'givenName', 'familyName'],
  ['status', 'role', 'orgSourcedIds', 'identifier', 'username', 'userMasterIdentifier', 'email', 'grades'],
  { orgSourcedIds: 'orgSourcedId, orgs', grades: 'grade' },
);
export const rolesFile = defineExportFile(
  'roles',
  ['userSourcedId', 'role', 'orgSourcedId'],
  ['status', 'grade'],
);
export const sessionsFile = defineExportFile(
  'academicSessions',
  ['sourcedId', 'title', 'startDate', 'endDate'],
  ['status'],
);
export const classesFile = defineExportFile(
  'classes',
  ['sourcedId', 'title', 'schoolSourcedId'],
  ['status', 'classCode', 'location', 'termSourcedIds', 'periods'],
  {
    schoolSourcedId: 'orgSourcedId, school',
    termSourcedIds: 'termSourcedId, sessionSourcedIds, terms',
    periods: 'period',
  },
);
export const enrollmentsFile = defineExportFile(
  'enrollments',
  ['classSourcedId', 'userSourcedId', 'role'],
  ['status', 'beginDate', 'endDate'],
  { classSourcedId: 'class', userSourcedId: 'user' },
);

/** `inactive` is version 1.0's spelling, which some systems still write. */
export function isMarkedDeleted<Field extends string>(row: TableRow<Field | 'status'>): boolean {
  return /^(tobedeleted|inactive)$/i.test(row.getUncheckedText('status'));
}

export function readIdList<Field extends string>(row: TableRow<Field>, field: Field): string[] {
  return splitList(row.getUncheckedText(field), ',');
}
