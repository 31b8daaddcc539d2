import type { adminJoinCodes as english } from '../en/adminJoinCodes';

export const adminJoinCodes: typeof english = {
  title: 'Código de acceso',
  add: 'Nuevo código de acceso',
  edit: 'Editar código de acceso',
  create: 'Crear código',
  search: 'Buscar códigos',
  emptyTitle: 'Aún no hay códigos de acceso',
  emptyMessage: 'Estudiantes, padres y docentes necesitan un código de su rol para unirse a la escuela.',
  role: '¿Para quién es?',
  audiences: {
    student: 'Para estudiantes',
    parent: 'Para padres',
    teacher: 'Para docentes',
  },
  validThrough: 'Válido hasta',
  validThroughHint: 'El código funciona hasta el final de este día, en la hora de la escuela.',
  maxUses: 'Máximo de usos',
  maxUsesHint: 'Cada persona que se une cuenta como un uso.',
  uses: 'Usos',
  useCount: '{{uses}} de {{maxUses}}',
  usedCount: '{{uses}} de {{maxUses}} usos',
  through: 'Hasta el {{date}}',
  statuses: {
    expired: 'Vencido',
    exhausted: 'Agotado',
    revoked: 'Revocado',
  },
  statusMessages: {
    expired: 'Elige una fecha posterior para que este código vuelva a funcionar.',
    exhausted: 'Aumenta el máximo de usos para que este código vuelva a funcionar.',
    revoked: 'Ya nadie puede unirse con este código.',
  },
  scanHint: 'Escanéalo con la cámara del teléfono o escribe el código en Bellpack.',
  qrCode: 'Código QR para unirse a la escuela',
  shareText:
    'Únete a {{schoolName}} en Bellpack. Elige “{{role}}” y escribe el código {{code}}, o abre {{link}}',
  revoke: 'Revocar código',
  revokeConfirmation: {
    title: '¿Revocar {{code}}?',
    message:
      'Dejará de funcionar para siempre, también en las fichas impresas. Quienes ya se unieron seguirán en la escuela.',
    confirmLabel: 'Revocar',
  },
  revoked: 'Código revocado',
  delete: 'Eliminar código',
  deleteConfirmation: {
    title: '¿Eliminar {{code}}?',
    message:
      'Desaparecerá de esta lista y ya no funcionará, tampoco en las fichas impresas. Quienes ya se unieron seguirán en la escuela.',
    confirmLabel: 'Eliminar',
  },
};
