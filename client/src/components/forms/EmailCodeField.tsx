import { EMAIL_CODE_LIFETIME_MINUTES } from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../buttons/Button';
import { showToast } from '../feedback/showToast';
import { CodeField } from './CodeField';
import type { FieldBinding } from './useField';

interface EmailCodeFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  onResend: () => Promise<unknown>;
}

export function EmailCodeField<Values extends FieldValues, Output>({
  onResend,
  ...binding
}: EmailCodeFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('auth');

  async function handleResend(): Promise<void> {
    await onResend();
    showToast(t('emailCode.resent'));
  }

  return (
    <View>
      <CodeField
        {...binding}
        autoFocus
        label={t('emailCode.label')}
        hint={t('emailCode.hint', { minuteCount: EMAIL_CODE_LIFETIME_MINUTES })}
      />
      <Button
        variant="text"
        className="-mb-2 -ml-4 self-start"
        label={t('emailCode.resend')}
        onPress={handleResend}
      />
    </View>
  );
}
