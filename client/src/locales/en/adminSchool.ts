export const adminSchool = {};
