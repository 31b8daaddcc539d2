import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  title: 'Calendario',
  noSchool: 'Sin clases',
  firstBell: 'Primer timbre: {{time}}',
  dayOff: 'Libre',
  eventCount_one: '{{count}} evento',
  eventCount_other: '{{count}} eventos',
  previous: { day: 'Día anterior', week: 'Semana anterior' },
  next: { day: 'Día siguiente', week: 'Semana siguiente' },
  goToToday: 'Ir a hoy',
  chooseDate: 'Elegir una fecha',
  missingDates: {
    title: 'Faltan datos de estas fechas',
    offline: 'No están guardadas en este teléfono. Conéctate a internet para verlas.',
    day: 'Sin datos',
  },
};
