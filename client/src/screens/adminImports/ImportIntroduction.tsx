import type { ImportKind, SheetKind } from '@bellpack/domain/imports/importOptions';
import { MAX_IMPORT_MEGABYTES } from '@bellpack/domain/imports/importUpload';
import { buildSheetTemplate } from '@bellpack/domain/imports/sheetTemplates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useLanguage } from '../../providers/LanguageProvider';

const FORMATS = {
  roster: [
    { name: 'oneRoster', icon: 'folder-zip-outline' },
    { name: 'clever', icon: 'file-multiple-outline' },
    { name: 'rosterSheet', icon: 'file-table-outline' },
  ],
  bells: [{ name: 'bellSheet', icon: 'file-table-outline' }],
  calendar: [
    { name: 'calendarSheet', icon: 'file-table-outline' },
    { name: 'ics', icon: 'calendar-month-outline' },
  ],
  photos: [{ name: 'photoZip', icon: 'folder-zip-outline' }],
} as const;

interface ImportIntroductionProps {
  kind: ImportKind;
  onChooseFiles: () => Promise<void>;
}

export function ImportIntroduction({ kind, onChooseFiles }: ImportIntroductionProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const { sharing } = useAdapters();
  const language = useLanguage();

  function shareTemplate(sheetKind: SheetKind): Promise<void> {
    return sharing.shareFile({
      fileName: t(`templateFileNames.${sheetKind}`),
      contentType: 'text/csv',
      bytes: buildSheetTemplate(sheetKind, language),
    });
  }

  return (
    <Screen>
      <FormIntroduction
        icon="file-import-outline"
        title={t(`kinds.${kind}.heading`)}
        message={t('introduction')}
      />
      <Button icon="file-upload-outline" label={t(`kinds.${kind}.chooseFiles`)} onPress={onChooseFiles} />
      <ListSection
        title={t('formatsTitle')}
        footer={t(kind === 'photos' ? 'photoLimits' : 'sheetLimits', { megabytes: MAX_IMPORT_MEGABYTES })}
      >
        {FORMATS[kind].map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`formats.${name}.title`)}
            subtitle={t(`formats.${name}.description`)}
          />
        ))}
      </ListSection>
      {kind !== 'photos' && (
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('shareTemplate')}
          onPress={() => shareTemplate(kind)}
        />
      )}
    </Screen>
  );
}
