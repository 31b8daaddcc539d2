import type { MessageCatalog } from './messageCatalog';

export const joinCodeMessages = {
  maxUsesBelowUses: (useCount: number) => ({
    en: `This code has already been used ${useCount} times.`,
    es: `Este código ya se usó ${useCount} veces.`,
  }),
  alreadyRevoked: {
    en: 'This code was revoked. Create a new one instead.',
    es: 'Este código fue revocado. Crea uno nuevo.',
  },
  created: (code: string) => ({
    en: `Created the join code ${code}`,
    es: `Creó el código de acceso ${code}`,
  }),
  updated: (code: string) => ({
    en: `Edited the join code ${code}`,
    es: `Editó el código de acceso ${code}`,
  }),
  revoked: (code: string) => ({
    en: `Revoked the join code ${code}`,
    es: `Revocó el código de acceso ${code}`,
  }),
  deleted: (code: string) => ({
    en: `Deleted the join code ${code}`,
    es: `Eliminó el código de acceso ${code}`,
  }),
} satisfies MessageCatalog;
