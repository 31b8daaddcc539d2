import type { adminMembers as english } from '../en/adminMembers';

export const adminMembers: typeof english = {
  list: {
    title: 'Miembros',
    search: 'Buscar por nombre o correo',
    removed: 'Dados de baja',
    emptyTitle: 'Aún no hay nadie',
    emptyMessage: 'Las personas aparecen aquí cuando escriben un código de acceso.',
    openJoinCodes: 'Abrir Códigos de acceso',
    noRemovedTitle: 'No se ha dado de baja a nadie',
  },
  title: 'Miembro',
  emailVerified: 'Correo verificado',
  emailUnverified: 'Correo sin verificar',
  joined: 'Se unió',
  rosterEntry: 'Registro escolar',
  access: 'Acceso',
  promote: 'Dar acceso de administración',
  promoteConfirmation: {
    title: '¿Dar acceso de administración a {{name}}?',
    message:
      '{{email}} verá los registros de todos los estudiantes y podrá cambiar cualquier cosa en la escuela.',
    confirmLabel: 'Dar acceso',
  },
  promoted: '{{name}} ya tiene acceso de administración',
  unverifiedFooter:
    'Para tener acceso de administración, primero debe verificar su correo o escribir un código de activación de docente.',
  demote: 'Quitar acceso de administración',
  demoteConfirmation: {
    title: '¿Quitar el acceso de administración a {{name}}?',
    message: 'Esta cuenta seguirá en la escuela con sus otros roles.',
    confirmLabel: 'Quitar acceso',
  },
  demoteOnlyRoleMessage:
    'Esta cuenta no tiene otro rol, así que saldrá de la escuela. Podrá volver a unirse con un código de acceso.',
  demoted: 'Se quitó el acceso de administración',
  remove: 'Dar de baja de la escuela',
  removeConfirmation: {
    title: '¿Dar de baja a {{name}}?',
    message:
      'Perderá el acceso a la escuela, sus clubes y sus cambios de horario. No podrá volver a unirse con un código a menos que lo permitas.',
    confirmLabel: 'Dar de baja',
  },
  removed: 'Se dio de baja de la escuela',
  removedBanner:
    'La administración dio de baja a esta persona, así que los códigos de acceso no le funcionan.',
  allowRejoin: 'Permitir que vuelva',
  rejoinAllowed: '{{name}} ya puede volver con un código de acceso',
};
