import type { CalendarDate, DateRange } from '@bellpack/domain/time/calendarDate';

import { formatMessageDate, formatMessageDateRange } from './formatMessageDate';
import type { MessageCatalog } from './messageCatalog';

export const calendarMessages = {
  noDaysToChange: {
    en: 'These dates have no school day to change.',
    es: 'En estas fechas no hay ningún día de clases que cambiar.',
  },
  notSchoolDay: { en: 'There is already no school on this date.', es: 'Esta fecha ya es un día sin clases.' },
  noBellsToDelay: {
    en: 'This date has no bells to delay. Add a bell schedule first.',
    es: 'Esta fecha no tiene timbres que retrasar. Primero agrega un horario de timbres.',
  },
  delayTooLong: {
    en: 'This delay leaves too little of the day.',
    es: 'Con este retraso queda muy poco tiempo de clases.',
  },
  edited: (range: DateRange) => ({
    en: `Edited the calendar for ${formatMessageDateRange(range, 'en')}`,
    es: `Editó el calendario: ${formatMessageDateRange(range, 'es')}`,
  }),
  markedNoSchool: (range: DateRange) => ({
    en: `Marked ${formatMessageDateRange(range, 'en')} as no school`,
    es: `Marcó sin clases: ${formatMessageDateRange(range, 'es')}`,
  }),
  cleared: (range: DateRange) => ({
    en: `Reset the calendar for ${formatMessageDateRange(range, 'en')}`,
    es: `Restableció el calendario: ${formatMessageDateRange(range, 'es')}`,
  }),
  filled: (range: DateRange) => ({
    en: `Filled the calendar for ${formatMessageDateRange(range, 'en')}`,
    es: `Llenó el calendario: ${formatMessageDateRange(range, 'es')}`,
  }),
  closed: (date: CalendarDate, isRotationShifted: boolean) => ({
    en: `Closed school on ${formatMessageDate(date, 'en')}${isRotationShifted ? ' and shifted the rotation' : ''}`,
    es: `Cerró la escuela el ${formatMessageDate(date, 'es')}${isRotationShifted ? ' y movió la rotación' : ''}`,
  }),
  delayed: (date: CalendarDate) => ({
    en: `Delayed the start on ${formatMessageDate(date, 'en')}`,
    es: `Retrasó la entrada el ${formatMessageDate(date, 'es')}`,
  }),
} satisfies MessageCatalog;

export const termMessages = {
  created: (name: string) => ({ en: `Created the term “${name}”`, es: `Creó el ciclo “${name}”` }),
  updated: (name: string) => ({ en: `Edited the term “${name}”`, es: `Editó el ciclo “${name}”` }),
  deleted: (name: string) => ({ en: `Deleted the term “${name}”`, es: `Eliminó el ciclo “${name}”` }),
} satisfies MessageCatalog;

export const dayTypeMessages = {
  duplicateName: { en: 'Another day type has this name.', es: 'Ya hay otro tipo de día con este nombre.' },
  tooMany: (maxCount: number) => ({
    en: `A school can have at most ${maxCount} day types.`,
    es: `Una escuela puede tener como máximo ${maxCount} tipos de día.`,
  }),
  unknown: (name: string) => ({
    en: `The day type “${name}” was renamed or deleted.`,
    es: `El tipo de día “${name}” cambió de nombre o se eliminó.`,
  }),
  created: (name: string) => ({ en: `Created the day type “${name}”`, es: `Creó el tipo de día “${name}”` }),
  renamed: (oldName: string, newName: string) => ({
    en: `Renamed the day type “${oldName}” to “${newName}”`,
    es: `Cambió el nombre del tipo de día “${oldName}” a “${newName}”`,
  }),
  madeDefault: (name: string) => ({
    en: `Made “${name}” the default day type`,
    es: `Eligió “${name}” como tipo de día predeterminado`,
  }),
  deleted: (name: string) => ({
    en: `Deleted the day type “${name}”`,
    es: `Eliminó el tipo de día “${name}”`,
  }),
} satisfies MessageCatalog;
