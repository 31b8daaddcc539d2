import type { Language } from '@bellpack/domain/localization/localizedText';
import { type Role, roleSchema } from '@bellpack/domain/models/membership';

import { getTranslator } from '../locales/i18n';
import { translateDayNote } from './translateDayNote';

const ROOM_NUMBER_PATTERN = /^([A-Z]{1,2}-?)?\d[\d.-]*[A-Z]?$/i;
const PERIOD_NUMBER_PATTERN = /^\d+[A-Z]?$/i;

export interface SchoolFormatters {
  /** "Grade 10", "Kindergarten" or "Pre-K" */
  formatGrade: (grade: number) => string;
  /** "Teacher" */
  formatRole: (role: Role) => string;
  /** "Teacher, Admin" */
  formatRoles: (roles: readonly Role[]) => string;
  /** "Students, Parents" or "Everyone" */
  formatAudience: (roles: readonly Role[]) => string;
  /** "Room 214" for a room number. A name such as "Gym" or "Lab 3" is unchanged. */
  formatRoom: (room: string) => string;
  /** "Period 4" for a period number. A name such as "Lunch" is unchanged. */
  formatPeriod: (label: string) => string;
  /** "Navidad" for the holiday feed's "Christmas Day" in Spanish. Any other note is unchanged. */
  formatDayNote: (note: string) => string;
}

function sortRoles(roles: readonly Role[]): Role[] {
  return roleSchema.options.filter((role) => roles.includes(role));
}

export function createSchoolFormatters(language: Language): SchoolFormatters {
  const t = getTranslator(language);

  function formatGrade(grade: number): string {
    if (grade < 0) return t('grades.preKindergarten');
    return grade === 0 ? t('grades.kindergarten') : t('grades.numbered', { grade });
  }

  function formatRole(role: Role): string {
    return t(`roles.${role}`);
  }

  function formatAudience(roles: readonly Role[]): string {
    const names = sortRoles(roles).map((role) => t(`audiences.${role}`));
    return names.length === roleSchema.options.length ? t('audiences.everyone') : names.join(', ');
  }

  return {
    formatGrade,
    formatRole,
    formatRoles: (roles) => sortRoles(roles).map(formatRole).join(', '),
    formatAudience,
    formatRoom: (room) => (ROOM_NUMBER_PATTERN.test(room) ? t('room', { room }) : room),
    formatPeriod: (label) => (PERIOD_NUMBER_PATTERN.test(label) ? t('period', { label }) : label),
    formatDayNote: (note) => translateDayNote(note, t),
  };
}
