export const adminBells = {};
