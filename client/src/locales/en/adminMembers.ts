export const adminMembers = {};
