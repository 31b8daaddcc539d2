import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAdapters } from '../../providers/AdaptersProvider';
import { PickerButton } from '../inputs/PickerButton';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export interface DateTimeFieldOptions<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  /** Distinguishes repeated fields, such as "Start of period 2". Defaults to `label`. */
  accessibilityLabel?: string;
}

interface DateTimeFieldProps<Values extends FieldValues, Output> extends DateTimeFieldOptions<
  Values,
  Output
> {
  mode: 'date' | 'time';
  initialValue: string;
  formatValue: (value: string) => string;
}

/** The implementation of DateField and TimeField. */
export function DateTimeField<Values extends FieldValues, Output>({
  label,
  hint,
  placeholder,
  isClearable = false,
  accessibilityLabel = label,
  mode,
  initialValue,
  formatValue,
  ...binding
}: DateTimeFieldProps<Values, Output>): ReactElement {
  const { DateTimePicker } = useAdapters();
  const { value, errorMessage, onChange } = useField<string, Values, Output>(binding);
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        accessibilityLabel={accessibilityLabel}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={value ? formatValue(value) : ''}
        placeholder={placeholder}
        hasError={errorMessage !== undefined}
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={accessibilityLabel}
          value={value || initialValue}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
