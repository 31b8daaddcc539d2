import type { adminRoster as english } from '../en/adminRoster';

export const adminRoster: typeof english = {};
