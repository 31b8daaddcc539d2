import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { InputBox } from '../inputs/InputBox';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

const MAX_DIGIT_COUNT = 9;

/** Stores a non-negative integer, or null while the field is empty. */
export function NumberField<Values extends FieldValues, Output>({
  label,
  hint,
  ...binding
}: FieldProps<Values, Output>): ReactElement {
  const { value, errorMessage, onChange, onBlur, registerInput } = useField<number, Values, Output>(binding);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    onChange(digits === '' ? null : Number(digits));
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <InputBox
        inputRef={registerInput}
        accessibilityLabel={label}
        accessibilityHint={errorMessage ?? hint}
        hasError={errorMessage !== undefined}
        value={String(value ?? '')}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        keyboardType="number-pad"
        maxLength={MAX_DIGIT_COUNT}
      />
    </FieldFrame>
  );
}
