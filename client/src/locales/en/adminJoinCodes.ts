export const adminJoinCodes = {};
