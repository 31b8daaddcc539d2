export const settings = {
  title: 'Settings',
  preferences: {
    title: 'Preferences',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'System', en: 'English', es: 'Español' },
    notifications: 'Notifications',
  },
  school: {
    title: 'School',
    switcherTitle: 'Your schools',
    switchLabel: 'Switch school, {{schoolName}}',
    joinAnother: 'Join another school',
    addParentRole: 'I’m also a parent here',
    addParentRoleHint: 'Add the role with a parent join code',
  },
  account: { title: 'Account' },
  leave: {
    action: 'Leave school',
    title: 'Leave {{schoolName}}?',
    message:
      'Your schedule changes, clubs, reminders, linked students and ID card for this school will be removed. You’ll need new codes to come back.',
    confirm: 'Leave',
    done: 'You left {{schoolName}}',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your schedule, reminders and ID card leave this phone until you sign in again.',
    unsentWarning_one:
      '{{count}} change hasn’t synced yet and will be lost. Connect to the internet first to keep it.',
    unsentWarning_other:
      '{{count}} changes haven’t synced yet and will be lost. Connect to the internet first to keep them.',
  },
  deleteAccount: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    message:
      'Your account, schedule changes, clubs, messages and feedback will be deleted. Your school keeps its own records, such as the roster and ID cards.',
    passwordHint: 'Enter it to confirm that it’s you.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    lastAdminTitle: 'You are the last admin',
    lastAdminConfirm: 'Delete anyway',
    done: 'Your account was deleted',
  },
  profile: {
    title: 'Profile',
    signInSection: 'Sign-in',
    verified: 'Verified',
    notVerified: 'Not verified yet',
  },
  verifyEmail: {
    title: 'Verify e-mail',
    heading: 'Confirm that it’s yours',
    message: 'We’ll send a code to {{email}}.',
    codeMessage: 'We sent a code to {{email}}.',
    submit: 'Verify',
    done: 'Your e-mail is verified',
  },
  changePassword: {
    title: 'Change password',
    message: 'You’ll stay signed in on this phone, and be signed out everywhere else.',
    currentPassword: 'Current password',
    done: 'Password changed',
  },
  linkedStudents: {
    title: 'Linked students',
    listTitle: 'Your students',
    formTitle: 'Link a student',
    emptyTitle: 'No students linked yet',
    emptyMessage: 'Link a student to see their classes in Today and Schedule.',
    submit: 'Link student',
    done: '{{studentName}} is linked',
  },
  linkedParents: {
    title: 'Linked parents',
    explanation:
      'They see your class schedule, but not your ID card, personal entries or clubs. If someone shouldn’t be here, tell the school office.',
    emptyTitle: 'Nobody is linked to you',
    emptyMessage: 'A parent can ask the school office for a code to follow your class schedule.',
  },
};
