import { eq } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { images } from '../../db/schema/images';
import type { EncodedImage } from './encodeImage';

/** Replaces the image of one owner with a row that has a new id. A null `image` only deletes. Call it in a transaction. */
export async function replaceImage(
  { db }: ServiceContext,
  ownerColumn: 'logoSchoolId' | 'rosterEntryId' | 'feedbackId',
  ownerId: string,
  image: EncodedImage | null,
): Promise<void> {
  await db.delete(images).where(eq(images[ownerColumn], ownerId));
  if (image) await db.insert(images).values({ ...image, [ownerColumn]: ownerId });
}
