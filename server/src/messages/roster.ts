import type { RosterEntryDetail } from '@bellpack/domain/api/roster';
import type { Language, LocalizedText } from '@bellpack/domain/localization/localizedText';

import { formatCount } from './formatCount';
import type { MessageCatalog } from './messageCatalog';

function describeUsages(
  { courses, claimedBy, linkedParents }: RosterEntryDetail,
  language: Language,
): string {
  const usages: LocalizedText[] = [];
  if (courses.length > 0) {
    usages.push({
      en: formatCount(courses.length, 'course', 'courses'),
      es: formatCount(courses.length, 'curso', 'cursos'),
    });
  }
  if (claimedBy) usages.push({ en: 'an account', es: 'una cuenta' });
  if (linkedParents.length > 0) {
    usages.push({
      en: formatCount(linkedParents.length, 'linked parent', 'linked parents'),
      es: formatCount(linkedParents.length, 'padre vinculado', 'padres vinculados'),
    });
  }
  return new Intl.ListFormat(language).format(usages.map((usage) => usage[language]));
}

export const rosterMessages = {
  duplicateNumber: (holderName: string) => ({
    en: `${holderName} already has this number.`,
    es: `${holderName} ya tiene este número.`,
  }),
  duplicateNumberOfInactiveEntry: (holderName: string) => ({
    en: `${holderName}, who is inactive, already has this number.`,
    es: `${holderName}, cuyo registro está inactivo, ya tiene este número.`,
  }),
  numberOnAnotherCard: (holderName: string) => ({
    en: `The ID card of ${holderName} already has this number as its barcode.`,
    es: `La credencial de ${holderName} ya tiene este número como código de barras.`,
  }),
  inUse: (entry: RosterEntryDetail) => ({
    en: `${entry.name} still has ${describeUsages(entry, 'en')}. Deactivate this record before deleting it.`,
    es: `${entry.name} aún tiene ${describeUsages(entry, 'es')}. Desactiva este registro antes de eliminarlo.`,
  }),
  inactive: (name: string) => ({
    en: `${name} is inactive. Reactivate this record first.`,
    es: `El registro de ${name} está inactivo. Reactívalo primero.`,
  }),
  alreadyClaimed: (name: string) => ({
    en: `${name} already has an account. Reset the claim before issuing a new code.`,
    es: `${name} ya tiene una cuenta. Desconéctala antes de generar otro código.`,
  }),
  claimCodeNeedsNumber: {
    en: 'Add a student number first. Students enter it with their claim code.',
    es: 'Primero agrega un número de estudiante. Se escribe junto con el código de activación.',
  },
  linkCodeNeedsStudent: {
    en: 'Parents can be linked only to students.',
    es: 'Los padres solo se pueden vincular con estudiantes.',
  },
  created: (name: string) => ({ en: `Added ${name} to the roster`, es: `Agregó a ${name} a la lista` }),
  updated: (name: string) => ({
    en: `Edited the school record of ${name}`,
    es: `Editó el registro de ${name}`,
  }),
  deactivated: (name: string) => ({ en: `Deactivated ${name}`, es: `Desactivó el registro de ${name}` }),
  reactivated: (name: string) => ({ en: `Reactivated ${name}`, es: `Reactivó el registro de ${name}` }),
  deleted: (name: string) => ({ en: `Deleted ${name} from the roster`, es: `Eliminó a ${name} de la lista` }),
  claimCodeIssued: (name: string) => ({
    en: `Issued a claim code for ${name}`,
    es: `Generó un código de activación para ${name}`,
  }),
  parentLinkCodeIssued: (name: string) => ({
    en: `Issued a linked-student code for ${name}`,
    es: `Generó un código de vinculación para ${name}`,
  }),
  claimReset: (name: string) => ({
    en: `Reset the claim on the school record of ${name}`,
    es: `Desconectó la cuenta del registro de ${name}`,
  }),
  parentUnlinked: (parentName: string, studentName: string) => ({
    en: `Unlinked ${parentName} from ${studentName}`,
    es: `Desvinculó a ${parentName} de ${studentName}`,
  }),
} satisfies MessageCatalog;
