export const adminSlips = {
  title: 'Sign-up slips',
  heading: 'Print a slip for each student',
  message:
    'A slip has the codes that connect a student to their classes and ID card, and the codes that link their parents.',
  grade: 'Grade',
  allGrades: 'All grades',
  unclaimedOnly: 'Only students who have not signed up yet',
  language: 'Language of the slips',
  privacyNotice:
    'Give each slip only to its student. Every PDF has new codes; slips that you printed earlier keep working.',
  submit: 'Create PDF',
};
