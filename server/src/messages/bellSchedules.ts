import type { MessageCatalog } from './messageCatalog';

export const bellScheduleMessages = {
  duplicateName: {
    en: 'Another bell schedule has this name.',
    es: 'Ya hay otro horario de timbres con este nombre.',
  },
  duplicatePeriodName: (name: string) => ({
    en: `“${name}” is already used in a bell schedule. Choose another name.`,
    es: `“${name}” ya se usa en un horario de timbres. Elige otro nombre.`,
  }),
  renameMismatch: {
    en: 'The renamed period is not in this bell schedule.',
    es: 'El período que cambió de nombre no está en este horario de timbres.',
  },
  delayedName: (delayMinutes: number) => ({
    en: `${delayMinutes}-minute delay`,
    es: `Retraso de ${delayMinutes} minutos`,
  }),
  created: (name: string) => ({
    en: `Created the bell schedule “${name}”`,
    es: `Creó el horario de timbres “${name}”`,
  }),
  updated: (name: string) => ({
    en: `Edited the bell schedule “${name}”`,
    es: `Editó el horario de timbres “${name}”`,
  }),
  deleted: (name: string) => ({
    en: `Deleted the bell schedule “${name}”`,
    es: `Eliminó el horario de timbres “${name}”`,
  }),
  madeDefault: (name: string) => ({
    en: `Made “${name}” the default bell schedule`,
    es: `Eligió “${name}” como horario de timbres predeterminado`,
  }),
  renamed: (oldName: string, newName: string) => ({
    en: `Renamed “${oldName}” to “${newName}” in all bell schedules and courses`,
    es: `Cambió el nombre de “${oldName}” a “${newName}” en todos los horarios de timbres y cursos`,
  }),
} satisfies MessageCatalog;
