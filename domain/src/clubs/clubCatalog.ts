import { matchesSearchQuery } from '../localization/searchText';
import type { Club } from '../models/club';
import { type EntryColor, entryColorSchema } from '../models/scheduleEntry';

interface ClubFilter {
  search: string;
  /** Null matches every category. */
  category: string | null;
}

/** Returns the distinct categories of `clubs` in alphabetical order. */
export function listCategories(clubs: readonly Pick<Club, 'category'>[]): string[] {
  const categories = new Set(clubs.map((club) => club.category));
  return [...categories].sort((first, second) => first.localeCompare(second));
}

/** Returns gray if `categories` does not contain `category`. */
export function getCategoryColor(categories: readonly string[], category: string): EntryColor {
  const palette = entryColorSchema.options;
  return palette[categories.indexOf(category) % palette.length] ?? 'gray';
}

export function filterClubs(clubs: readonly Club[], { search, category }: ClubFilter): Club[] {
  return clubs.filter(
    (club) =>
      (category === null || club.category === category) &&
      matchesSearchQuery(search, [club.name, club.category, club.contactName]),
  );
}
