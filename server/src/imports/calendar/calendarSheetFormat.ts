import { defineColumn } from '../sheets/columns';
import type { SheetFormat } from '../sheets/sheetFormat';

export type CalendarField = 'date' | 'dayType' | 'endDate' | 'bellSchedule' | 'note';

export const calendarSheetFormat: SheetFormat<CalendarField> = {
  columns: [
    defineColumn(
      'date',
      { en: 'Date', es: 'Fecha' },
      'start date, calendar date, school date, begin date, from date, dates, first day, start, from, fecha de inicio, inicio, desde',
    ),
    defineColumn(
      'dayType',
      { en: 'Day type', es: 'Tipo de día' },
      'type of day, cycle day, rotation day, letter day, a/b day, day code, rotation, type, tipo, day, día',
    ),
    defineColumn(
      'endDate',
      { en: 'End date', es: 'Fecha final' },
      'to date, last day, end, through, thru, until, to, fecha de fin, fin, hasta',
    ),
    defineColumn(
      'bellSchedule',
      { en: 'Bell schedule', es: 'Horario de timbres' },
      'bell schedule name, schedule, schedule name, bells, bell, horario',
    ),
    defineColumn(
      'note',
      { en: 'Note', es: 'Nota' },
      'notes, comment, comments, description, reason, remarks, notas, comentario, comentarios, descripción',
    ),
  ],
  listRequiredFields: () => ['date', 'dayType'],
};
