import type { MessageCatalog } from './messageCatalog';

export const announcementMessages = {
  sendTimeInPast: { en: 'Choose a time in the future.', es: 'Elige una hora futura.' },
  alreadyCreated: {
    en: 'This announcement already went through. You can find it in the list.',
    es: 'Este anuncio ya se registró. Lo encontrarás en la lista.',
  },
  alreadyPublished: {
    en: 'This announcement has already been sent, so it can’t be changed.',
    es: 'Este anuncio ya se envió, así que no se puede cambiar.',
  },
  nothingToRetry: {
    en: 'This announcement has no failed notifications to retry.',
    es: 'Este anuncio no tiene notificaciones fallidas que reintentar.',
  },
  drafted: (title: string) => ({
    en: `Saved the announcement “${title}” as a draft`,
    es: `Guardó el anuncio “${title}” como borrador`,
  }),
  scheduled: (title: string) => ({
    en: `Scheduled the announcement “${title}”`,
    es: `Programó el anuncio “${title}”`,
  }),
  sent: (title: string) => ({ en: `Sent the announcement “${title}”`, es: `Envió el anuncio “${title}”` }),
  retried: (title: string) => ({
    en: `Retried the announcement “${title}”`,
    es: `Reintentó el envío del anuncio “${title}”`,
  }),
  deleted: (title: string) => ({
    en: `Deleted the announcement “${title}”`,
    es: `Eliminó el anuncio “${title}”`,
  }),
} satisfies MessageCatalog;
