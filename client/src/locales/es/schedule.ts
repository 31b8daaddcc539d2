import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  add: 'Agregar al horario',
  edit: 'Editar horario',
  ownSchedule: 'Mi horario',
  emptyTitle: 'No hay clases esta semana',
  emptyMessage: 'Prueba con otra semana o busca el próximo día de clases en el calendario.',
  openCalendar: 'Abrir el calendario',
  noEntriesMessage: 'Aquí aparecen las clases que te asigne la escuela y las que agregues tú.',
  nothingScheduled: 'Nada programado',
};
