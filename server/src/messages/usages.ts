import type { LocalizedText } from '@bellpack/domain/localization/localizedText';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { formatMessageDate } from './formatMessageDate';
import type { MessageCatalog } from './messageCatalog';

const MAX_EXAMPLE_COUNT = 3;

function listExamples(names: string[]): string {
  return names.slice(0, MAX_EXAMPLE_COUNT).join('; ') + (names.length > MAX_EXAMPLE_COUNT ? '; …' : '');
}

export const usageMessages = {
  inUse: (name: string, usages: LocalizedText[]) => ({
    en: `“${name}” can’t be deleted yet. ${usages.map(({ en }) => en).join(' ')}`,
    es: `Todavía no se puede eliminar “${name}”. ${usages.map(({ es }) => es).join(' ')}`,
  }),
  schoolDefault: { en: 'It is the school’s default.', es: 'Es la opción predeterminada de la escuela.' },
  calendarDays: (dayCount: number, firstDate: CalendarDate) =>
    dayCount === 1
      ? {
          en: `1 calendar day uses it: ${formatMessageDate(firstDate, 'en')}.`,
          es: `Lo usa 1 día del calendario: ${formatMessageDate(firstDate, 'es')}.`,
        }
      : {
          en: `${dayCount} calendar days use it, starting ${formatMessageDate(firstDate, 'en')}.`,
          es: `Lo usan ${dayCount} días del calendario, a partir del ${formatMessageDate(firstDate, 'es')}.`,
        },
  courses: (titles: string[]) =>
    titles.length === 1
      ? { en: `1 course uses it (${listExamples(titles)}).`, es: `Lo usa 1 curso (${listExamples(titles)}).` }
      : {
          en: `${titles.length} courses use it (${listExamples(titles)}).`,
          es: `Lo usan ${titles.length} cursos (${listExamples(titles)}).`,
        },
} satisfies MessageCatalog;
