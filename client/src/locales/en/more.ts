export const more = {
  school: 'School',
  announcements: 'Announcements',
  calendar: 'Calendar',
  bells: 'Bells',
  events: 'Events',
  app: 'App',
  settings: 'Settings',
  feedback: 'Send feedback',
  privacy: 'Privacy',
  licenses: 'Licenses',
  version: 'Bellpack {{appVersion}}',
};
