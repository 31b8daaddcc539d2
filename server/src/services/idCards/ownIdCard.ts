import { type IdCard, isIdCardValid, resolveBarcodeValue } from '@bellpack/domain/models/idCard';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { aggregateRows } from '../../db/preparedQueries';
import { images } from '../../db/schema/images';
import { idCards, rosterEntries } from '../../db/schema/roster';
import { buildImageUrl } from '../images/getImage';
import type { MemberColumns } from '../memberships/memberColumns';

interface IdCardRow extends Omit<IdCard, 'barcodeValue' | 'photoUrl'> {
  customBarcodeValue: string | null;
  photoId: string | null;
}

/** Selects one row, or none if the member has no card. */
export function buildOwnIdCardSubquery(db: Database, { rosterEntryId }: MemberColumns): SQL<IdCardRow[]> {
  return aggregateRows(
    db
      .select({
        holderName: rosterEntries.name,
        role: rosterEntries.role,
        grade: rosterEntries.grade,
        studentNumber: rosterEntries.studentNumber,
        customBarcodeValue: idCards.barcodeValue,
        photoId: images.id,
        validThrough: idCards.validThrough,
        status: idCards.status,
      })
      .from(idCards)
      .innerJoin(rosterEntries, eq(rosterEntries.id, idCards.rosterEntryId))
      .leftJoin(images, eq(images.rosterEntryId, idCards.rosterEntryId))
      .where(eq(idCards.rosterEntryId, rosterEntryId)),
  );
}

export function convertRowToIdCard(
  { customBarcodeValue, photoId, ...card }: IdCardRow,
  schoolId: string,
  today: CalendarDate,
): IdCard {
  const barcodeValue = resolveBarcodeValue(customBarcodeValue, card.studentNumber);
  return {
    ...card,
    barcodeValue: isIdCardValid(card, today) ? barcodeValue : null,
    photoUrl: buildImageUrl(schoolId, photoId),
  };
}
