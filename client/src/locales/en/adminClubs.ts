export const adminClubs = {};
