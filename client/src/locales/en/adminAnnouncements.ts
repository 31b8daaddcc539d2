export const adminAnnouncements = {};
