export const adminClubs = {
  add: 'Add a club',
  allMessages: 'All club messages',
  inactive: 'Inactive',
  emptyTitle: 'No clubs yet',
  emptyMessage: 'Add a club, and students can find it, join it and write to its advisor.',
};
