/** Returns "Los Angeles" for `America/Los_Angeles`. */
export function formatTimezoneCity(timezone: string): string {
  return timezone.replace(/^.*\//, '').replace(/_/g, ' ');
}
