import { formatCount } from './formatCount';
import type { MessageCatalog } from './messageCatalog';

export const courseMessages = {
  unknownPeriod: (label: string) => ({
    en: `No bell schedule has a period named “${label}”.`,
    es: `Ningún horario de timbres tiene un período llamado “${label}”.`,
  }),
  unknownDayType: (label: string) => ({
    en: `The school has no day type named “${label}”.`,
    es: `La escuela no tiene un tipo de día llamado “${label}”.`,
  }),
  missingPeriodGroup: (label: string) => ({
    en: `The time of “${label}” depends on the group. Choose one of its groups.`,
    es: `La hora de “${label}” depende del grupo. Elige uno de sus grupos.`,
  }),
  created: (title: string) => ({ en: `Created the course “${title}”`, es: `Creó el curso “${title}”` }),
  updated: (title: string) => ({ en: `Edited the course “${title}”`, es: `Editó el curso “${title}”` }),
  deleted: (title: string) => ({ en: `Deleted the course “${title}”`, es: `Eliminó el curso “${title}”` }),
  periodSet: (courseCount: number, periodLabel: string) => ({
    en: `Set the period of ${formatCount(courseCount, 'course', 'courses')} to “${periodLabel}”`,
    es: `Asignó el período “${periodLabel}” a ${formatCount(courseCount, 'curso', 'cursos')}`,
  }),
  dayTypeReplaced: (courseCount: number, previousDayType: string) => ({
    en: `Replaced the day type “${previousDayType}” in ${formatCount(courseCount, 'course', 'courses')}`,
    es: `Reemplazó el tipo de día “${previousDayType}” en ${formatCount(courseCount, 'curso', 'cursos')}`,
  }),
  periodGroupSet: (courseCount: number, periodGroup: string) => ({
    en: `Set the period group of ${formatCount(courseCount, 'course', 'courses')} to “${periodGroup}”`,
    es: `Asignó el grupo “${periodGroup}” a ${formatCount(courseCount, 'curso', 'cursos')}`,
  }),
  enrolled: (studentCount: number, title: string) => ({
    en: `Enrolled ${formatCount(studentCount, 'student', 'students')} in “${title}”`,
    es: `Inscribió a ${formatCount(studentCount, 'estudiante', 'estudiantes')} en “${title}”`,
  }),
  enrollmentUpdated: (name: string, title: string) => ({
    en: `Changed the dates of ${name} in “${title}”`,
    es: `Cambió las fechas de ${name} en “${title}”`,
  }),
  enrollmentRemoved: (name: string, title: string) => ({
    en: `Removed ${name} from “${title}”`,
    es: `Quitó a ${name} de “${title}”`,
  }),
} satisfies MessageCatalog;
