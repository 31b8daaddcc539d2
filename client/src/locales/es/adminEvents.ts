import type { adminEvents as english } from '../en/adminEvents';

export const adminEvents: typeof english = {};
