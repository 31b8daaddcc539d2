import type { MessageCatalog } from './messageCatalog';

export const slipMessages = {
  noStudents: {
    en: 'There are no students to print slips for. Import a roster, or change the choices above.',
    es: 'No hay estudiantes para imprimir fichas. Importa una lista o cambia las opciones.',
  },
  slipsCreated: (slipCount: number) => ({
    en: `Created sign-up slips (${slipCount})`,
    es: `Creó fichas de registro (${slipCount})`,
  }),
  documentTitle: { en: 'Bellpack sign-up slips', es: 'Fichas de registro de Bellpack' },
  grade: (grade: number) => {
    if (grade < 0) return { en: 'Pre-K', es: 'Prekínder' };
    return grade === 0
      ? { en: 'Kindergarten', es: 'Kínder' }
      : { en: `Grade ${grade}`, es: `${grade}.º grado` };
  },
  studentHeading: { en: 'For the student', es: 'Para el estudiante' },
  studentInstructions: {
    en: 'Install Bellpack, then scan this with your phone’s camera or type the codes.',
    es: 'Instala Bellpack y escanea esto con la cámara, o escribe los códigos.',
  },
  alreadyClaimed: { en: 'This student has already signed up.', es: 'Este estudiante ya se registró.' },
  noStudentNumber: {
    en: 'Ask the school office for a student number and a new slip.',
    es: 'Pide en la oficina de la escuela un número de estudiante y una ficha nueva.',
  },
  parentHeading: { en: 'For parents and guardians', es: 'Para padres y tutores' },
  parentInstructions: {
    en: 'Install Bellpack and join as a parent. Each adult uses one linked-student code.',
    es: 'Instala Bellpack y únete como padre o madre. Cada adulto usa un código de vinculación.',
  },
  joinCode: { en: 'Join code', es: 'Código de acceso' },
  studentNumber: { en: 'Student number', es: 'Número de estudiante' },
  claimCode: { en: 'Claim code', es: 'Código de activación' },
  parentLinkCode: { en: 'Linked-student code', es: 'Código de vinculación' },
  footer: (expirationDate: string) => ({
    en: `Keep this slip private. Use it before ${expirationDate}.`,
    es: `No compartas esta ficha. Úsala antes del ${expirationDate}.`,
  }),
} satisfies MessageCatalog;
