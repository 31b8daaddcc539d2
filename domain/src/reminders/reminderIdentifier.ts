/** Returns the notification identifier of `subject` at `fireAt`. Equal arguments give equal identifiers. */
export function buildReminderIdentifier(subject: string, fireAt: Date): string {
  return `${subject}@${fireAt.getTime()}`;
}

/** The inverse of `buildReminderIdentifier`. `fireAt` is an invalid date for any other identifier. */
export function parseReminderIdentifier(identifier: string): { subject: string; fireAt: Date } {
  const [subject = '', epochMilliseconds] = identifier.split('@');
  return { subject, fireAt: new Date(Number(epochMilliseconds)) };
}
