/** Returns `count` with its noun. English and Spanish both use the singular only for 1. */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
