import { EMAIL_CODE_LIFETIME_MINUTES } from '@bellpack/domain/api/auth';

import type { MessageCatalog } from './messageCatalog';

export const accountMailMessages = {
  passwordResetSubject: { en: 'Reset your Bellpack password', es: 'Restablece tu contraseña de Bellpack' },
  passwordResetText: (code: string) => ({
    en: `Enter this code in Bellpack to choose a new password:\n\n${code}\n\nIt works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this message: your password stays the same.`,
    es: `Escribe este código en Bellpack para elegir una contraseña nueva:\n\n${code}\n\nEs válido por ${EMAIL_CODE_LIFETIME_MINUTES} minutos. Si no lo pediste, ignora este mensaje: tu contraseña no cambiará.`,
  }),
  emailVerificationSubject: { en: 'Verify your e-mail for Bellpack', es: 'Verifica tu correo en Bellpack' },
  emailVerificationText: (code: string) => ({
    en: `Enter this code in Bellpack to verify your e-mail address:\n\n${code}\n\nIt works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don’t share it. If you didn’t ask for it, ignore this message.`,
    es: `Escribe este código en Bellpack para verificar tu correo:\n\n${code}\n\nEs válido por ${EMAIL_CODE_LIFETIME_MINUTES} minutos. No lo compartas. Si no lo pediste, ignora este mensaje.`,
  }),
  claimCodeSubject: (schoolName: string) => ({
    en: `Your claim code for ${schoolName}`,
    es: `Tu código de activación de ${schoolName}`,
  }),
  claimCodeText: (rosterName: string, code: string) => ({
    en: `This is the Bellpack claim code for ${rosterName}:\n\n${code}\n\nIt opens your classes and ID card, so don’t share it. If you didn’t ask for it, ignore this message.`,
    es: `Este es el código de activación de Bellpack de ${rosterName}:\n\n${code}\n\nDa acceso a tus clases y a tu credencial, así que no lo compartas. Si no lo pediste, ignora este mensaje.`,
  }),
  adminInvitationSubject: (schoolName: string) => ({
    en: `You are an admin of ${schoolName} on Bellpack`,
    es: `Ya administras ${schoolName} en Bellpack`,
  }),
  adminSignInText: (schoolName: string, email: string) => ({
    en: `You can now manage ${schoolName} in Bellpack.\n\nOpen the app and sign in as ${email}. The admin console is under More.`,
    es: `Ya puedes administrar ${schoolName} en Bellpack.\n\nAbre la app e inicia sesión con ${email}. Encontrarás “Administración” en la pestaña “Más”.`,
  }),
  adminSetPasswordText: (schoolName: string, email: string) => ({
    en: `You can now manage ${schoolName} in Bellpack. First, reset your password:\n\n1. Open the app and tap “Forgot password?”\n2. Enter ${email}\n3. Enter the code that we send you, and choose a password.\n\nThe admin console is under More.`,
    es: `Ya puedes administrar ${schoolName} en Bellpack. Primero, restablece tu contraseña:\n\n1. Abre la app y toca “¿Olvidaste tu contraseña?”\n2. Escribe ${email}\n3. Escribe el código que te enviemos y elige una contraseña.\n\nEncontrarás “Administración” en la pestaña “Más”.`,
  }),
} satisfies MessageCatalog;
