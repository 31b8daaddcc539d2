import { defineColumn } from '../sheets/columns';
import type { SheetFormat } from '../sheets/sheetFormat';

export type BellField = 'schedule' | 'period' | 'start' | 'end' | 'group';

export const bellSheetFormat: SheetFormat<BellField> = {
  columns: [
    defineColumn(
      'schedule',
      { en: 'Schedule', es: 'Horario' },
      'schedule name, bell schedule, bell schedule name, schedule type, bells, day type, horario de timbres, nombre del horario, tipo de día',
    ),
    defineColumn(
      'period',
      { en: 'Period', es: 'Período' },
      'period name, period label, class period, period number, label, block, per, pd, hour, name, bloque',
    ),
    defineColumn(
      'start',
      { en: 'Start', es: 'Inicio' },
      'start time, starts, starts at, starting time, begin, begins, begin time, time in, from, hora de inicio, hora inicio, comienzo, empieza, desde, entrada',
    ),
    defineColumn(
      'end',
      { en: 'End', es: 'Fin' },
      'end time, ends, ends at, ending time, finish, finish time, stop, stop time, time out, to, until, hora de fin, hora fin, hora final, final, termina, hasta, salida',
    ),
    defineColumn(
      'group',
      { en: 'Group', es: 'Grupo' },
      'period group, lunch group, lunch wave, lunch, wave, almuerzo, turno',
    ),
  ],
  listRequiredFields: () => ['schedule', 'period', 'start', 'end'],
};
