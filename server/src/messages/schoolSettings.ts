import type { MessageCatalog } from './messageCatalog';

export const schoolSettingsMessages = {
  updated: { en: 'Edited the school settings', es: 'Editó los ajustes de la escuela' },
  logoChanged: { en: 'Changed the school logo', es: 'Cambió el logotipo de la escuela' },
  logoDeleted: { en: 'Removed the school logo', es: 'Quitó el logotipo de la escuela' },
} satisfies MessageCatalog;
