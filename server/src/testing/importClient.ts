import { importEndpoints } from '@bellpack/domain/api/imports';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportKind,
  type ImportOptions,
} from '@bellpack/domain/imports/importOptions';
import { encodeImportUpload, type ImportFile } from '@bellpack/domain/imports/importUpload';
import type { SampleName } from '@bellpack/dev/seed/sampleSchool';

import { exportEvents } from '../services/imports/exportEvents';
import { exportRoster } from '../services/imports/exportRoster';
import { loadOperatorContext } from '../services/schools/loadOperatorContext';
import type { TestServer } from './testServer';

export function buildImportRequest(
  kind: ImportKind,
  files: ImportFile | ImportFile[],
  options: Partial<ImportOptions> = {},
) {
  return {
    params: { importId: crypto.randomUUID() },
    query: { kind },
    body: encodeImportUpload({ files: [files].flat(), options: { ...DEFAULT_IMPORT_OPTIONS, ...options } }),
  };
}

type ImportArguments = Parameters<typeof buildImportRequest>;

/** Creates a sample school, and returns it with functions that import as its admin. */
export async function createImportSchool(server: TestServer, sampleName: SampleName = 'lakeview') {
  const school = await server.createSchool(sampleName);
  const client = server.createClient(school.admin);
  const context = await loadOperatorContext(server.context, school.schoolId);
  return {
    ...school,
    client,
    previewImport: (...request: ImportArguments) =>
      client.callEndpoint(importEndpoints.previewImport, buildImportRequest(...request)),
    applyImport: (...request: ImportArguments) =>
      client.callEndpoint(importEndpoints.applyImport, buildImportRequest(...request)),
    findStudent: async (number: string) =>
      (await exportRoster(context)).find(({ studentNumber }) => studentNumber === number),
    listEvents: async (title: string) =>
      (await exportEvents(context)).filter((event) => event.title === title),
  };
}
