import type { ImportOptions } from '@bellpack/domain/imports/importOptions';
import type { ImportReport } from '@bellpack/domain/imports/importReport';
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ChangeList } from './ChangeList';
import { MissingStudents } from './MissingStudents';
import { ProblemSection } from './ProblemSection';
import { PromptSections } from './PromptSections';

interface ImportPreviewProps {
  files: readonly ImportFile[];
  report: ImportReport;
  options: ImportOptions;
  /** True while `report` does not yet reflect `options`. */
  isUpdating: boolean;
  onOptionsChange: (options: ImportOptions) => void;
  onImport: () => void;
}

export function ImportPreview({
  files,
  report,
  options,
  isUpdating,
  onOptionsChange,
  onImport,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const confirmAction = useConfirm();
  const { changes, errors, warnings, missingStudents, prompts } = report;
  const impliedFileName = files.length === 1 ? files[0]?.name : undefined;

  function confirmDeactivation(): Promise<boolean> {
    return confirmAction({
      title: t('missing.confirmTitle', { count: missingStudents.count }),
      message: t('missing.confirmMessage'),
      confirmLabel: t('missing.confirm'),
    });
  }

  async function handleImport(): Promise<void> {
    const deactivatesStudents = options.shouldDeactivateMissing && missingStudents.count > 0;
    if (!deactivatesStudents || (await confirmDeactivation())) onImport();
  }

  return (
    <>
      <ProblemSection severity="errors" list={errors} impliedFileName={impliedFileName} />
      {changes.length > 0 && <ChangeList title={t('changesTitle')} changes={changes} />}
      {changes.length === 0 && errors.count === 0 && (
        <Banner icon="check-circle-outline" title={t('noChangesTitle')} message={t('noChangesMessage')} />
      )}
      <ProblemSection severity="warnings" list={warnings} impliedFileName={impliedFileName} />
      <PromptSections prompts={prompts} options={options} onOptionsChange={onOptionsChange} />
      <MissingStudents
        students={missingStudents}
        shouldDeactivate={options.shouldDeactivateMissing}
        onChange={(shouldDeactivateMissing) => onOptionsChange({ ...options, shouldDeactivateMissing })}
      />
      <Button
        label={t('submit')}
        isLoading={isUpdating}
        isDisabled={isUpdating || changes.length === 0}
        onPress={handleImport}
      />
    </>
  );
}
