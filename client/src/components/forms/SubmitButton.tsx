import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  return (
    <View className="gap-2">
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {!errorMessage && hasFieldErrors && <FieldError message={t('forms.invalidFields')} />}
      <Button label={label ?? t('actions.save')} isLoading={isSubmitting} onPress={submitForm} />
    </View>
  );
}
