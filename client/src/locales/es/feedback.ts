import type { feedback as english } from '../en/feedback';

export const feedback: typeof english = {
  title: 'Enviar comentarios',
  kind: '¿De qué se trata?',
  bug: {
    kind: 'Reportar un error',
    text: '¿Qué salió mal?',
    placeholder: 'Cuéntanos qué hiciste y qué pasó.',
  },
  feature: {
    kind: 'Pedir una función',
    text: '¿Qué te ayudaría?',
    placeholder: 'Cuéntanos qué te gustaría que hiciera Bellpack.',
  },
  screenshot: {
    add: 'Agregar una captura',
    optional: 'Opcional',
    change: 'Cambiar captura',
    remove: 'Quitar captura',
  },
  disclosure:
    'Esto llega a quienes operan Bellpack, junto con tu correo, la versión de la app ({{appVersion}}) y el modelo de tu dispositivo ({{deviceModel}}). Si tienes dudas sobre tus clases o tu credencial, pregunta en la oficina escolar.',
  sent: 'Enviado. ¡Gracias!',
};
