import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Notificaciones',
  off: 'Notificaciones desactivadas',
  kindOff: 'Desactivado en los ajustes de notificaciones',
  turnOn: 'Activar notificaciones',
  openSettings: 'Abrir Ajustes',
  notNow: 'Ahora no',
  schoolUnavailable: 'Esta notificación es de una escuela que no está disponible en este teléfono.',
  kinds: {
    class_start: 'Inicio de clase',
    class_end: 'Fin de clase',
    club: 'Reuniones de clubes',
    event: 'Eventos',
    announcement: 'Anuncios',
    club_message: 'Mensajes de clubes',
  },
  kindDetails: {
    class_start: 'Elige la anticipación en cada clase',
    class_end: 'En las clases donde lo actives',
    club: '{{clubLeadMinutes}} minutos antes de cada reunión',
    event: '{{eventLeadMinutes}} minutos antes de los eventos que elijas',
    announcement: 'Noticias de tu escuela',
    club_message: 'Preguntas y respuestas sobre un club',
  },
  prompts: {
    request: {
      title: 'Recibe recordatorios y noticias',
      message: 'Bellpack puede avisarte de clases, clubes, eventos y anuncios.',
    },
    denied: {
      title: 'Las notificaciones están desactivadas',
      message:
        'No recibirás recordatorios ni avisos de tu escuela hasta que permitas las notificaciones de Bellpack.',
    },
    exactAlarm: {
      title: 'Recibe tus recordatorios a tiempo',
      message:
        'Android puede retrasar los recordatorios si no permites “Alarmas y recordatorios” para Bellpack.',
    },
  },
  settings: {
    reminders: 'Recordatorios',
    messages: 'Mensajes',
    device: 'En este teléfono',
    nextReminder: 'Próximo recordatorio',
    noReminders: 'Ninguno en los próximos {{dayCount}} días',
    coverage: 'Programados hasta el {{date}}',
    coverageDetail: 'Se agregan más cada vez que abres Bellpack.',
    exactAlarms: 'Alarmas y recordatorios',
    exactAlarmsDetail: 'Permítelo para que Android no retrase los recordatorios.',
    sendTest: 'Enviar un recordatorio de prueba',
    testSent: 'Tu recordatorio de prueba llegará en {{delaySeconds}} segundos',
    refillFailed: 'Tu teléfono no aceptó algunos recordatorios.',
  },
  notifications: {
    startsAt: 'Empieza: {{time}}',
    endsAt: 'Termina: {{time}}',
    allDay: 'Hoy, todo el día',
    refillTitle: 'Abre Bellpack para seguir recibiendo recordatorios',
    refillBody:
      'Ese fue el último recordatorio guardado en este teléfono. Al abrir la app se programan los siguientes.',
    testTitle: 'Recordatorio de prueba',
    testBody: 'Los recordatorios funcionan en este teléfono.',
  },
};
