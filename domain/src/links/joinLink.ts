import type { JoinRole } from '../models/membership';

const APP_SCHEME = 'bellpack';

/** The values that a QR code fills in on Join School and Profile Setup. */
export interface JoinLinkParams {
  code: string;
  role: JoinRole;
  studentNumber?: string;
  claimCode?: string;
  linkCode?: string;
}

export function buildJoinLink(params: JoinLinkParams): string {
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${APP_SCHEME}://join?${query}`;
}
