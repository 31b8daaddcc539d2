// A period has no type, so these functions infer it from the label. They affect only icons and captions.

export function isLunchLabel(label: string): boolean {
  return /lunch|almuerzo|comida/i.test(label);
}

/** Returns true for "3" or "Block 3", and false for "Assembly" or "Lunch 2". */
export function isClassPeriodLabel(label: string): boolean {
  return /\d/.test(label) && !isLunchLabel(label);
}
