import type { IdCardState } from '@bellpack/domain/api/idCards';

/** The action that the card form performs on a card in each state. */
export const CARD_ACTIONS = {
  notIssued: 'issue',
  valid: 'edit',
  expired: 'renew',
  revoked: 'reissue',
} as const satisfies Record<IdCardState, string>;
