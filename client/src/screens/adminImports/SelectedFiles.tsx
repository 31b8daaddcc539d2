import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';

interface SelectedFilesProps {
  files: readonly ImportFile[];
  onPress: () => Promise<void>;
}

export function SelectedFiles({ files, onPress }: SelectedFilesProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const onlyFile = files.length === 1 ? files[0] : undefined;

  return (
    <ListSection>
      <ListRow
        icon={onlyFile ? 'file-outline' : 'file-multiple-outline'}
        title={onlyFile?.name ?? t('fileCount', { count: files.length })}
        subtitle={t('chooseAgain')}
        onPress={onPress}
      />
    </ListSection>
  );
}
