import type { adminClubs as english } from '../en/adminClubs';

export const adminClubs: typeof english = {
  add: 'Agregar un club',
  allMessages: 'Todos los mensajes',
  inactive: 'Inactivo',
  emptyTitle: 'Aún no hay clubes',
  emptyMessage: 'Agrega un club para que los estudiantes lo encuentren, se unan y le escriban a su asesor.',
};
