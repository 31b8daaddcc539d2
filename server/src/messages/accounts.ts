import { formatCount } from './formatCount';
import type { MessageCatalog } from './messageCatalog';

export const accountMessages = {
  emailTaken: {
    en: 'This address already has an account. Sign in, or reset your password.',
    es: 'Este correo ya tiene una cuenta. Inicia sesión o restablece tu contraseña.',
  },
  wrongCredentials: {
    en: 'The e-mail or password is incorrect.',
    es: 'El correo o la contraseña son incorrectos.',
  },
  wrongPassword: { en: 'This password is incorrect', es: 'La contraseña es incorrecta' },
  invalidEmailCode: {
    en: 'This code is incorrect or has expired. Check it, or ask for a new one.',
    es: 'El código es incorrecto o ya venció. Revísalo o pide uno nuevo.',
  },
  lastAdminWarning: (schoolNames: string[]) => ({
    en: `You are the only admin of ${new Intl.ListFormat('en').format(schoolNames)}. Without your account, nobody can manage it until whoever runs Bellpack for the school adds another admin.`,
    es: `Eres la única persona que administra ${new Intl.ListFormat('es').format(schoolNames)}. Sin tu cuenta, nadie podrá hacerlo hasta que quien opera Bellpack para la escuela agregue a otra.`,
  }),
  rateLimited: (minuteCount: number) => ({
    en: `Too many tries. Try again in ${formatCount(minuteCount, 'minute', 'minutes')}.`,
    es: `Demasiados intentos. Vuelve a intentarlo en ${formatCount(minuteCount, 'minuto', 'minutos')}.`,
  }),
} satisfies MessageCatalog;
