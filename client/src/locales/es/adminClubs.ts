import type { adminClubs as english } from '../en/adminClubs';

export const adminClubs: typeof english = {};
