import { DEFAULT_IMPORT_OPTIONS, type ImportKind } from '@bellpack/domain/imports/importOptions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { ErrorState } from '../../components/feedback/ErrorState';
import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { Screen } from '../../components/layout/Screen';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { NetworkError } from '../../services/api/errors';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { SelectedFiles } from './SelectedFiles';
import type { FileSelection } from './useFileSelection';
import { useImportRequests } from './useImportRequests';

interface ImportFlowProps {
  kind: ImportKind;
  selection: FileSelection;
  onChooseFiles: () => Promise<void>;
}

export function ImportFlow({ kind, selection, onChooseFiles }: ImportFlowProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const getErrorMessage = useErrorMessage();
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const { preview, startImport, isImporting, importError, result, uploadFraction } = useImportRequests(
    kind,
    selection,
    options,
  );
  useDiscardConfirmation(options !== DEFAULT_IMPORT_OPTIONS && !isImporting && !result);

  if (result) return <ImportResult kind={kind} changes={result.changes} />;
  if (isImporting || preview.isPending) {
    return (
      <ImportProgress
        stage={isImporting ? 'importing' : 'checking'}
        importId={selection.id}
        uploadFraction={uploadFraction}
      />
    );
  }
  return (
    <Screen>
      <SelectedFiles files={selection.files} onPress={onChooseFiles} />
      {importError && (
        <Banner
          tone="error"
          message={importError instanceof NetworkError ? t('connectionLost') : getErrorMessage(importError)}
        />
      )}
      {preview.isError ? (
        <ErrorState error={preview.error} onRetry={preview.refetch} />
      ) : (
        <ImportPreview
          files={selection.files}
          report={preview.data}
          options={options}
          isUpdating={preview.isFetching}
          onOptionsChange={setOptions}
          onImport={startImport}
        />
      )}
    </Screen>
  );
}
