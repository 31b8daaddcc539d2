import type { adminAnnouncements as english } from '../en/adminAnnouncements';

export const adminAnnouncements: typeof english = {
  add: 'Nuevo anuncio',
  editTitle: 'Editar anuncio',
  reportTitle: 'Anuncio',
  search: 'Buscar anuncios',
  emptyTitle: 'Aún no hay anuncios',
  emptyMessage: 'Escribe uno para que llegue al teléfono de estudiantes, padres y personal.',
  states: { draft: 'Borrador', scheduled: 'Programado', sent: 'Enviado', failed: 'Fallido' },
  recipientCount_one: '{{count, number}} persona',
  recipientCount_other: '{{count, number}} personas',
  form: {
    title: 'Título',
    body: 'Mensaje',
    audience: 'Enviar a',
    audienceHint_one: 'Lo recibirá {{count, number}} persona.',
    audienceHint_other: 'Lo recibirán {{count, number}} personas.',
    timing: 'Cuándo',
    timings: { now: 'Ahora', scheduled: 'Después', draft: 'Borrador' },
    sendDate: 'Fecha',
    sendTime: 'Hora',
    submit: { now: 'Enviar ahora', scheduled: 'Programar', draft: 'Guardar borrador' },
    success: { now: 'Anuncio enviado', scheduled: 'Anuncio programado', draft: 'Borrador guardado' },
    confirmTitle: '¿Enviar este anuncio?',
    confirmMessage: 'Para: {{audience}}. No podrás editarlo después de enviarlo.',
    confirmInboxOnlyMessage:
      'Para: {{audience}}. Llegará a su bandeja, pero sus teléfonos no avisarán. No podrás editarlo después de enviarlo.',
  },
  pushSetup: {
    title: 'Las notificaciones no están configuradas',
    all: 'El anuncio aparecerá en la bandeja de Bellpack, pero los teléfonos no avisarán. Pide a quien opera tu servidor de Bellpack que las configure.',
    ios: 'Quienes usan iPhone lo verán en su bandeja de Bellpack, pero no recibirán una notificación. En Android sí llegará.',
    android:
      'Quienes usan Android lo verán en su bandeja de Bellpack, pero no recibirán una notificación. En iPhone sí llegará.',
  },
  report: {
    author: 'De {{name}}',
    audience: 'Destinatarios',
    readCount: 'Leído por {{readCount, number}} de {{recipientCount, number}}',
    notifications: 'Notificaciones',
    deliveryStatuses: {
      delivered: 'Entregadas',
      pending: 'En camino',
      rejected: 'Rechazadas',
      failed: 'Sin entregar',
    },
    deviceCount_one: '{{count, number}} teléfono',
    deviceCount_other: '{{count, number}} teléfonos',
    noDevices: 'No se notificó a ningún teléfono',
    deliveryFooter:
      '“Entregadas” significa que Apple o Google las aceptaron. Quienes desactivaron las notificaciones tienen el anuncio en su bandeja.',
    noDevicesFooter: 'Aun así, todos los destinatarios lo tienen en su bandeja.',
    failedTitle_one: 'No se notificó a {{count, number}} teléfono',
    failedTitle_other: 'No se notificó a {{count, number}} teléfonos',
    failedMessage:
      'El anuncio está en la bandeja de todos. Al reintentar, solo se notifica a los teléfonos que faltan.',
    retry: 'Reintentar',
    retrying: 'Enviando de nuevo',
  },
  cancel: {
    action: 'Cancelar envío',
    title: '¿Cancelar el envío?',
    message: 'Se guardará como borrador.',
    keep: 'Dejar programado',
    success: 'Guardado como borrador',
  },
  delete: {
    action: 'Eliminar anuncio',
    title: '¿Eliminar este anuncio?',
    unpublishedMessage: 'No se enviará.',
    publishedMessage:
      'Se quitará de la bandeja de todos. Las notificaciones que ya llegaron no se pueden retirar.',
  },
};
