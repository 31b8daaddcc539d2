import type { adminCourses as english } from '../en/adminCourses';

export const adminCourses: typeof english = {};
