import type { adminIdCards as english } from '../en/adminIdCards';

export const adminIdCards: typeof english = {
  title: 'Credencial',
  states: { valid: 'Válida', notIssued: 'Sin emitir', expired: 'Vencida', revoked: 'Revocada' },
  list: {
    search: 'Buscar por nombre o número',
    withoutPhoto: 'Sin foto',
    importPhotos: 'Importar fotos',
    noMatchesTitle: 'Nadie coincide con este filtro',
    clearFilter: 'Mostrar a todos',
    emptyTitle: 'Aún no hay nadie en la lista',
    emptyMessage: 'Primero agrega estudiantes y docentes; después emite aquí sus credenciales.',
    importRoster: 'Importar una lista',
  },
  card: {
    barcode: 'Código de barras',
    noBarcode: 'Ninguno. Agrega un número a su registro o escribe un valor para el código.',
    inactive: 'Este registro está inactivo. Reactívalo antes de emitir una credencial.',
    openRosterEntry: 'Registro escolar',
  },
  photo: {
    add: 'Agregar una foto',
    change: 'Cambiar foto',
    remove: 'Quitar foto',
    saved: 'Foto guardada',
    removeConfirmation: {
      title: '¿Quitar esta foto?',
      message: 'La credencial de {{name}} quedará sin foto.',
      confirmLabel: 'Quitar',
    },
  },
  form: {
    validThrough: 'Válida hasta',
    barcodeValue: 'Valor del código de barras',
    defaultHint: 'Déjalo vacío para usar su número, {{number}}.',
    noDefaultHint:
      'No tiene un número que sirva como código de barras. Déjalo vacío para una credencial sin código.',
    reissueNotice:
      'Los lectores solo leen el código de barras. Si copiaron la credencial anterior, escribe un valor nuevo aquí y en tu sistema de lectura.',
  },
  issue: { title: 'Emitir credencial', success: 'Credencial emitida' },
  edit: { title: 'Editar credencial', success: 'Guardado' },
  renew: { title: 'Renovar credencial', success: 'Credencial renovada' },
  reissue: { title: 'Volver a emitir', success: 'Credencial emitida de nuevo' },
  revoke: {
    title: 'Revocar credencial',
    success: 'Credencial revocada',
    confirmation: {
      title: '¿Revocar esta credencial?',
      message:
        '{{name}} verá “Credencial no válida”, sin código de barras, la próxima vez que su teléfono se conecte.',
      confirmLabel: 'Revocar',
    },
  },
  delete: {
    title: 'Eliminar credencial',
    confirmation: {
      title: '¿Eliminar esta credencial?',
      message:
        '{{name}} se quedará sin credencial y recibirá una nueva la próxima vez que las emitas para todos. Para bloquearla, mejor déjala revocada.',
      confirmLabel: 'Eliminar',
    },
  },
  issueAll: {
    title: 'Emitir para todos',
    submit: 'Emitir credenciales',
    message:
      'Cada persona de la lista sin credencial recibe una, con su número como código de barras. Las válidas no cambian y las revocadas siguen revocadas.',
    roles: 'Para',
    renewExpired: 'Renovar también las vencidas',
    confirmation: {
      title: '¿Emitir estas credenciales?',
      message: 'Nuevas: {{issuedCount}}\nRenovadas: {{renewedCount}}\nVálidas hasta el {{date}}',
      confirmLabel: 'Emitir',
    },
    nothingToIssue: 'No hay credenciales que emitir ni renovar.',
    success_one: '{{count}} credencial emitida',
    success_other: '{{count}} credenciales emitidas',
    duplicates_one:
      'Se omite a {{count}} persona porque su número está en otra credencial. Búscala en “Sin emitir” y escribe otro valor para su código.',
    duplicates_other:
      'Se omite a {{count}} personas porque sus números están en otras credenciales. Búscalas en “Sin emitir” y escribe otros valores para sus códigos.',
  },
};
