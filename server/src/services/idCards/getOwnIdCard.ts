import { type IdCard, isIdCardValid, resolveBarcodeValue } from '@bellpack/domain/models/idCard';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { images } from '../../db/schema/images';
import { idCards, rosterEntries } from '../../db/schema/roster';
import { buildImageUrl } from '../images/getImage';

export async function getOwnIdCard(
  { db, schoolId, rosterEntryId }: MemberContext,
  today: CalendarDate,
): Promise<IdCard | null> {
  if (!rosterEntryId) return null;
  const [row] = await db
    .select({ card: idCards, holder: rosterEntries, photoId: images.id })
    .from(idCards)
    .innerJoin(rosterEntries, eq(rosterEntries.id, idCards.rosterEntryId))
    .leftJoin(images, eq(images.rosterEntryId, idCards.rosterEntryId))
    .where(eq(idCards.rosterEntryId, rosterEntryId));
  if (!row) return null;

  const { card, holder, photoId } = row;
  const barcodeValue = resolveBarcodeValue(card.barcodeValue, holder.studentNumber);
  return {
    holderName: holder.name,
    role: holder.role,
    grade: holder.grade,
    studentNumber: holder.studentNumber,
    barcodeValue: isIdCardValid(card, today) ? barcodeValue : null,
    photoUrl: buildImageUrl(schoolId, photoId),
    validThrough: card.validThrough,
    status: card.status,
  };
}
