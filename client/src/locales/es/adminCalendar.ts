import type { adminCalendar as english } from '../en/adminCalendar';

export const adminCalendar: typeof english = {};
