import { z } from 'zod';

import { createTextSchema } from '../models/primitives';

export const PAGE_SIZE = 50;

export const pageQuerySchema = z.object({
  offset: z.coerce.number<number>().int().min(0).max(10_000_000).default(0),
  search: createTextSchema(0, 100).default(''),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextOffset: z.int().nullable() });
}
