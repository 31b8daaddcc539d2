import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { CodeInput, type CodeInputProps } from '../inputs/CodeInput';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

type CodeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<CodeInputProps, 'autoFocus'>;

export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: CodeFieldProps<Values, Output>): ReactElement {
  const { value, errorMessage, onChange, registerInput } = useField<string, Values, Output>({
    control,
    name,
  });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <CodeInput
        {...inputProps}
        inputRef={registerInput}
        accessibilityLabel={label}
        value={value ?? ''}
        onChangeText={onChange}
        hasError={errorMessage !== undefined}
      />
    </FieldFrame>
  );
}
