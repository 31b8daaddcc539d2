export const calendar = {
  title: 'Calendar',
  noSchool: 'No school',
  firstBell: 'First bell {{time}}',
  dayOff: 'Off',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  previous: { day: 'Previous day', week: 'Previous week' },
  next: { day: 'Next day', week: 'Next week' },
  goToToday: 'Go to today',
  chooseDate: 'Choose a date',
  missingDates: {
    title: 'These dates didn’t fully load',
    offline: 'They aren’t saved on this phone. Connect to the internet to see them.',
    day: 'Not loaded',
  },
};
