export const adminIdCards = {};
