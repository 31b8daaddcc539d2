import type { adminMembers as english } from '../en/adminMembers';

export const adminMembers: typeof english = {};
