export const adminRoster = {
  title: 'Roster',
  student: {
    add: 'Add a student',
    edit: 'Edit student',
    number: 'Student number',
    numberHint: 'Needed to sign up, and used for the ID card’s barcode. Keep any leading zeros.',
    emptyTitle: 'No students yet',
  },
  teacher: {
    add: 'Add a teacher',
    edit: 'Edit teacher',
    number: 'Staff number',
    numberHint: 'Optional. Used for the ID card’s barcode.',
    emptyTitle: 'No teachers yet',
  },
  inactive: 'Inactive',
  notSignedUp: 'Not signed up',
  list: {
    search: 'Search by name or number',
    filters: {
      active: 'Active',
      unclaimed: 'Not signed up',
      withoutCourses: 'No courses',
      inactive: 'Inactive',
    },
    filterByGrade: 'Filter by grade',
    allGrades: 'All grades',
    emptyMessage: 'Add one here, or import everyone from a roster file.',
    noMatchesTitle: 'Nobody matches this filter',
    clearFilters: 'Clear filters',
  },
  form: {
    name: 'Full name',
    grade: 'Grade',
    email: 'E-mail',
    emailHint: 'Optional. Lets them ask for their claim code by e-mail.',
  },
  account: {
    title: 'Account',
    issue: 'Issue a claim code',
    unclaimedFooter: 'Not signed up yet. A claim code connects their account to this schedule and ID card.',
    reset: 'Reset claim',
    resetConfirmation: {
      title: 'Reset this claim?',
      message:
        '{{email}} stays in the school but loses {{name}}’s schedule and ID card. You can then issue a new claim code.',
      confirmLabel: 'Reset',
    },
    resetDone: 'Claim reset',
  },
  parents: {
    title: 'Parents',
    issue: 'Issue a linked-student code',
    footer: 'Each code links one parent, who then sees this student’s class schedule.',
    unlink: 'Unlink {{name}}',
    unlinkConfirmation: {
      title: 'Unlink {{parentName}}?',
      message: 'They will no longer see {{studentName}}’s schedule.',
      confirmLabel: 'Unlink',
    },
    unlinked: 'Parent unlinked',
  },
  courses: {
    title: 'Courses',
    empty: 'No courses yet',
    add: 'Add to a course',
    added: 'Added to {{title}}',
  },
  status: {
    inactiveBanner: 'This record is inactive. It has no schedule, and its ID card is not valid.',
    deactivate: 'Deactivate',
    deactivateConfirmation: {
      title: 'Deactivate {{name}}?',
      message:
        'Their schedule is hidden, their ID card is revoked and unused codes stop working. You can reactivate them later.',
      confirmLabel: 'Deactivate',
    },
    deactivated: 'Deactivated',
    reactivate: 'Reactivate',
    reactivated: 'Reactivated. You can reissue their card under ID Cards.',
    delete: 'Delete from roster',
    deleteConfirmation: {
      title: 'Delete {{name}}?',
      message:
        'Their course assignments, parent links, ID card and photo are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
    },
  },
  code: {
    claim: {
      title: 'Claim code',
      shareText: 'Bellpack claim code for {{name}} at {{schoolName}}: {{code}}',
    },
    parentLink: {
      title: 'Linked-student code',
      shareText: 'Bellpack linked-student code to follow {{name}} at {{schoolName}}: {{code}}',
    },
    validity: 'It works once, through {{date}}.',
    shownOnce: 'It won’t be shown again, but you can issue another.',
    joinCode: 'School join code: {{joinCode}}',
    noJoinCode:
      'Someone new to the school also needs a join code, and none is active for their role. Create one under Join Codes.',
  },
};
