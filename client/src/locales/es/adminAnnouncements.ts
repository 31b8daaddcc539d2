import type { adminAnnouncements as english } from '../en/adminAnnouncements';

export const adminAnnouncements: typeof english = {};
