import type { PromotionRefusal } from '@bellpack/domain/api/members';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import type { MessageCatalog } from './messageCatalog';

export const promotionRefusalMessages: Record<PromotionRefusal, LocalizedText> = {
  student: { en: 'A student can’t be an admin.', es: 'Un estudiante no puede ser administrador.' },
  unverified: {
    en: 'This member must first verify their e-mail address or enter a teacher’s claim code.',
    es: 'Esta persona primero debe verificar su correo o escribir un código de activación de docente.',
  },
};

export const memberMessages = {
  notActive: { en: 'This person is no longer a member.', es: 'Esta persona ya no es miembro.' },
  cannotRemoveSelf: {
    en: 'You can’t remove yourself. To leave the school, go to Settings.',
    es: 'No puedes darte de baja aquí. Para salir de la escuela, ve a Ajustes.',
  },
  promoted: (name: string) => ({ en: `Made ${name} an admin`, es: `Dio acceso de administración a ${name}` }),
  demoted: (name: string) => ({
    en: `Removed admin access from ${name}`,
    es: `Quitó el acceso de administración a ${name}`,
  }),
  removed: (name: string) => ({ en: `Removed ${name} from the school`, es: `Dio de baja a ${name}` }),
  rejoinAllowed: (name: string) => ({
    en: `Allowed ${name} to rejoin the school`,
    es: `Permitió que ${name} volviera a unirse a la escuela`,
  }),
} satisfies MessageCatalog;
