/** Returns a copy of `values` that contains `value` exactly once if `isIncluded`, and not at all otherwise. */
export function setListMembership<Value>(
  values: readonly Value[],
  value: Value,
  isIncluded: boolean,
): Value[] {
  const otherValues = values.filter((existingValue) => existingValue !== value);
  return isIncluded ? [...otherValues, value] : otherValues;
}
