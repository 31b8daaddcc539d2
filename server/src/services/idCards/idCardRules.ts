import type { Cardholder } from '@bellpack/domain/api/idCards';
import { resolveBarcodeValue } from '@bellpack/domain/models/idCard';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { getLocalDate } from '@bellpack/domain/time/timezone';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { idCards, rosterEntries } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { idCardMessages } from '../../messages/idCards';
import { selectCardholders } from './cardholderQueries';

export function assertDateIsNotPast({ clock, timezone }: SchoolContext, validThrough: CalendarDate): void {
  if (validThrough < getLocalDate(clock.getNow(), timezone)) {
    throw new ApiError('validation_failed', idCardMessages.pastDate, 'validThrough');
  }
}

/** Throws `already_exists` if another unrevoked card encodes the same text as `customValue` would for `holder`. */
export async function assertBarcodeIsUnused(
  context: SchoolContext,
  holder: Cardholder,
  customValue: string | null,
): Promise<void> {
  const barcodeValue = resolveBarcodeValue(customValue, holder.studentNumber);
  if (barcodeValue === null) return;
  const [otherHolder] = await selectCardholders(
    context,
    and(
      ne(rosterEntries.id, holder.rosterEntryId),
      eq(idCards.status, 'active'),
      eq(sql`coalesce(${idCards.barcodeValue}, ${rosterEntries.studentNumber})`, barcodeValue),
    ),
  );
  if (otherHolder) {
    throw new ApiError('already_exists', idCardMessages.duplicateBarcode(otherHolder.name), 'barcodeValue');
  }
}
