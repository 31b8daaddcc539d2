import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Bellpack',
  tagline: 'Tu día escolar en un solo lugar',
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Al menos {{minLength}} caracteres',
  signIn: {
    title: 'Iniciar sesión',
    forgotPassword: '¿Olvidaste tu contraseña?',
    newUser: '¿Primera vez en Bellpack?',
    createAccount: 'Crea una cuenta',
    sessionEnded: 'Tu sesión terminó. Vuelve a iniciarla para seguir donde estabas.',
  },
  signUp: {
    title: 'Crear cuenta',
    heading: 'Te damos la bienvenida',
    message: 'Crea tu cuenta y luego únete a tu escuela con el código que te dio.',
    emailHint: 'Aquí te enviaremos un código si olvidas tu contraseña.',
    privacy: 'Cómo protegemos tu privacidad',
  },
  reset: {
    title: 'Restablecer contraseña',
    heading: '¿Olvidaste tu contraseña?',
    message: 'Escribe tu correo y te enviaremos un código para elegir una nueva.',
    codeMessage: 'Si {{email}} tiene una cuenta, le enviamos un código.',
    submit: 'Guardar e iniciar sesión',
  },
  emailCode: {
    heading: 'Revisa tu correo',
    label: 'Código del correo',
    hint: 'Es válido por {{minuteCount}} minutos. Revisa también el correo no deseado.',
    send: 'Enviar código',
    resend: 'Enviar otro código',
    resent: 'Te estamos enviando otro código',
  },
};
