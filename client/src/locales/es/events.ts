import type { events as english } from '../en/events';

export const events: typeof english = {
  list: {
    emptyTitle: 'No hay eventos próximos',
    emptyMessage: 'Aparecerán aquí cuando tu escuela los agregue. Desliza hacia abajo para actualizar.',
    showLater: 'Ver eventos posteriores',
    shownThrough: 'Se muestran los eventos hasta el {{date}}',
  },
  timing: {
    dayOfEvent: 'Día {{dayNumber}} de {{dayCount}}',
    from: 'Empieza: {{time}}',
    until: 'Termina: {{time}}',
  },
  detail: {
    title: 'Evento',
    about: 'Descripción',
    audience: 'Para quién es',
    ended: 'Este evento ya terminó.',
    remind: 'Recordatorio',
    timedHint: '{{minuteCount}} minutos antes de que empiece',
    allDayHint: 'A las {{time}} del día en que empieza',
    noSchool: 'El {{date}} no hay clases, así que no se enviará ningún recordatorio.',
    addToCalendar: 'Agregar a mi calendario',
    added: 'Se agregó a tu calendario',
    permissionTitle: 'Sin acceso al calendario',
    permissionMessage: 'Permite que Bellpack use tu calendario en Ajustes e inténtalo de nuevo.',
    openSettings: 'Abrir Ajustes',
    missingTitle: 'Este evento ya no aparece',
    missingMessage: 'Puede que se haya cancelado o cambiado de fecha. Revisa la lista de eventos.',
  },
};
