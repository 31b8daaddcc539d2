import type { Cardholder } from '@bellpack/domain/api/idCards';
import { resolveBarcodeValue } from '@bellpack/domain/models/idCard';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { idCards, rosterEntries } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { idCardMessages } from '../../messages/idCards';
import { rosterMessages } from '../../messages/roster';
import { getCardholder, selectCardholders } from './cardholderQueries';

/** Returns a holder other than `rosterEntryId` whose unrevoked card encodes `barcodeValue`. */
async function findOtherHolder(
  context: SchoolContext,
  rosterEntryId: string,
  barcodeValue: string | null,
): Promise<{ name: string } | undefined> {
  if (barcodeValue === null) return undefined;
  const [otherHolder] = await selectCardholders(
    context,
    and(
      ne(rosterEntries.id, rosterEntryId),
      eq(idCards.status, 'active'),
      eq(sql`coalesce(${idCards.barcodeValue}, ${rosterEntries.studentNumber})`, barcodeValue),
    ),
  );
  return otherHolder;
}

/** Throws `already_exists` if `customValue` would give the card of `holder` another unrevoked card's barcode. */
export async function assertBarcodeIsUnused(
  context: SchoolContext,
  holder: Cardholder,
  customValue: string | null,
): Promise<void> {
  const barcodeValue = resolveBarcodeValue(customValue, holder.studentNumber);
  const otherHolder = await findOtherHolder(context, holder.rosterEntryId, barcodeValue);
  if (otherHolder) {
    throw new ApiError('already_exists', idCardMessages.duplicateBarcode(otherHolder.name), 'barcodeValue');
  }
}

/** Throws `already_exists` if `newNumber` would give the entry's unrevoked card another one's barcode. */
export async function assertNumberKeepsBarcodeUnique(
  context: SchoolContext,
  rosterEntryId: string,
  newNumber: string | null,
): Promise<void> {
  const { card, state } = await getCardholder(context, rosterEntryId);
  if (!card || state === 'revoked' || card.barcodeValue !== null) return;
  const otherHolder = await findOtherHolder(context, rosterEntryId, resolveBarcodeValue(null, newNumber));
  if (otherHolder) {
    throw new ApiError(
      'already_exists',
      rosterMessages.numberOnAnotherCard(otherHolder.name),
      'studentNumber',
    );
  }
}
