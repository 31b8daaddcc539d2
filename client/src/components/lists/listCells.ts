export interface ItemSection<Item> {
  title?: string;
  items: readonly Item[];
}

export type ListCell<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens `sections` into the cells of a virtualized list. A section without items produces no cell. */
export function buildListCells<Item>(
  sections: readonly ItemSection<Item>[],
  getItemKey: (item: Item) => string,
): ListCell<Item>[] {
  return sections.flatMap(({ title, items }, sectionIndex): ListCell<Item>[] => {
    const rowCells = items.map((item, itemIndex): ListCell<Item> => ({
      type: 'row',
      key: `${sectionIndex}:${getItemKey(item)}`,
      item,
      isFirst: itemIndex === 0,
      isLast: itemIndex === items.length - 1,
    }));
    if (!title || items.length === 0) return rowCells;
    return [{ type: 'title', key: String(sectionIndex), title }, ...rowCells];
  });
}
