import type { adminEvents as english } from '../en/adminEvents';

export const adminEvents: typeof english = {
  add: 'Agregar un evento',
  import: 'Importar un calendario',
  search: 'Buscar eventos',
  upcoming: {
    label: 'Próximos',
    emptyTitle: 'No hay eventos próximos',
    emptyMessage: 'Agrega un evento o importa el archivo de calendario de tu escuela.',
  },
  past: {
    label: 'Pasados',
    emptyTitle: 'No hay eventos pasados',
    emptyMessage: 'Los eventos pasan aquí cuando terminan.',
  },
  form: {
    newTitle: 'Nuevo evento',
    editTitle: 'Editar evento',
    imported:
      'Este evento viene de un archivo de calendario. Si lo importas de nuevo, se restablece todo menos quién lo ve.',
    title: 'Título',
    location: 'Lugar',
    optional: 'Opcional',
    startsOn: 'Fecha de inicio',
    start: 'Hora de inicio',
    endsOn: 'Fecha de fin',
    end: 'Hora de fin',
    audience: 'Quién lo ve',
    description: 'Descripción',
    delete: 'Eliminar evento',
    deleteMessage: 'Se quitará para todos, junto con sus recordatorios. No se enviará ningún aviso.',
  },
};
