import { importEndpoints } from '@bellpack/domain/api/imports';

import { defineRoute, type Route } from '../http/route';
import { getImportProgress, runUploadedImport } from '../services/imports/runUploadedImport';

export const importRoutes: Route[] = [
  defineRoute('admin', importEndpoints.previewImport, (context, { params, query, body }) =>
    runUploadedImport(context, { importId: params.importId, kind: query.kind, body, isDryRun: true }),
  ),
  defineRoute('admin', importEndpoints.applyImport, (context, { params, query, body }) =>
    runUploadedImport(context, { importId: params.importId, kind: query.kind, body, isDryRun: false }),
  ),
  defineRoute('admin', importEndpoints.getImportProgress, (context, { params }) =>
    getImportProgress(context, params.importId),
  ),
];
