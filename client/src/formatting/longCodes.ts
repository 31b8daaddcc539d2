import { formatLongCode, normalizeCode } from '@bellpack/domain/models/codes';

export const LONG_CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX';

/** Returns the initial value of a field that a join link may fill in with a claim code or linked-student code. */
export function formatPrefilledCode(code: string | undefined): string | undefined {
  return code ? formatLongCode(normalizeCode(code)) : undefined;
}
