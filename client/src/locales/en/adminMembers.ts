export const adminMembers = {
  list: {
    title: 'Members',
    search: 'Search by name or e-mail',
    removed: 'Removed',
    emptyTitle: 'Nobody here yet',
    emptyMessage: 'People appear here after they enter a join code.',
    openJoinCodes: 'Open Join Codes',
    noRemovedTitle: 'Nobody has been removed',
  },
  title: 'Member',
  emailVerified: 'E-mail verified',
  emailUnverified: 'E-mail not verified',
  joined: 'Joined',
  rosterEntry: 'School record',
  access: 'Access',
  promote: 'Make admin',
  promoteConfirmation: {
    title: 'Make {{name}} an admin?',
    message: '{{email}} will see every student’s record, and can change anything in the school.',
    confirmLabel: 'Make admin',
  },
  promoted: '{{name}} is now an admin',
  unverifiedFooter:
    'To become an admin, they must first verify their e-mail address or enter a teacher’s claim code.',
  demote: 'Remove admin access',
  demoteConfirmation: {
    title: 'Remove admin access from {{name}}?',
    message: 'This account stays in the school with its other roles.',
    confirmLabel: 'Remove access',
  },
  demoteOnlyRoleMessage:
    'This account has no other role, so it will leave the school. It can join again with a join code.',
  demoted: 'Admin access removed',
  remove: 'Remove from school',
  removeConfirmation: {
    title: 'Remove {{name}}?',
    message:
      'They lose access to the school, their clubs and their own schedule changes. They can’t rejoin with a code unless you allow it.',
    confirmLabel: 'Remove',
  },
  removed: 'Removed from the school',
  removedBanner: 'An admin removed this person, so join codes don’t work for them.',
  allowRejoin: 'Allow to rejoin',
  rejoinAllowed: '{{name}} can now rejoin with a join code',
};
