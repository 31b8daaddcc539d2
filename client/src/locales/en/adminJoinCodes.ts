export const adminJoinCodes = {
  title: 'Join code',
  add: 'New join code',
  edit: 'Edit join code',
  create: 'Create code',
  search: 'Search codes',
  emptyTitle: 'No join codes yet',
  emptyMessage: 'Students, parents and teachers each need a code for their role to join the school.',
  role: 'Who is it for?',
  audiences: {
    student: 'For students',
    parent: 'For parents',
    teacher: 'For teachers',
  },
  validThrough: 'Valid through',
  validThroughHint: 'The code works until the end of this day, school time.',
  maxUses: 'Maximum uses',
  maxUsesHint: 'Each person who joins counts as one use.',
  uses: 'Uses',
  useCount: '{{uses}} of {{maxUses}}',
  usedCount: '{{uses}} of {{maxUses}} used',
  through: 'Until {{date}}',
  statuses: {
    expired: 'Expired',
    exhausted: 'Used up',
    revoked: 'Revoked',
  },
  statusMessages: {
    expired: 'Choose a later date to make this code work again.',
    exhausted: 'Raise the maximum uses to make this code work again.',
    revoked: 'Nobody can join with this code anymore.',
  },
  scanHint: 'Scan with the phone’s camera, or type the code in Bellpack.',
  qrCode: 'QR code that opens Join School',
  shareText:
    'Join {{schoolName}} on Bellpack. Choose “{{role}}” and enter the code {{code}}, or open {{link}}',
  revoke: 'Revoke code',
  revokeConfirmation: {
    title: 'Revoke {{code}}?',
    message:
      'It stops working for good, including on printed slips. People who already joined stay in the school.',
    confirmLabel: 'Revoke',
  },
  revoked: 'Code revoked',
  delete: 'Delete code',
  deleteConfirmation: {
    title: 'Delete {{code}}?',
    message:
      'It leaves this list and no longer works, including on printed slips. People who already joined stay in the school.',
    confirmLabel: 'Delete',
  },
};
