import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../chips/Chip';
import { type Option, type OptionValue, toggleValue } from '../inputs/option';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface ChipSelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
  /** Stores an array of values. */
  isMultiple?: boolean;
}

export function ChipSelectField<Values extends FieldValues, Output>({
  label,
  hint,
  options,
  isMultiple = false,
  ...binding
}: ChipSelectFieldProps<Values, Output>): ReactElement {
  const { value, errorMessage, onChange } = useField<OptionValue | OptionValue[], Values, Output>(binding);
  const selectedValues = Array.isArray(value) ? value : [];

  function renderChip(option: Option): ReactElement {
    const isSelected = isMultiple ? selectedValues.includes(option.value) : option.value === value;
    return (
      <Chip
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        label={option.label}
        icon={isMultiple && isSelected ? 'check' : undefined}
        isSelected={isSelected}
        onPress={() => onChange(isMultiple ? toggleValue(selectedValues, option.value) : option.value)}
      />
    );
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">{options.map(renderChip)}</View>
    </FieldFrame>
  );
}
