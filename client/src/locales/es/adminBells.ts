import type { adminBells as english } from '../en/adminBells';

export const adminBells: typeof english = {};
