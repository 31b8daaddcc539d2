export const sync = {
  connectionNeeded: 'You need an internet connection for this. Check yours and try again.',
  storageFailed: 'This couldn’t be saved on your phone. Free up some storage space and try again.',
  unexpectedError: 'Something went wrong. Try again.',
  editRefused: 'One of your changes wasn’t saved. {{reason}}',
};
