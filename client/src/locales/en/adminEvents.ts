export const adminEvents = {};
