import { resolveBarcodeValue } from '@bellpack/domain/models/idCard';
import { and, eq, not } from 'drizzle-orm';

import type { SchoolContext } from '../../../context';
import { isAnyOf } from '../../../db/queries';
import { idCards, rosterEntries } from '../../../db/schema/roster';
import { groupByKey } from '../../../imports/collections';
import type { ProblemLog } from '../../../imports/problemLog';
import type { ImportedPerson } from '../../../imports/roster/importedRoster';
import { rosterMessages } from '../../../messages/roster';

/** Adds an error for each person whose new number would give their card the barcode of another unrevoked card. */
export async function reportDuplicateBarcodes(
  { db, schoolId }: SchoolContext,
  renumberedPeopleById: ReadonlyMap<string, ImportedPerson>,
  deactivatedIds: string[],
  problems: ProblemLog,
): Promise<void> {
  if (renumberedPeopleById.size === 0) return;
  const { id, name, studentNumber } = rosterEntries;
  const cards = await db
    .select({ id, name, studentNumber, customValue: idCards.barcodeValue })
    .from(idCards)
    .innerJoin(rosterEntries, eq(id, idCards.rosterEntryId))
    .where(
      and(
        eq(rosterEntries.schoolId, schoolId),
        eq(idCards.status, 'active'),
        not(isAnyOf(id, deactivatedIds)),
      ),
    );
  const cardsByBarcode = groupByKey(cards, (card) =>
    resolveBarcodeValue(card.customValue, (renumberedPeopleById.get(card.id) ?? card).studentNumber),
  );

  for (const card of cards) {
    const person = renumberedPeopleById.get(card.id);
    if (!person || card.customValue !== null) continue;
    const otherCard = cardsByBarcode.get(person.studentNumber)?.find((candidate) => candidate !== card);
    if (otherCard) problems.addError(person.location, rosterMessages.numberOnAnotherCard(otherCard.name));
  }
}
