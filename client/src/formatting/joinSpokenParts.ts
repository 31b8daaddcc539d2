/** Joins the truthy `parts` into an accessibility label. A screen reader pauses at each comma. */
export function joinSpokenParts(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
