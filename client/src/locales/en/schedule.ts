export const schedule = {
  add: 'Add to schedule',
  edit: 'Edit schedule',
  ownSchedule: 'My schedule',
  emptyTitle: 'No classes this week',
  emptyMessage: 'Try another week, or check the calendar for the next school day.',
  openCalendar: 'Open calendar',
  noEntriesMessage: 'Classes from your school appear here, with any that you add.',
  nothingScheduled: 'Nothing scheduled',
};
