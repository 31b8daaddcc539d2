import {
  schoolEndpoints,
  type SchoolSettings,
  type SchoolSettingsInput,
  schoolSettingsInputSchema,
} from '@bellpack/domain/api/schools';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { HelplineFields } from './HelplineFields';
import { LogoSection } from './LogoSection';
import { useTimezoneOptions } from './useTimezoneOptions';

export function SchoolSettingsForm({ settings }: { settings: SchoolSettings }): ReactElement {
  const { t } = useTranslation(['adminSchool', 'common']);
  const navigation = useAdminNavigation();
  const closeWithToast = useCloseWithToast();
  const updateSettings = useApiMutation(schoolEndpoints.updateSchoolSettings);
  const form = useZodForm(schoolSettingsInputSchema, settings);
  const { control } = form;
  const timezoneOptions = useTimezoneOptions(settings);
  const regionOptions = [
    { value: null, label: t('noRegion') },
    ...settings.regions.map(({ code, name }) => ({ value: code, label: name })),
  ];

  async function handleSubmit(body: SchoolSettingsInput): Promise<void> {
    await updateSettings.mutateAsync({ body });
    closeWithToast(t('common:saved'));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit}>
      <ListSection>
        <ListRow
          icon="format-list-checks"
          title={t('checklist.title')}
          onPress={() => navigation.navigate('SetupChecklist')}
        />
        <ListRow icon="history" title={t('auditLog.title')} onPress={() => navigation.navigate('AuditLog')} />
      </ListSection>
      <Text variant="section">{t('details')}</Text>
      <TextField control={control} name="name" label={t('name')} />
      <LogoSection />
      <SelectField
        control={control}
        name="timezone"
        label={t('timezone')}
        hint={t('timezoneHint')}
        options={timezoneOptions}
      />
      {settings.regions.length > 0 && (
        <SelectField
          control={control}
          name="regionCode"
          label={t('region')}
          hint={t('regionHint')}
          options={regionOptions}
        />
      )}
      <HelplineFields control={control} />
    </FormScreen>
  );
}
