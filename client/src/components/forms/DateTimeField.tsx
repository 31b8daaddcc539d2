import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAdapters } from '../../providers/AdaptersProvider';
import { PickerField } from './PickerField';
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

  return (
    <PickerField
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      accessibilityLabel={accessibilityLabel}
      icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
      valueText={value ? formatValue(value) : ''}
      placeholder={placeholder}
      onClear={isClearable ? () => onChange(null) : undefined}
    >
      {({ title, isOpen, onClose }) =>
        isOpen && (
          <DateTimePicker
            mode={mode}
            label={title}
            value={value || initialValue}
            onConfirm={(selectedValue) => {
              onClose();
              onChange(selectedValue);
            }}
            onCancel={onClose}
          />
        )
      }
    </PickerField>
  );
}
