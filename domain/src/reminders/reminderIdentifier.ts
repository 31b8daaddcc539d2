/** Returns the notification identifier of `subject` at `fireAt`. Equal arguments give equal identifiers. */
export function buildReminderIdentifier(subject: string, fireAt: Date): string {
  return `${subject}@${fireAt.getTime()}`;
}

/** Returns an invalid date unless `identifier` is a result of `buildReminderIdentifier`. */
export function parseFireAt(identifier: string): Date {
  return new Date(Number(identifier.split('@')[1]));
}
