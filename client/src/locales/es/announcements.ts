import type { announcements as english } from '../en/announcements';

export const announcements: typeof english = {
  title: 'Anuncios',
  detailTitle: 'Anuncio',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  markAllRead: 'Marcar como leídos',
  showOlder: 'Ver anuncios anteriores',
  olderOffline: 'Necesitas conexión a internet para ver anuncios anteriores.',
  emptyTitle: 'Aún no hay anuncios',
  emptyMessage: 'Aparecerán aquí cuando tu escuela los envíe. Desliza hacia abajo para actualizar.',
  removedTitle: 'Este anuncio ya no está',
  removedMessage: 'Tu escuela lo eliminó.',
  openInbox: 'Ver todos los anuncios',
  linkFailed: 'No se pudo abrir este enlace.',
};
