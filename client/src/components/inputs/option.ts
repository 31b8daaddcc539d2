export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = OptionValue> {
  value: Value;
  label: string;
  /** A second line, shown in sheets. */
  description?: string;
}

export function buildOptions<Value extends OptionValue>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

/** Adds `value` to `selectedValues`, or removes it if present. */
export function toggleValue<Value>(selectedValues: readonly Value[], value: Value): Value[] {
  return selectedValues.includes(value)
    ? selectedValues.filter((selectedValue) => selectedValue !== value)
    : [...selectedValues, value];
}
