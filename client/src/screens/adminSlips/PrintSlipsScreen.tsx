import { slipEndpoints, type SlipOptions, slipOptionsSchema } from '@bellpack/domain/api/slips';
import { languageSchema } from '@bellpack/domain/localization/localizedText';
import { GRADES } from '@bellpack/domain/models/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { useZodForm } from '../../components/forms/useZodForm';
import { buildOptions } from '../../components/inputs/option';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useLanguage } from '../../providers/LanguageProvider';

export function PrintSlipsScreen(): ReactElement {
  const { t } = useTranslation(['adminSlips', 'settings']);
  const { formatGrade } = useFormatters();
  const { sharing } = useAdapters();
  const language = useLanguage();
  const createSlips = useApiMutation(slipEndpoints.createSlips);
  const form = useZodForm(slipOptionsSchema, { grade: null, isUnclaimedOnly: true, language });
  const { control } = form;
  const gradeOptions = buildOptions(GRADES, formatGrade);
  const languageOptions = buildOptions(languageSchema.options, (value) =>
    t(`settings:preferences.languages.${value}`),
  );

  async function handleSubmit(body: SlipOptions): Promise<void> {
    const file = await createSlips.mutateAsync({ body });
    const gradeLabel = body.grade === null ? t('allGrades') : formatGrade(body.grade);
    await sharing.shareFile({ ...file, fileName: `${t('title')} - ${gradeLabel}.pdf` });
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('submit')} confirmsDiscard={false}>
      <FormIntroduction icon="printer-outline" title={t('heading')} message={t('message')} />
      <SelectField
        control={control}
        name="grade"
        label={t('grade')}
        options={[{ value: null, label: t('allGrades') }, ...gradeOptions]}
      />
      <SwitchField control={control} name="isUnclaimedOnly" label={t('unclaimedOnly')} />
      <ChipSelectField control={control} name="language" label={t('language')} options={languageOptions} />
      <Banner icon="lock-outline" message={t('privacyNotice')} />
    </FormScreen>
  );
}
