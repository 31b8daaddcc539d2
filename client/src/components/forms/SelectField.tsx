import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option, OptionValue } from '../inputs/option';
import { OptionSheet } from '../sheets/OptionSheet';
import { PickerField } from './PickerField';
import { type FieldProps, useField } from './useField';

export interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
  placeholder?: string;
}

/** For an optional choice, include an option whose value is null. */
export function SelectField<Values extends FieldValues, Output>({
  label,
  hint,
  options,
  placeholder,
  ...binding
}: SelectFieldProps<Values, Output>): ReactElement {
  const { value = null, errorMessage, onChange } = useField<OptionValue, Values, Output>(binding);
  return (
    <PickerField
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      valueText={options.find((option) => option.value === value)?.label ?? ''}
      placeholder={placeholder}
    >
      {(pickerProps) => (
        <OptionSheet {...pickerProps} options={options} selectedValues={[value]} onSelect={onChange} />
      )}
    </PickerField>
  );
}
