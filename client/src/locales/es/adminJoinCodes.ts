import type { adminJoinCodes as english } from '../en/adminJoinCodes';

export const adminJoinCodes: typeof english = {};
