export const adminSlips = {
  title: 'Sign-up slips',
  heading: 'Print a slip for each student',
  message: 'It has the codes that the student and their parents need to sign up.',
  grade: 'Grade',
  allGrades: 'All grades',
  unclaimedOnly: 'Only students who have not signed up yet',
  language: 'Language of the slips',
  privacyNotice:
    'Give each slip only to its student. Every PDF has new codes; slips that you printed earlier keep working.',
  submit: 'Create PDF',
};
