export const bells = {
  title: 'Bells',
  scheduleName: 'Bells: {{name}}',
  now: 'Now',
  noBells: {
    open: 'The school hasn’t added bell times for this day yet.',
    closed: 'School is closed, so there are no bells.',
    outOfTerm: 'School isn’t in session, so there are no bells.',
    weekend: 'There are no bells on the weekend.',
  },
};
