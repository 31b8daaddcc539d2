export const reminders = {
  title: 'Notifications',
  off: 'Notifications off',
  kindOff: 'Turned off in notification settings',
  turnOn: 'Turn on notifications',
  openSettings: 'Open Settings',
  notNow: 'Not now',
  schoolUnavailable: 'This notification is from a school that isn’t available on this phone.',
  kinds: {
    class_start: 'Class starts',
    class_end: 'Class ends',
    club: 'Club meetings',
    event: 'Events',
    announcement: 'Announcements',
    club_message: 'Club messages',
  },
  kindDetails: {
    class_start: 'Choose how early in each class',
    class_end: 'For the classes where you turn it on',
    club: '{{clubLeadMinutes}} minutes before your clubs meet',
    event: '{{eventLeadMinutes}} minutes before ones you pick',
    announcement: 'News from your school',
    club_message: 'Questions and replies about a club',
  },
  prompts: {
    request: {
      title: 'Get reminders and school news',
      message:
        'Bellpack can remind you before classes, clubs and events, and tell you when your school sends an announcement.',
    },
    denied: {
      title: 'Notifications are off',
      message:
        'You won’t get reminders or alerts from your school until you allow notifications for Bellpack.',
    },
    exactAlarm: {
      title: 'Get reminders on time',
      message: 'Android can deliver reminders late unless you allow “Alarms & reminders” for Bellpack.',
    },
  },
  settings: {
    reminders: 'Reminders',
    messages: 'Messages',
    device: 'On this phone',
    nextReminder: 'Next reminder',
    noReminders: 'None in the next {{dayCount}} days',
    coverage: 'Reminders set through {{date}}',
    coverageDetail: 'Opening Bellpack adds the next ones.',
    exactAlarms: 'Alarms & reminders',
    exactAlarmsDetail: 'Allow this so that Android doesn’t deliver reminders late.',
    sendTest: 'Send a test reminder',
    testSent: 'Your test reminder arrives in {{delaySeconds}} seconds',
    refillFailed: 'Your phone didn’t accept some reminders.',
  },
  notifications: {
    startsAt: 'Starts at {{time}}',
    endsAt: 'Ends at {{time}}',
    allDay: 'Today, all day',
    refillTitle: 'Open Bellpack to keep your reminders coming',
    refillBody: 'That was the last reminder saved on this phone. Opening the app sets the next ones.',
    testTitle: 'Test reminder',
    testBody: 'Reminders work on this phone.',
  },
};
