import { useRef, useState } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ApiError, NetworkError } from '../../services/api/errors';
import { hasMountedField, listFieldMessages } from './fieldErrors';

export interface FormSubmission {
  submitForm: () => Promise<void>;
  /** Runs another action of the form, such as deleting its record, with the same locking and error display. */
  runAction: (action: () => unknown) => Promise<void>;
  isSubmitting: boolean;
  /** Is current inside event handlers, where `isSubmitting` can be one render behind. */
  isActionRunning: () => boolean;
  /** The error to show above the submit button. */
  errorMessage: string | undefined;
  hasFieldErrors: boolean;
}

/**
 * `onSubmit` receives the parsed values. It throws to report a failure, and returns false if the user
 * canceled. In both cases the form keeps its input and stays dirty.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => unknown,
): FormSubmission {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const isRunningRef = useRef(false);
  const { errors } = useFormState({ control: form.control });

  function isMountedPath(path: string | undefined): path is FieldPath<Values> {
    return path !== undefined && hasMountedField(form.control, path);
  }

  function showFailure(error: unknown): void {
    const message = error instanceof NetworkError ? t('forms.connectionNeeded') : getErrorMessage(error);
    AccessibilityInfo.announceForAccessibility(message);
    if (error instanceof ApiError && isMountedPath(error.field)) {
      form.setError(error.field, { type: 'server', message }, { shouldFocus: true });
    } else {
      setFailureMessage(message);
    }
  }

  async function runAction(action: () => unknown): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setFailureMessage(undefined);
    try {
      await action();
    } catch (error) {
      showFailure(error);
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  async function handleValidInput(values: Output): Promise<void> {
    if ((await onSubmit(values)) === false) return;
    // The saved values become the defaults, so the form is no longer dirty.
    form.reset(form.getValues(), { keepValues: true, keepErrors: true });
  }

  function handleInvalidInput(): void {
    AccessibilityInfo.announceForAccessibility(t('forms.invalidFields'));
  }

  const fieldMessages = listFieldMessages(errors);
  const unattachedError = fieldMessages.find(({ path }) => !isMountedPath(path));

  return {
    submitForm: () => runAction(form.handleSubmit(handleValidInput, handleInvalidInput)),
    runAction,
    isSubmitting,
    isActionRunning: () => isRunningRef.current,
    errorMessage: failureMessage ?? unattachedError?.message,
    hasFieldErrors: fieldMessages.length > 0,
  };
}
