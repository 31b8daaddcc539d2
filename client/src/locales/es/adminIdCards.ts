import type { adminIdCards as english } from '../en/adminIdCards';

export const adminIdCards: typeof english = {};
