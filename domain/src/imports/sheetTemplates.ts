import type { Language } from '../localization/localizedText';
import type { SheetKind } from './importOptions';
import { encodeUtf8 } from './utf8';

const TEMPLATE_LINES: Record<SheetKind, Record<Language, string[]>> = {
  roster: {
    en: [
      'Student number,Name,Grade,Email,Course,Section,Teacher,Room,Period,Days,Term,Group',
      '100001,Example Student,9,student@example.org,Algebra I,1,Example Teacher,108,1,,,',
      '100001,Example Student,9,student@example.org,Biology,2,Example Teacher,Lab 2,2,A day,,Lunch A',
    ],
    es: [
      'Número de estudiante,Nombre completo,Grado,Correo electrónico,Curso,Sección,Docente,Salón,Período,Días,Ciclo,Grupo',
      '100001,Estudiante de ejemplo,9,estudiante@example.org,Álgebra I,1,Docente de ejemplo,108,1,,,',
      '100001,Estudiante de ejemplo,9,estudiante@example.org,Biología,2,Docente de ejemplo,Lab 2,2,Día A,,Almuerzo A',
    ],
  },
  bells: {
    en: [
      'Schedule,Period,Start,End,Group',
      'Regular,Period 1,8:25 AM,9:55 AM,',
      'Regular,Period 2,11:40 AM,1:10 PM,Lunch A',
      'Regular,Period 2,11:00 AM,12:30 PM,Lunch B',
      'Late start,Period 1,10:00 AM,11:00 AM,',
    ],
    es: [
      'Horario,Período,Inicio,Fin,Grupo',
      'Normal,Período 1,8:25 AM,9:55 AM,',
      'Normal,Período 2,11:40 AM,1:10 PM,Almuerzo A',
      'Normal,Período 2,11:00 AM,12:30 PM,Almuerzo B',
      'Entrada tarde,Período 1,10:00 AM,11:00 AM,',
    ],
  },
  calendar: {
    en: [
      'Date,End date,Day type,Bell schedule,Note',
      '2027-03-18,,A day,Regular,',
      '2027-03-19,,B day,Late start,',
      '2027-03-22,2027-03-26,No school,,Spring break',
    ],
    es: [
      'Fecha,Fecha final,Tipo de día,Horario de timbres,Nota',
      '2027-03-18,,Día A,Normal,',
      '2027-03-19,,Día B,Entrada tarde,',
      '2027-03-22,2027-03-26,Sin clases,,Vacaciones de primavera',
    ],
  },
};

/** Returns a CSV file with example rows. Its BOM makes Excel open and save it as UTF-8. */
export function buildSheetTemplate(kind: SheetKind, language: Language): Uint8Array {
  return encodeUtf8(`\ufeff${TEMPLATE_LINES[kind][language].join('\r\n')}\r\n`);
}
