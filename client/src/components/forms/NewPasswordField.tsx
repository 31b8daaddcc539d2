import { MIN_PASSWORD_LENGTH } from '@bellpack/domain/api/auth';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';
import type { FieldProps } from './useField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'hint'>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <TextField
      {...props}
      kind="newPassword"
      returnKeyType="go"
      hint={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
    />
  );
}
