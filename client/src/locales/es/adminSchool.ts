import type { adminSchool as english } from '../en/adminSchool';

export const adminSchool: typeof english = {};
