/** Joins the non-empty `details` into one line, such as "3:40 PM · Lab 3". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
