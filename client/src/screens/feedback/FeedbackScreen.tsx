import {
  feedbackEndpoints,
  type FeedbackInput,
  feedbackInputSchema,
  feedbackKindSchema,
  MAX_FEEDBACK_LENGTH,
} from '@bellpack/domain/api/feedback';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { buildOptions } from '../../components/inputs/option';
import { Text } from '../../components/text/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { ScreenshotField } from './ScreenshotField';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation(['feedback', 'common']);
  const closeWithToast = useCloseWithToast();
  const { appVersion, deviceModel } = useAdapters().deviceInfo;
  const createFeedback = useApiMutation(feedbackEndpoints.createFeedback, { shouldRefreshData: false });
  const form = useZodForm(feedbackInputSchema, {
    kind: 'bug',
    text: '',
    screenshotBase64: null,
    appVersion,
    deviceModel,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const kindOptions = buildOptions(feedbackKindSchema.options, (value) => t(`${value}.kind`));

  async function handleSubmit(body: FeedbackInput): Promise<void> {
    await createFeedback.mutateAsync({ body });
    closeWithToast(t('sent'));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('common:actions.send')}>
      <ChipSelectField control={control} name="kind" label={t('kind')} options={kindOptions} />
      <TextField
        multiline
        control={control}
        name="text"
        label={t(`${kind}.text`)}
        placeholder={t(`${kind}.placeholder`)}
        counterLimit={MAX_FEEDBACK_LENGTH}
      />
      <ScreenshotField control={control} name="screenshotBase64" />
      <Text variant="secondary">{t('disclosure', { appVersion, deviceModel })}</Text>
    </FormScreen>
  );
}
