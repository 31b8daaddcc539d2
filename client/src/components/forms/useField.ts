import { useEffect } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

import { listFieldMessages, trackMountedField } from './fieldErrors';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface RangeBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
}

export interface FieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value | null | undefined;
  errorMessage: string | undefined;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  /** Receives the input that the form focuses when the field is invalid. */
  registerInput: RefCallBack;
}

/** Connects a field component to its form. The component must show `errorMessage`. */
export function useField<Value, Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>): Field<Value> {
  const { field, fieldState } = useController({ control, name });

  useEffect(() => trackMountedField(control, name), [control, name]);

  return {
    value: field.value,
    errorMessage: listFieldMessages(fieldState.error)[0]?.message,
    // `field.onChange` returns a promise, which would make a pressed button wait for validation.
    onChange: (value) => void field.onChange(value),
    onBlur: field.onBlur,
    registerInput: field.ref,
  };
}
