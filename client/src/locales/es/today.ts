import type { today as english } from '../en/today';

export const today: typeof english = {
  switchSchool: '{{schoolName}}, cambiar de escuela',
  now: 'Ahora',
  next: 'Sigue',
  until: 'hasta {{time}}',
  ownDay: 'Tu día',
  upNext: 'A continuación',
  laterToday: 'Más tarde',
  activities: 'Clubes y eventos',
  freePeriod: 'Hora libre',
  timeNotConfirmed: 'Hora sin confirmar',
  headlines: { afterSchool: 'Terminaron las clases de hoy', noClasses: 'Hoy no hay clases' },
  noSchoolDays:
    'El próximo día de clases aún no está en el calendario. Aparecerá aquí cuando la escuela lo agregue.',
  noBells: 'Aún no se han agregado los timbres de la escuela.',
  countdown: {
    captions: { start: 'para empezar', end: 'para terminar' },
    spoken: { start: 'empieza en {{duration}}', end: 'termina en {{duration}}' },
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    hours_one: '{{count}} hora',
    hours_other: '{{count}} horas',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
  },
  schoolTimes: {
    title: 'Tu horario de {{title}} no coincide con el de la escuela',
    message: 'Horario de la escuela: {{times}}',
    notScheduled: 'Los timbres de la escuela no incluyen su período este día.',
    action: 'Usar el horario escolar',
    restored: '{{title}} ahora sigue los timbres de la escuela',
  },
  prompts: {
    claim: {
      title: 'Obtén tus clases',
      message: 'Ingresa el código de activación que te dio la escuela o agrega las clases por tu cuenta.',
      action: 'Ingresar código',
      addClass: 'Agregar clase',
    },
    link: {
      title: 'Mira el día de tu hijo o hija',
      message: 'Ingresa el código de vinculación que te dio la escuela para seguir sus clases.',
      action: 'Vincular estudiante',
    },
    setup: {
      title: 'Configura tu escuela',
      message: 'Agrega los timbres, el calendario y las listas, y luego invita a todos.',
      action: 'Ver los pasos',
    },
  },
  detail: {
    title: 'Clase',
    student: 'Estudiante',
    location: 'Lugar',
    teacher: 'Docente',
    meets: 'Cuándo es',
    term: 'Ciclo',
    allYear: 'Todo el año',
    reminders: 'Recordatorios',
    noReminders: 'Sin recordatorios',
    class_start: {
      noLead: 'Al empezar',
      lead_one: '{{count}} minuto antes de empezar',
      lead_other: '{{count}} minutos antes de empezar',
    },
    class_end: {
      noLead: 'Al terminar',
      lead_one: '{{count}} minuto antes de terminar',
      lead_other: '{{count}} minutos antes de terminar',
    },
    notOnDate: 'No hay sesión este día',
    timeNotConfirmed:
      'Este período tiene horas distintas según el grupo, y la escuela no ha indicado cuál sigue esta clase. Pregunta al docente o en la oficina.',
    missingTitle: 'Esta clase ya no está en el horario',
    missingMessage: 'Se eliminó o la escuela cambió el horario.',
  },
};
