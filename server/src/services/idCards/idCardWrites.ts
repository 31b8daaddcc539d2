import type { Cardholder, IdCardInput, VersionedIdCard } from '@bellpack/domain/api/idCards';
import { eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { assertVersion } from '../../db/queries';
import { idCards } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../messages/common';
import { idCardMessages } from '../../messages/idCards';
import { rosterMessages } from '../../messages/roster';
import { encodeImage } from '../images/encodeImage';
import { replaceImage } from '../images/replaceImage';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { assertDateIsNotPast } from '../schools/schoolDate';
import { assertBarcodeIsUnused } from './barcodeConflicts';
import { getCardholder } from './cardholderQueries';

function requireCard({ card }: Cardholder): VersionedIdCard {
  if (!card) throw new ApiError('not_found', commonMessages.notFound);
  return card;
}

async function assertCardIsIssuable(
  context: SchoolContext,
  holder: Cardholder,
  input: IdCardInput,
): Promise<void> {
  if (!holder.active) throw new ApiError('invalid_state', rosterMessages.inactive(holder.name));
  assertDateIsNotPast(context, input.validThrough);
  await assertBarcodeIsUnused(context, holder, input.barcodeValue);
}

async function updateCardRow(
  { db }: SchoolContext,
  rosterEntryId: string,
  changes: Partial<typeof idCards.$inferInsert>,
): Promise<void> {
  await db
    .update(idCards)
    .set({ ...changes, version: sql`${idCards.version} + 1` })
    .where(eq(idCards.rosterEntryId, rosterEntryId));
}

export function issueIdCard(
  context: SchoolContext,
  rosterEntryId: string,
  input: IdCardInput,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const holder = await getCardholder(transaction, rosterEntryId);
    if (holder.card) throw new ApiError('version_conflict', commonMessages.versionConflict);
    await assertCardIsIssuable(transaction, holder, input);
    await transaction.db.insert(idCards).values({ ...input, rosterEntryId });
    await recordAuditLog(transaction, idCardMessages.issued(holder.name));
  });
}

export function updateIdCard(
  context: SchoolContext,
  rosterEntryId: string,
  { version, ...input }: VersionedIdCard,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const holder = await getCardholder(transaction, rosterEntryId);
    const card = requireCard(holder);
    assertVersion(card, version);
    if (input.validThrough !== card.validThrough) assertDateIsNotPast(transaction, input.validThrough);
    if (input.barcodeValue !== card.barcodeValue) {
      await assertBarcodeIsUnused(transaction, holder, input.barcodeValue);
    }
    await updateCardRow(transaction, rosterEntryId, input);
    await recordAuditLog(transaction, idCardMessages.updated(holder.name));
  });
}

export function revokeIdCard(context: SchoolContext, rosterEntryId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const holder = await getCardholder(transaction, rosterEntryId);
    requireCard(holder);
    if (holder.state === 'revoked') return;
    await updateCardRow(transaction, rosterEntryId, { status: 'revoked' });
    await recordAuditLog(transaction, idCardMessages.revoked(holder.name));
  });
}

/** This is the only write that changes a card's status from `revoked` to `active`. */
export function reissueIdCard(
  context: SchoolContext,
  rosterEntryId: string,
  { version, ...input }: VersionedIdCard,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const holder = await getCardholder(transaction, rosterEntryId);
    assertVersion(requireCard(holder), version);
    await assertCardIsIssuable(transaction, holder, input);
    await updateCardRow(transaction, rosterEntryId, { ...input, status: 'active' });
    await recordAuditLog(transaction, idCardMessages.reissued(holder.name));
  });
}

export function deleteIdCard(context: SchoolContext, rosterEntryId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const holder = await getCardholder(transaction, rosterEntryId);
    requireCard(holder);
    await transaction.db.delete(idCards).where(eq(idCards.rosterEntryId, rosterEntryId));
    await recordAuditLog(transaction, idCardMessages.deleted(holder.name));
  });
}

/** A null `upload` deletes the photo. */
export async function setIdPhoto(
  context: SchoolContext,
  rosterEntryId: string,
  upload: Uint8Array | null,
): Promise<void> {
  const photo = upload && (await encodeImage(upload, 'photo'));
  await runAdminTransaction(context, async (transaction) => {
    const { name } = await getCardholder(transaction, rosterEntryId);
    await replaceImage(transaction, 'rosterEntryId', rosterEntryId, photo);
    await recordAuditLog(
      transaction,
      photo ? idCardMessages.photoChanged(name) : idCardMessages.photoDeleted(name),
    );
  });
}
