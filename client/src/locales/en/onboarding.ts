export const onboarding = {
  signedInAs: 'Signed in as {{email}}',
  join: {
    title: 'Join a school',
    heading: 'Enter your school’s code',
    message: 'Your school gives out a six-character code. If you have a QR code, scan it with your camera.',
    code: 'Join code',
    role: 'I am a',
    submit: 'Join school',
    joined: 'You’re a member of {{schoolName}}',
  },
  profile: {
    title: 'Set up your profile',
    heading: 'Welcome to {{schoolName}}',
    message: 'A few details and you’re in.',
    displayName: 'Your name',
    grade: 'Grade',
    submit: 'Finish',
    skip: 'Continue without a code',
    skipHint: 'You still get bells, the calendar, events and clubs. Add your code later in Settings.',
  },
  claim: {
    title: 'Enter claim code',
    heading: 'Get your classes and ID',
    message:
      'Your claim code connects this account to your school record. It’s on your slip from the school office.',
    studentNumber: 'Student number',
    code: 'Claim code',
    codeHint: '{{length}} characters, from the school office',
    requestCode: 'E-mail me my code',
    studentCodeRequested:
      'If the school has an e-mail address for this student number, your code is on its way there. Nothing after a few minutes? Ask the school office.',
    staffCodeRequested:
      'If the school lists {{email}} for you, your code is on its way there. Nothing after a few minutes? Ask the school office.',
    submit: 'Connect',
    claimed: 'Your school record is connected',
  },
  link: {
    heading: 'Link your students',
    code: 'Linked-student code',
    numberedCode: 'Linked-student code {{number}}',
    codeHint: 'The school office gives you one for each student.',
    addAnother: 'Add another student',
  },
};
