export const adminEvents = {
  add: 'Add an event',
  import: 'Import a calendar file',
  search: 'Search events',
  upcoming: {
    label: 'Upcoming',
    emptyTitle: 'No upcoming events',
    emptyMessage: 'Add an event, or import them from your school’s calendar file.',
  },
  past: { label: 'Past', emptyTitle: 'No past events', emptyMessage: 'Events move here when they end.' },
  form: {
    newTitle: 'New event',
    editTitle: 'Edit event',
    imported:
      'This event came from a calendar file. Importing the file again resets everything but who sees it.',
    title: 'Title',
    location: 'Location',
    optional: 'Optional',
    startsOn: 'Start date',
    start: 'Start time',
    endsOn: 'End date',
    end: 'End time',
    audience: 'Who sees it',
    description: 'Description',
    delete: 'Delete event',
    deleteMessage: 'It will be removed for everyone, with its reminders. Nobody is sent a message about it.',
  },
};
