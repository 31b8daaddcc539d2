import { z } from 'zod';

import { importKindSchema } from '../imports/importOptions';
import { importReportSchema } from '../imports/importReport';
import { MAX_IMPORT_BYTES } from '../imports/importUpload';
import { idSchema } from '../models/primitives';
import { bytesSchema, type EndpointGroup, schoolParamsSchema } from './endpoint';

const IMPORT_TIMEOUT_MILLISECONDS = 15 * 60_000;

/** The app generates `importId` for each request, so that it can ask for progress while it waits. */
const importParamsSchema = schoolParamsSchema.extend({ importId: idSchema });

/** The body is written by `encodeImportUpload`. */
const uploadEndpoint = {
  method: 'POST',
  params: importParamsSchema,
  query: z.object({ kind: importKindSchema }),
  body: bytesSchema,
  response: importReportSchema,
  maxBodyBytes: MAX_IMPORT_BYTES,
  timeoutMilliseconds: IMPORT_TIMEOUT_MILLISECONDS,
} as const;

export const importEndpoints = {
  previewImport: {
    ...uploadEndpoint,
    path: '/v1/schools/:schoolId/admin/imports/:importId/preview',
    summary: 'Report what importing the files would change',
  },
  applyImport: {
    ...uploadEndpoint,
    path: '/v1/schools/:schoolId/admin/imports/:importId/apply',
    summary: 'Import the files in one transaction, unless the report has errors',
  },
  getImportProgress: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/imports/:importId/progress',
    summary: 'Get the completed fraction of a running import, or null if it is not running',
    params: importParamsSchema,
    response: z.object({ fraction: z.number().nullable() }),
  },
} satisfies EndpointGroup;
