export const adminCourses = {};
