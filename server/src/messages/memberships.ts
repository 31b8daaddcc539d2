import type { MessageCatalog } from './messageCatalog';

export const membershipMessages = {
  unknownJoinCode: {
    en: 'We don’t recognize this code. Check it and try again.',
    es: 'No reconocemos este código. Revísalo e inténtalo de nuevo.',
  },
  expiredCode: { en: 'This code has expired', es: 'Este código ya venció' },
  revokedJoinCode: {
    en: 'The school turned this code off. Ask for a new one.',
    es: 'La escuela desactivó este código. Pide uno nuevo.',
  },
  exhaustedJoinCode: {
    en: 'This code has been used up. Ask the school for a new one.',
    es: 'Este código ya alcanzó su límite de usos. Pide uno nuevo a la escuela.',
  },
  wrongJoinRole: {
    en: 'This code is for a different role. Check your choice, or ask the school for your code.',
    es: 'Este código es para otro rol. Revisa tu elección o pide tu código a la escuela.',
  },
  studentRoleIsExclusive: {
    en: 'A student account can’t have another role in the same school.',
    es: 'Una cuenta de estudiante no puede tener otro rol en la misma escuela.',
  },
  removedMember: {
    en: 'You were removed from this school. Contact the school office.',
    es: 'La escuela te dio de baja. Comunícate con la oficina escolar.',
  },
  lastAdmin: {
    en: 'A school needs at least one admin. Make someone else an admin first.',
    es: 'La escuela necesita al menos un administrador. Primero nombra a otra persona.',
  },
  noRosterRole: {
    en: 'Only students and staff have a claim code.',
    es: 'Solo los estudiantes y el personal tienen un código de activación.',
  },
  studentNumberRequired: { en: 'Enter your student number', es: 'Escribe tu número de estudiante' },
  wrongStudentClaim: {
    en: 'This code and student number don’t match. Check both, or ask the school office.',
    es: 'El código y el número de estudiante no coinciden. Revísalos o pregunta en la oficina escolar.',
  },
  unknownRosterCode: {
    en: 'This code is incorrect or was already used. Check it, or ask the school office.',
    es: 'El código es incorrecto o ya se usó. Revísalo o pregunta en la oficina escolar.',
  },
  inactiveRosterEntry: {
    en: 'This school record is no longer active. Ask the school office.',
    es: 'Este registro escolar ya no está activo. Pregunta en la oficina escolar.',
  },
  rosterEntryTaken: {
    en: 'Another account is already connected to this school record. Ask the school office.',
    es: 'Ya hay otra cuenta conectada a este registro escolar. Pregunta en la oficina escolar.',
  },
  alreadyClaimed: {
    en: 'Your account is already connected to a school record.',
    es: 'Tu cuenta ya está conectada a un registro escolar.',
  },
  parentOnly: {
    en: 'Only a parent can link a student.',
    es: 'Solo una madre, un padre o un tutor puede vincular a un estudiante.',
  },
  alreadyLinked: (studentName: string) => ({
    en: `You are already linked to ${studentName}.`,
    es: `Ya vinculaste a ${studentName}.`,
  }),
  schoolCreated: (schoolName: string) => ({
    en: `Created the school “${schoolName}”`,
    es: `Creó la escuela “${schoolName}”`,
  }),
} satisfies MessageCatalog;
