import type { MessageCatalog } from './messageCatalog';

export const mutationMessages = {
  classRemoved: {
    en: 'That class is no longer on your schedule.',
    es: 'Esa clase ya no está en tu horario.',
  },
  clubRemoved: { en: 'That club is no longer offered.', es: 'Ese club ya no se ofrece.' },
  eventRemoved: {
    en: 'That event is no longer on the calendar.',
    es: 'Ese evento ya no está en el calendario.',
  },
  tooManyEntries: (maxCount: number) => ({
    en: `You can add up to ${maxCount} entries. Delete one to add another.`,
    es: `Puedes agregar hasta ${maxCount} actividades. Elimina una para agregar otra.`,
  }),
} satisfies MessageCatalog;
