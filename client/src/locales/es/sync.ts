import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  connectionNeeded: 'Necesitas conexión a internet para esto. Revísala e inténtalo de nuevo.',
  storageFailed: 'No se pudo guardar en tu teléfono. Libera espacio e inténtalo de nuevo.',
  unexpectedError: 'Algo salió mal. Inténtalo de nuevo.',
  editRefused: 'Uno de tus cambios no se guardó. {{reason}}',
};
