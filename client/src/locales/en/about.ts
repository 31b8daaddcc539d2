export const about = {
  privacy: {
    title: 'Privacy',
    heading: 'No ads. No tracking.',
    message:
      'Bellpack keeps only what your school day needs. It never reads your location, contacts or microphone.',
    sections: {
      stored: 'What is stored',
      visibility: 'Who can see it',
      phone: 'On your phone',
      choices: 'Your choices',
    },
    topics: {
      account: {
        title: 'Your account',
        text: 'Your e-mail address, name, settings, and any grade or student number you enter. Your password is stored in a form that can’t be read back.',
      },
      schoolRecords: {
        title: 'Your school’s records',
        text: 'Your name, grade, number, school e-mail, classes, ID card and photo, as your school entered them. Ask the school office to correct them.',
      },
      activity: {
        title: 'What you do in the app',
        text: 'Your schedule changes, clubs, club messages, reminder choices and which announcements you read. To stop abuse, the server briefly counts attempts from each account and internet address.',
      },
      admins: {
        title: 'School admins',
        text: 'They see your name, e-mail address, school records, linked parents, clubs and club messages, but not your schedule changes. They see how many people read an announcement, not who.',
      },
      parents: {
        title: 'Linked parents',
        text: 'They see a student’s name, grade and class schedule, but not their ID card, personal entries or clubs. Students can see who is linked in Settings.',
      },
      advisors: {
        title: 'Club advisors and students',
        text: 'An advisor sees who joined their club and the messages sent to it. Students can’t see or message each other.',
      },
      operator: {
        title: 'The people who run Bellpack',
        text: 'They operate the server that holds all of this. Feedback is mailed to them with your e-mail address, app version, device model and any screenshot you add.',
      },
      offline: {
        title: 'An offline copy',
        text: 'Your schedule, school information and ID card are saved on this phone, so they open without a connection.',
      },
      notifications: {
        title: 'Notifications',
        text: 'Reminders are made on your phone. Announcements and new-message alerts travel through Apple or Google, using a delivery address for this phone that the server stores.',
      },
      pictures: {
        title: 'Pictures and calendar',
        text: 'Bellpack gets only the picture you choose, and removes details such as where it was taken. It adds the events you choose to your calendar and never reads it.',
      },
      signOut: {
        title: 'Sign out',
        text: 'This removes your schedule, ID card and reminders from this phone.',
      },
      leaveSchool: {
        title: 'Leave a school',
        text: 'This deletes your schedule changes, clubs, reminders and linked students there. The school keeps its own records and your club messages.',
      },
      deleteAccount: {
        title: 'Delete your account',
        text: 'This also deletes your account, club messages and stored feedback. The school keeps its own records, and mail that was already sent can’t be recalled. All three choices are in Settings.',
      },
    },
  },
  licenses: {
    title: 'Licenses',
    message:
      'Bellpack is built with the work of these open projects. Tap one for its source and full license.',
    credits: 'Font, icons and data',
    libraries: 'Libraries',
    font: 'Font by The Inter Project Authors',
    icons: 'Icons by Pictogrammers',
    holidays: 'Holiday data by commenthol and contributors, based on Wikipedia',
  },
};
