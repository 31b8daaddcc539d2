import type { MessageCatalog } from './messageCatalog';

export const pushMessages = {
  malformedPushToken: {
    en: 'This phone couldn’t be set up for notifications.',
    es: 'No se pudo configurar este teléfono para recibir notificaciones.',
  },
  clubMessageAlert: { en: 'You have a new message.', es: 'Tienes un mensaje nuevo.' },
} satisfies MessageCatalog;
