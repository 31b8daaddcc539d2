import { buildEndpointPath, type FileContent } from '@bellpack/domain/api/endpoint';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { and, eq, or } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { requireRow } from '../../db/queries';
import { images } from '../../db/schema/images';
import { rosterEntries } from '../../db/schema/roster';

export function buildImageUrl(schoolId: string, imageId: string | null): string | null {
  return imageId && buildEndpointPath(syncEndpoints.getImage, { schoolId, imageId });
}

/** Returns the school's logo to any member, and an ID photo to its holder or an admin of its school. */
export async function getImage(
  { db, schoolId, roles, rosterEntryId }: MemberContext,
  imageId: string,
): Promise<FileContent> {
  const isAccessible = or(
    eq(images.logoSchoolId, schoolId),
    rosterEntryId ? eq(images.rosterEntryId, rosterEntryId) : undefined,
    roles.includes('admin') ? eq(rosterEntries.schoolId, schoolId) : undefined,
  );
  return requireRow(
    await db
      .select({ contentType: images.contentType, bytes: images.bytes })
      .from(images)
      .leftJoin(rosterEntries, eq(rosterEntries.id, images.rosterEntryId))
      .where(and(eq(images.id, imageId), isAccessible)),
  );
}
