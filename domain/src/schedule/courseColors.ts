import { type EntryColor, entryColorSchema } from '../models/scheduleEntry';

const PALETTE = entryColorSchema.options;

/**
 * Returns the palette color that occurs least often in `usedColors`. The search starts at an index
 * derived from `id`, so a record usually keeps its color when other records are added or removed.
 */
export function selectColor(id: string, usedColors: readonly EntryColor[] = []): EntryColor {
  const startIndex = Number.parseInt(id.slice(-4), 16) % PALETTE.length;
  const candidates = [...PALETTE.slice(startIndex), ...PALETTE.slice(0, startIndex)];
  const countUses = (color: EntryColor): number =>
    usedColors.filter((usedColor) => usedColor === color).length;
  return candidates.reduce((bestColor, color) =>
    countUses(color) < countUses(bestColor) ? color : bestColor,
  );
}
