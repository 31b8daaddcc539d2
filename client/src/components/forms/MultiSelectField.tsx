import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type OptionValue, toggleValue } from '../inputs/option';
import { OptionSheet } from '../sheets/OptionSheet';
import { PickerField } from './PickerField';
import type { SelectFieldProps } from './SelectField';
import { useField } from './useField';

export function MultiSelectField<Values extends FieldValues, Output>({
  label,
  hint,
  options,
  placeholder,
  ...binding
}: SelectFieldProps<Values, Output>): ReactElement {
  const { value, errorMessage, onChange } = useField<OptionValue[], Values, Output>(binding);
  const selectedValues = value ?? [];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  return (
    <PickerField
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      valueText={selectedOptions.map((option) => option.label).join(', ')}
      placeholder={placeholder}
    >
      {(pickerProps) => (
        <OptionSheet
          {...pickerProps}
          isMultiple
          options={options}
          selectedValues={selectedValues}
          onSelect={(optionValue) => onChange(toggleValue(selectedValues, optionValue))}
        />
      )}
    </PickerField>
  );
}
