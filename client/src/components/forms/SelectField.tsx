import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option, OptionValue } from '../inputs/option';
import { PickerButton } from '../inputs/PickerButton';
import { OptionSheet } from '../sheets/OptionSheet';
import { FieldFrame } from './FieldFrame';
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
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        accessibilityLabel={label}
        valueText={options.find((option) => option.value === value)?.label ?? ''}
        placeholder={placeholder}
        hasError={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}
