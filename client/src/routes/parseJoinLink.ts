import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';
import { joinRoleSchema } from '@bellpack/domain/models/membership';
import { z } from 'zod';

/** Matches `bellpack://join?…` and Expo Go's `exp://host/--/join?…`, and captures the query. */
const JOIN_URL_PATTERN = /^[^?#]*\/join\/?(?:\?([^#]*))?(?:#|$)/;

const optionalTextSchema = z.string().max(64).optional().catch(undefined);

const joinQuerySchema = z.object({
  code: optionalTextSchema,
  role: joinRoleSchema.optional().catch(undefined),
  studentNumber: optionalTextSchema,
  claimCode: optionalTextSchema,
  linkCode: optionalTextSchema,
});

/** Returns null if `url` is not a join link. An invalid parameter is omitted, so the user can type it. */
export function parseJoinLink(url: string): Partial<JoinLinkParams> | null {
  const match = JOIN_URL_PATTERN.exec(url);
  return match && joinQuerySchema.parse(Object.fromEntries(new URLSearchParams(match[1] ?? '')));
}
