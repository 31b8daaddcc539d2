import { ApiError } from '../http/apiError';
import { commonMessages } from '../messages/common';

/** Throws `not_found` unless each of `expectedIds` is the id of one of `rows`. */
export function assertAllFound(rows: { id: string }[], expectedIds: string[]): void {
  const foundIds = new Set(rows.map(({ id }) => id));
  if (!expectedIds.every((id) => foundIds.has(id))) throw new ApiError('not_found', commonMessages.notFound);
}
