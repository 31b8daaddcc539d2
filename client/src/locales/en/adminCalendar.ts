export const adminCalendar = {};
