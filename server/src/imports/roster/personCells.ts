import type { LocalizedText } from '@bellpack/domain/localization/localizedText';
import { MAX_STUDENT_NUMBER_LENGTH } from '@bellpack/domain/models/membership';
import { emailSchema, MAX_NAME_LENGTH } from '@bellpack/domain/models/primitives';

import { quoteValue } from '../problemLog';
import type { TableRow } from '../sheets/tableRow';
import { removeZeroFraction } from '../values/cleanText';
import { parseGrade } from '../values/grades';
import type { ImportedPerson } from './importedRoster';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+e\+?|e\+)\d+$/i;

/** Reads a student number or another identifier, and reports one whose digits a spreadsheet has rounded. */
export function readIdentifier<Field extends string>(row: TableRow<Field>, field: Field): string {
  const text = row.getText(field);
  if (!SCIENTIFIC_NOTATION_PATTERN.test(text)) return removeZeroFraction(text);
  row.addError(field, {
    en: `A spreadsheet shortened this number to ${quoteValue(text)} (scientific notation). Format the column as text and export it again.`,
    es: `Una hoja de cálculo acortó este número a ${quoteValue(text)} (notación científica). Da formato de texto a la columna y vuelve a exportarla.`,
  });
  return text;
}

export function readRequiredIdentifier<Field extends string>(
  row: TableRow<Field>,
  field: Field,
  maxLength?: number,
): string {
  return row.getRequiredText(field, maxLength) && readIdentifier(row, field);
}

export function readStudentNumber<Field extends string>(row: TableRow<Field>, field: Field): string {
  return readRequiredIdentifier(row, field, MAX_STUDENT_NUMBER_LENGTH);
}

/** One of the two parts may be empty. */
export function readSplitName<Field extends string>(
  row: TableRow<Field>,
  firstNameField: Field,
  lastNameField: Field,
): string {
  const firstName = row.getText(firstNameField, MAX_NAME_LENGTH / 2);
  if (firstName === '') return row.getRequiredText(lastNameField, MAX_NAME_LENGTH);
  return `${firstName} ${row.getText(lastNameField, MAX_NAME_LENGTH - firstName.length - 1)}`.trim();
}

export function readGrade<Field extends string>(row: TableRow<Field>, field: Field): number | null {
  const text = row.getText(field);
  if (text === '') return null;
  const grade = parseGrade(text);
  if (grade !== undefined) return grade;
  row.addWarning(field, {
    en: `${quoteValue(text)} isn’t a grade from PK to 13, so it isn’t imported.`,
    es: `${quoteValue(text)} no es un grado de PK a 13, así que no se importa.`,
  });
  return null;
}

export function readEmail<Field extends string>(row: TableRow<Field>, field: Field): string | null {
  const text = row.getText(field);
  if (text === '') return null;
  const email = emailSchema.safeParse(text).data;
  if (email) return email;
  row.addWarning(field, {
    en: `${quoteValue(text)} isn’t an e-mail address, so it isn’t imported.`,
    es: `${quoteValue(text)} no es un correo electrónico, así que no se importa.`,
  });
  return null;
}

export function describeSharedNumber(student: ImportedPerson, otherStudent: { name: string }): LocalizedText {
  const number = quoteValue(student.studentNumber ?? '');
  return {
    en: `${student.name} and ${otherStudent.name} have the same student number, ${number}.`,
    es: `${student.name} y ${otherStudent.name} tienen el mismo número de estudiante, ${number}.`,
  };
}
