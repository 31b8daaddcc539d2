import type { MessageCatalog } from './messageCatalog';

export const commonMessages = {
  sessionEnded: { en: 'Please sign in again.', es: 'Vuelve a iniciar sesión.' },
  notMember: { en: 'You are not a member of this school.', es: 'No perteneces a esta escuela.' },
  adminOnly: {
    en: 'Only a school admin can do this.',
    es: 'Solo la administración de la escuela puede hacer esto.',
  },
  notFound: { en: 'This item no longer exists.', es: 'Este elemento ya no existe.' },
  versionConflict: {
    en: 'Someone else changed this while you were editing. Open it again to see their changes.',
    es: 'Otra persona cambió esto mientras lo editabas. Ábrelo de nuevo para ver sus cambios.',
  },
  pastDate: { en: 'Choose today or a later date.', es: 'Elige hoy o una fecha posterior.' },
  malformedRequest: {
    en: 'Bellpack couldn’t read what was sent.',
    es: 'Bellpack no pudo leer lo que se envió.',
  },
  payloadTooLarge: (maxMegabytes: number) => ({
    en: `This is too large to send. The limit is ${maxMegabytes} MB.`,
    es: `Es demasiado grande para enviarlo. El límite es de ${maxMegabytes} MB.`,
  }),
  unavailable: {
    en: 'Bellpack is unavailable right now. Try again in a moment.',
    es: 'Bellpack no está disponible ahora. Inténtalo de nuevo en un momento.',
  },
  internalError: {
    en: 'Something went wrong on our side. Try again in a moment.',
    es: 'Algo salió mal de nuestro lado. Inténtalo de nuevo en un momento.',
  },
} satisfies MessageCatalog;
