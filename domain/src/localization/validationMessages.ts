// Validation text shared by the app's forms and the API's 422 responses.
import type { z } from 'zod';

import type { Language, LocalizedText } from './localizedText';

const commonMessages = {
  required: { en: 'This is required', es: 'Este campo es obligatorio' },
  invalid: { en: 'This is not valid', es: 'Este valor no es válido' },
  invalidEmail: { en: 'Enter a valid e-mail address', es: 'Escribe un correo electrónico válido' },
  chooseOne: { en: 'Choose at least one', es: 'Elige al menos una opción' },
  endAfterStart: { en: 'End must be after start', es: 'El fin debe ser posterior al inicio' },
  endNotBeforeStart: {
    en: 'The last day can’t be before the first',
    es: 'El último día no puede ser anterior al primero',
  },
  unknownTimezone: { en: 'This time zone is not recognized', es: 'No se reconoce esta zona horaria' },
  unsupportedCharacters: {
    en: 'This contains characters that can’t be saved',
    es: 'Contiene caracteres que no se pueden guardar',
  },
} satisfies Record<string, LocalizedText>;

interface RefinementOptions {
  params: { localizedText: LocalizedText };
  path?: string[];
}

/** Builds the options of a zod refinement. `message` is a key of the common messages or the text itself. */
export function buildRefinementOptions(
  message: keyof typeof commonMessages | LocalizedText,
  fieldName?: string,
): RefinementOptions {
  const localizedText = typeof message === 'string' ? commonMessages[message] : message;
  return { params: { localizedText }, ...(fieldName && { path: [fieldName] }) };
}

function describeMinimum(origin: string, minimum: number): LocalizedText {
  if (origin === 'array') return commonMessages.chooseOne;
  if (origin !== 'string') return { en: `Must be at least ${minimum}`, es: `El mínimo es ${minimum}` };
  if (minimum === 1) return commonMessages.required;
  return { en: `Use at least ${minimum} characters`, es: `Usa al menos ${minimum} caracteres` };
}

function describeMaximum(origin: string, maximum: number): LocalizedText {
  if (origin !== 'string') return { en: `Must be at most ${maximum}`, es: `El máximo es ${maximum}` };
  return { en: `Use at most ${maximum} characters`, es: `Usa como máximo ${maximum} caracteres` };
}

function describeIssue(issue: z.core.$ZodRawIssue): LocalizedText {
  if (issue.code === 'custom') return issue.params?.localizedText ?? commonMessages.invalid;
  if (issue.input === undefined || issue.input === null || issue.input === '') return commonMessages.required;
  if (issue.code === 'too_small') return describeMinimum(issue.origin, Number(issue.minimum));
  if (issue.code === 'too_big') return describeMaximum(issue.origin, Number(issue.maximum));
  if (issue.code === 'invalid_format' && issue.format === 'email') return commonMessages.invalidEmail;
  return commonMessages.invalid;
}

/** Returns the zod error map that writes each issue's message in `language`. */
export function createErrorMap(language: Language): z.core.$ZodErrorMap {
  return (issue) => describeIssue(issue)[language];
}
