import type { idCard as english } from '../en/idCard';

export const idCard: typeof english = {
  staff: 'Personal',
  photo: 'Foto de {{name}}',
  validThrough: 'Válida hasta el {{date}}',
  number: { student: 'Número de estudiante {{number}}', teacher: 'Número de empleado {{number}}' },
  barcode: {
    title: 'Código de barras',
    label: 'Código de barras {{value}}',
    hint: 'Muestra el código de barras en pantalla completa',
    tooNarrow: 'Toca para ampliarlo antes de escanear',
  },
  noBarcode: {
    title: 'Aún sin código de barras',
    student: 'La escuela no tiene tu número de estudiante. Pide en la oficina escolar que lo agreguen.',
    teacher: 'La escuela no tiene tu número de empleado. Pide en la oficina escolar que lo agreguen.',
    unsupportedNumber:
      'Tu número no se puede mostrar como código de barras. Pide en la oficina escolar que le asignen uno a tu credencial.',
  },
  notValid: {
    title: 'Credencial no válida',
    revoked: 'La escuela revocó esta credencial. Pide una nueva en la oficina escolar.',
    expired: 'Fue válida hasta el {{date}}. Pide en la oficina escolar que la renueven.',
  },
  unclaimed: {
    title: 'Obtén tu credencial',
    message: 'Escribe el código de activación de la oficina escolar para conectar tu registro.',
    action: 'Escribir el código',
  },
  notIssued: {
    title: 'Aún no tienes credencial',
    message: 'Aparecerá aquí cuando tu escuela la emita. Si la necesitas ya, pregunta en la oficina escolar.',
  },
  helplines: {
    title: '¿Necesitas hablar?',
    sendText: 'Enviar un mensaje a {{name}}',
    unavailable: 'No se pudo abrir. Comunícate al {{phoneNumber}} desde cualquier teléfono.',
  },
};
