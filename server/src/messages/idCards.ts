import type { BulkIssueResult } from '@bellpack/domain/api/idCards';

import type { MessageCatalog } from './messageCatalog';

export const idCardMessages = {
  duplicateBarcode: (holderName: string) => ({
    en: `The card of ${holderName} already has this barcode. Enter another value.`,
    es: `La credencial de ${holderName} ya tiene este código de barras. Escribe otro valor.`,
  }),
  issued: (name: string) => ({ en: `Issued an ID card to ${name}`, es: `Emitió la credencial de ${name}` }),
  issuedAll: ({ issuedCount, renewedCount }: BulkIssueResult) => ({
    en: `Issued ID cards (new: ${issuedCount}, renewed: ${renewedCount})`,
    es: `Emitió credenciales (nuevas: ${issuedCount}, renovadas: ${renewedCount})`,
  }),
  updated: (name: string) => ({ en: `Edited the ID card of ${name}`, es: `Editó la credencial de ${name}` }),
  revoked: (name: string) => ({
    en: `Revoked the ID card of ${name}`,
    es: `Revocó la credencial de ${name}`,
  }),
  reissued: (name: string) => ({
    en: `Reissued the ID card of ${name}`,
    es: `Volvió a emitir la credencial de ${name}`,
  }),
  deleted: (name: string) => ({
    en: `Deleted the ID card of ${name}`,
    es: `Eliminó la credencial de ${name}`,
  }),
  photoChanged: (name: string) => ({ en: `Changed the photo of ${name}`, es: `Cambió la foto de ${name}` }),
  photoDeleted: (name: string) => ({ en: `Removed the photo of ${name}`, es: `Quitó la foto de ${name}` }),
} satisfies MessageCatalog;
