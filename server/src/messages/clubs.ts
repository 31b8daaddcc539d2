import type { MessageCatalog } from './messageCatalog';

export const clubTexts = {
  advisorOrAdminOnly: {
    en: 'Only this club’s advisor or a school admin can do this.',
    es: 'Solo el asesor de este club o la administración pueden hacer esto.',
  },
  adminOnlyFields: {
    en: 'Only a school admin can change the advisor or make a club active or inactive.',
    es: 'Solo la administración puede cambiar el asesor, o activar o desactivar un club.',
  },
  advisorNotMember: {
    en: 'This person is no longer a member of the school.',
    es: 'Esta persona ya no pertenece a la escuela.',
  },
  advisorNotStaff: {
    en: 'An advisor must be a teacher or an admin.',
    es: 'El asesor debe ser docente o parte de la administración.',
  },
  duplicateName: { en: 'Another club already has this name.', es: 'Ya hay otro club con este nombre.' },
  senderIsStaff: {
    en: 'Messages to this club come to you, so you can’t send it one.',
    es: 'Tú recibes los mensajes de este club, así que no puedes enviarle uno.',
  },
  memberLeft: {
    en: 'This person is no longer at the school, so they can’t get your reply.',
    es: 'Esta persona ya no está en la escuela, así que no puede recibir tu respuesta.',
  },
  created: (name: string) => ({ en: `Created the club “${name}”`, es: `Creó el club “${name}”` }),
  updated: (name: string) => ({ en: `Edited the club “${name}”`, es: `Editó el club “${name}”` }),
  deleted: (name: string) => ({ en: `Deleted the club “${name}”`, es: `Eliminó el club “${name}”` }),
} satisfies MessageCatalog;
