export const adminIdCards = {
  title: 'ID card',
  states: { valid: 'Valid', notIssued: 'No card', expired: 'Expired', revoked: 'Revoked' },
  list: {
    search: 'Search by name or number',
    withoutPhoto: 'No photo',
    importPhotos: 'Import photos',
    noMatchesTitle: 'Nobody matches this filter',
    clearFilter: 'Show everyone',
    emptyTitle: 'Nobody is on the roster yet',
    emptyMessage: 'Add students and teachers first, then issue their cards here.',
    importRoster: 'Import a roster',
  },
  card: {
    barcode: 'Barcode',
    noBarcode: 'None. Add a number to the school record, or enter a barcode value.',
    inactive: 'This record is inactive. Reactivate it before issuing a card.',
    openRosterEntry: 'School record',
  },
  photo: {
    add: 'Add a photo',
    change: 'Change photo',
    remove: 'Remove photo',
    saved: 'Photo saved',
    removeConfirmation: {
      title: 'Remove this photo?',
      message: '{{name}}’s card will have no photo.',
      confirmLabel: 'Remove',
    },
  },
  form: {
    validThrough: 'Valid through',
    barcodeValue: 'Barcode value',
    defaultHint: 'Leave it empty to use their number, {{number}}.',
    noDefaultHint: 'They have no number that fits a barcode. Leave it empty for a card without one.',
    reissueNotice:
      'Scanners only read the barcode. If the old card was copied, enter a new value here and in your scanning system.',
  },
  issue: { title: 'Issue card', success: 'Card issued' },
  edit: { title: 'Edit card', success: 'Saved' },
  renew: { title: 'Renew card', success: 'Card renewed' },
  reissue: { title: 'Reissue card', success: 'Card reissued' },
  revoke: {
    title: 'Revoke card',
    success: 'Card revoked',
    confirmation: {
      title: 'Revoke this card?',
      message: '{{name}} will see “Card not valid” and no barcode the next time their phone connects.',
      confirmLabel: 'Revoke',
    },
  },
  delete: {
    title: 'Delete card',
    confirmation: {
      title: 'Delete this card?',
      message:
        '{{name}} will have no card, and will get a new one the next time you issue cards to everyone. To block a card, keep it revoked instead.',
      confirmLabel: 'Delete',
    },
  },
  issueAll: {
    title: 'Issue cards to everyone',
    submit: 'Issue cards',
    message:
      'Everyone on the roster without a card gets one, with their number as the barcode. Valid cards don’t change, and revoked cards stay revoked.',
    roles: 'For',
    renewExpired: 'Renew expired cards too',
    confirmation: {
      title: 'Issue these cards?',
      message: 'New cards: {{issuedCount}}\nRenewed cards: {{renewedCount}}\nValid through {{date}}',
      confirmLabel: 'Issue',
    },
    nothingToIssue: 'There are no cards to issue or renew.',
    success_one: '{{count}} card issued',
    success_other: '{{count}} cards issued',
    duplicates_one:
      '{{count}} person is left out because their number is on another card. Find them under “No card” and enter a different barcode value.',
    duplicates_other:
      '{{count}} people are left out because their numbers are on other cards. Find them under “No card” and enter different barcode values.',
  },
};
