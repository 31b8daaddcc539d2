import type { MessageCatalog } from './messageCatalog';

export const eventMessages = {
  skippedStartTime: {
    en: 'The clocks skip this time on that day. Choose another.',
    es: 'Ese día el cambio de horario se salta esta hora. Elige otra.',
  },
  unsupportedDate: { en: 'Choose a date closer to today.', es: 'Elige una fecha más cercana a hoy.' },
  created: (title: string) => ({ en: `Created the event “${title}”`, es: `Creó el evento “${title}”` }),
  updated: (title: string) => ({ en: `Edited the event “${title}”`, es: `Editó el evento “${title}”` }),
  deleted: (title: string) => ({ en: `Deleted the event “${title}”`, es: `Eliminó el evento “${title}”` }),
} satisfies MessageCatalog;
