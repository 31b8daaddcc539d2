export const feedback = {
  title: 'Send feedback',
  kind: 'What is this about?',
  bug: {
    kind: 'Report a bug',
    text: 'What went wrong?',
    placeholder: 'Tell us what you did and what happened.',
  },
  feature: {
    kind: 'Request a feature',
    text: 'What would help?',
    placeholder: 'Tell us what you wish Bellpack could do.',
  },
  screenshot: {
    add: 'Add a screenshot',
    optional: 'Optional',
    change: 'Change screenshot',
    remove: 'Remove screenshot',
  },
  disclosure:
    'This goes to the people who run Bellpack, with your e-mail address, the app version ({{appVersion}}) and your device model ({{deviceModel}}). For questions about your classes or card, ask the school office.',
  sent: 'Thanks, sent',
};
