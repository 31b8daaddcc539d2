export const adminRoster = {};
