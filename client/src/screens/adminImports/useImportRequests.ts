import { importEndpoints } from '@bellpack/domain/api/imports';
import type { ImportKind, ImportOptions } from '@bellpack/domain/imports/importOptions';
import type { ImportReport } from '@bellpack/domain/imports/importReport';
import { encodeImportUpload } from '@bellpack/domain/imports/importUpload';
import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServices } from '../../providers/ServicesProvider';
import type { FileSelection } from './useFileSelection';

interface ImportRequests {
  preview: UseQueryResult<ImportReport>;
  startImport: () => void;
  isImporting: boolean;
  importError: Error | null;
  /** Is set once the import has been saved. */
  result: ImportReport | undefined;
  uploadFraction: number;
}

/** Previews the files again whenever `options` change. */
export function useImportRequests(
  kind: ImportKind,
  { id: importId, files }: FileSelection,
  options: ImportOptions,
): ImportRequests {
  const { api } = useServices();
  const { schoolId } = useActiveMembership();
  const queryClient = useQueryClient();
  const [uploadFraction, setUploadFraction] = useState(0);
  const request = { params: { schoolId, importId }, query: { kind } };

  // useApiQuery would put the files' bytes in the key.
  const queryKey = [importEndpoints.previewImport.path, request, options];
  const preview = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      api.callEndpoint(
        importEndpoints.previewImport,
        { ...request, body: encodeImportUpload({ files, options }) },
        { signal, onUploadProgress: setUploadFraction },
      ),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  const applyImport = useApiMutation(importEndpoints.applyImport, { onUploadProgress: setUploadFraction });

  function startImport(): void {
    setUploadFraction(0);
    // If the school changed after the preview, the report can have errors. It then replaces the preview.
    applyImport.mutate(
      { ...request, body: encodeImportUpload({ files, options }) },
      { onSuccess: (report) => queryClient.setQueryData(queryKey, report) },
    );
  }

  return {
    preview,
    startImport,
    isImporting: applyImport.isPending,
    importError: applyImport.error,
    result: applyImport.data?.errors.count === 0 ? applyImport.data : undefined,
    uploadFraction,
  };
}
