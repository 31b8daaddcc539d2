import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type OptionValue, toggleValue } from '../inputs/option';
import { PickerButton } from '../inputs/PickerButton';
import { OptionSheet } from '../sheets/OptionSheet';
import { FieldFrame } from './FieldFrame';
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
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = value ?? [];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        accessibilityLabel={label}
        valueText={selectedOptions.map((option) => option.label).join(', ')}
        placeholder={placeholder}
        hasError={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isMultiple
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        selectedValues={selectedValues}
        onSelect={(optionValue) => onChange(toggleValue(selectedValues, optionValue))}
      />
    </FieldFrame>
  );
}
