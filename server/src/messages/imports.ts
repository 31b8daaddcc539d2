import type { ImportKind } from '@bellpack/domain/imports/importOptions';
import type { ChangeType } from '@bellpack/domain/imports/importReport';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import { formatMessageDate } from './formatMessageDate';
import type { MessageCatalog } from './messageCatalog';

const IMPORT_SUBJECTS: Record<ImportKind, LocalizedText> = {
  roster: { en: 'a roster', es: 'una lista de estudiantes' },
  bells: { en: 'bell schedules', es: 'horarios de timbres' },
  calendar: { en: 'a calendar', es: 'un calendario' },
  photos: { en: 'ID photos', es: 'fotos de credenciales' },
};

export const importMessages = {
  imported: (kind: ImportKind, { created, updated, removed }: Record<ChangeType, number>) => ({
    en: `Imported ${IMPORT_SUBJECTS[kind].en}: ${created} added, ${updated} changed, ${removed} removed`,
    es: `Importó ${IMPORT_SUBJECTS[kind].es}. Altas: ${created}, cambios: ${updated}, bajas: ${removed}`,
  }),
  undatedTerm: (name: string) => ({
    en: `The school has no term “${name}”, and the file gives no dates for it. Its classes show all year until a term of that name is added.`,
    es: `La escuela no tiene el ciclo “${name}” y el archivo no indica sus fechas. Sus clases aparecen todo el año hasta que se agregue un ciclo con ese nombre.`,
  }),
  termDatesRequired: (name: string) => ({
    en: `The term “${name}” has no dates. Under Terms, set its dates, or choose another term or “All year”.`,
    es: `El ciclo “${name}” no tiene fechas. En Ciclos, define sus fechas o elige otro ciclo o “Todo el año”.`,
  }),
  endedTerm: (name: string) => ({
    en: `The school’s term “${name}” is over, so its classes don’t show. Set new dates if the file is for a later one.`,
    es: `El ciclo “${name}” ya terminó, así que sus clases no aparecen. Define fechas nuevas si el archivo es de uno posterior.`,
  }),
  droppedZeros: (name: string, fileNumber: string, rosterNumber: string) => ({
    en: `“${fileNumber}” is read as ${name}’s number “${rosterNumber}”, which differs only in leading zeros.`,
    es: `“${fileNumber}” se lee como el número “${rosterNumber}” de ${name}, que solo difiere en los ceros iniciales.`,
  }),
  replacedName: (rosterName: string, fileName: string) => ({
    en: `This number belongs to ${rosterName}. That school record, with its account and card, is renamed ${fileName}.`,
    es: `Este número pertenece a ${rosterName}. Ese registro, con su cuenta y credencial, pasa a llamarse ${fileName}.`,
  }),
  missingGroup: (title: string, periodLabel: string) => ({
    en: `${periodLabel} is split by group, and “${title}” has none of its groups. Its time isn’t confirmed until you choose one.`,
    es: `${periodLabel} se divide por grupos y “${title}” no tiene ninguno de ellos. Su hora queda sin confirmar hasta que elijas uno.`,
  }),
  missingPeriods: (courseCount: number) => ({
    en: `Courses without a period don’t show in schedules. The file has ${courseCount}.`,
    es: `Los cursos sin período no aparecen en los horarios. El archivo tiene ${courseCount}.`,
  }),
  reopenedDay: (date: string, note: string | null) => ({
    en: `${formatMessageDate(date, 'en')} is now a day off${note ? ` (${note})` : ''}. This import makes it a school day.`,
    es: `Ahora no hay clases el ${formatMessageDate(date, 'es')}${note ? ` (${note})` : ''}. Esta importación lo convierte en día de clases.`,
  }),
  unknownPhotoNumber: (studentNumber: string) => ({
    en: `No student has the number “${studentNumber}”, so this photo is skipped.`,
    es: `Ningún estudiante tiene el número “${studentNumber}”, así que se omite esta foto.`,
  }),
} satisfies MessageCatalog;
