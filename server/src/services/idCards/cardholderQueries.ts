import type {
  Cardholder,
  CardholderFilter,
  CardholderQuery,
  IdCardState,
} from '@bellpack/domain/api/idCards';
import type { Page } from '@bellpack/domain/api/paging';
import { and, eq, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage, type PageableQuery, requireRow } from '../../db/queries';
import { images } from '../../db/schema/images';
import { idCards, rosterEntries } from '../../db/schema/roster';
import { buildImageUrl } from '../images/getImage';
import { ROSTER_ORDER } from '../roster/rosterQueries';
import { getSchoolDate } from '../schools/schoolDate';

type CardholderRow = Omit<Cardholder, 'photoUrl'> & { photoId: string | null };

function buildStateExpression(context: SchoolContext): SQL<IdCardState> {
  return sql`case
    when ${idCards.status} is null then 'notIssued'
    when ${idCards.status} = 'revoked' then 'revoked'
    when ${idCards.validThrough} < ${getSchoolDate(context)} then 'expired'
    else 'valid' end`;
}

function buildFilterCondition(context: SchoolContext, filter: CardholderFilter): SQL | undefined {
  if (filter === 'all') return undefined;
  if (filter === 'withoutPhoto') return and(rosterEntries.active, isNull(images.id));
  return eq(buildStateExpression(context), filter);
}

/** Selects the school's roster entries that match `condition`, sorted by name. */
export function selectCardholders(
  context: SchoolContext,
  condition?: SQL,
): PageableQuery<CardholderRow> & PromiseLike<CardholderRow[]> {
  return context.db
    .select({
      rosterEntryId: rosterEntries.id,
      role: rosterEntries.role,
      name: rosterEntries.name,
      studentNumber: rosterEntries.studentNumber,
      grade: rosterEntries.grade,
      active: rosterEntries.active,
      photoId: images.id,
      state: buildStateExpression(context),
      card: idCards,
    })
    .from(rosterEntries)
    .leftJoin(idCards, eq(idCards.rosterEntryId, rosterEntries.id))
    .leftJoin(images, eq(images.rosterEntryId, rosterEntries.id))
    .where(and(eq(rosterEntries.schoolId, context.schoolId), condition))
    .orderBy(...ROSTER_ORDER);
}

function convertRowToCardholder(schoolId: string, { photoId, ...row }: CardholderRow): Cardholder {
  return { ...row, photoUrl: buildImageUrl(schoolId, photoId) };
}

export async function listCardholders(
  context: SchoolContext,
  { filter, search, offset }: CardholderQuery,
): Promise<Page<Cardholder>> {
  const condition = and(
    or(rosterEntries.active, isNotNull(idCards.rosterEntryId)),
    buildFilterCondition(context, filter),
    buildSearchCondition(search, [rosterEntries.name, rosterEntries.studentNumber, idCards.barcodeValue]),
  );
  const page = await fetchPage(selectCardholders(context, condition), offset);
  return { ...page, items: page.items.map((row) => convertRowToCardholder(context.schoolId, row)) };
}

export async function getCardholder(context: SchoolContext, rosterEntryId: string): Promise<Cardholder> {
  const row = requireRow(await selectCardholders(context, eq(rosterEntries.id, rosterEntryId)));
  return convertRowToCardholder(context.schoolId, row);
}
