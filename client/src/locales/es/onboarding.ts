import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  signedInAs: 'Sesión iniciada como {{email}}',
  join: {
    title: 'Únete a una escuela',
    heading: 'Escribe el código de tu escuela',
    message:
      'Tu escuela te da un código de seis caracteres. Si tienes un código QR, escanéalo con la cámara.',
    code: 'Código de acceso',
    role: 'Soy',
    submit: 'Unirme',
    joined: 'Ya eres parte de {{schoolName}}',
  },
  profile: {
    title: 'Configura tu perfil',
    heading: 'Te damos la bienvenida a {{schoolName}}',
    message: 'Solo faltan unos datos.',
    displayName: 'Tu nombre',
    grade: 'Grado',
    submit: 'Terminar',
    skip: 'Continuar sin código',
    skipHint:
      'Aun así verás los timbres, el calendario, los eventos y los clubes. Agrega tu código después en Ajustes.',
  },
  claim: {
    title: 'Código de activación',
    heading: 'Tus clases y tu credencial',
    message:
      'El código de activación conecta esta cuenta con tu registro escolar. Está en la ficha que te dio la oficina.',
    studentNumber: 'Número de estudiante',
    code: 'Código de activación',
    codeHint: '{{length}} caracteres; te lo da la oficina escolar',
    requestCode: 'Recibirlo por correo',
    studentCodeRequested:
      'Si la escuela tiene un correo para este número de estudiante, tu código va en camino. ¿No llega en unos minutos? Pregunta en la oficina escolar.',
    staffCodeRequested:
      'Si la escuela tiene registrado {{email}}, tu código va en camino. ¿No llega en unos minutos? Pregunta en la oficina escolar.',
    submit: 'Conectar',
    claimed: 'Tu registro escolar quedó conectado',
  },
  link: {
    heading: 'Vincula a tus estudiantes',
    code: 'Código de vinculación',
    numberedCode: 'Código de vinculación {{number}}',
    codeHint: 'La oficina escolar te da uno por cada estudiante.',
    addAnother: 'Agregar otro estudiante',
  },
};
