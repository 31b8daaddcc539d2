import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { FieldError } from './FieldError';
import type { FormSubmission } from './useFormSubmit';

interface SubmitButtonProps {
  /** Defaults to "Save". */
  label?: string;
  submission: FormSubmission;
}

/** The button of a form, under the message that explains why its last submission failed. */
export function SubmitButton({ label, submission }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { errorMessage, hasFieldErrors, isSubmitting, submitForm } = submission;
  // A form's footer does not scroll, so a fully scaled message would cover the fields.
  return (
    <View className="gap-2">
      {errorMessage ? (
        <Banner tone="error" message={errorMessage} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} />
      ) : null}
      {!errorMessage && hasFieldErrors && (
        <FieldError message={t('forms.invalidFields')} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} />
      )}
      <Button label={label ?? t('actions.save')} isLoading={isSubmitting} onPress={submitForm} />
    </View>
  );
}
