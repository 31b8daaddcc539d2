import type { bells as english } from '../en/bells';

export const bells: typeof english = {
  title: 'Timbres',
  scheduleName: 'Timbres: {{name}}',
  now: 'Ahora',
  noBells: {
    open: 'La escuela aún no ha agregado los timbres de este día.',
    closed: 'La escuela está cerrada, así que no hay timbres.',
    outOfTerm: 'Este día queda fuera del ciclo escolar, así que no hay timbres.',
    weekend: 'No hay timbres el fin de semana.',
  },
};
