export const idCard = {
  staff: 'Staff',
  photo: 'Photo of {{name}}',
  validThrough: 'Valid through {{date}}',
  number: { student: 'Student number {{number}}', teacher: 'Staff number {{number}}' },
  barcode: {
    title: 'Barcode',
    label: 'Barcode {{value}}',
    hint: 'Shows the barcode full screen',
    tooNarrow: 'Tap to enlarge before scanning',
  },
  noBarcode: {
    title: 'No barcode yet',
    student: 'The school has no student number for you. Ask the school office to add it.',
    teacher: 'The school has no staff number for you. Ask the school office to add it.',
    unsupportedNumber:
      'Your number can’t be shown as a barcode. Ask the school office to set one for your card.',
  },
  notValid: {
    title: 'Card not valid',
    revoked: 'The school revoked this card. Ask the school office for a new one.',
    expired: 'It was valid through {{date}}. Ask the school office to renew it.',
  },
  unclaimed: {
    title: 'Get your ID card',
    message: 'Enter the claim code from the school office to connect your school record.',
    action: 'Enter claim code',
  },
  notIssued: {
    title: 'No ID card yet',
    message: 'It will appear here once your school issues it. If you need it now, ask the school office.',
  },
  helplines: {
    title: 'Need to talk?',
    sendText: 'Text {{name}}',
    unavailable: 'This didn’t open. Reach them at {{phoneNumber}} from any phone.',
  },
};
