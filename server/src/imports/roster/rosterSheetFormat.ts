import { defineColumn } from '../sheets/columns';
import type { SheetFormat } from '../sheets/sheetFormat';

const columns = [
  defineColumn(
    'studentNumber',
    { en: 'Student number', es: 'Número de estudiante' },
    'student id number, student id, local id, local student id, perm id, permanent id, sis id, stu id, pupil number, pupil id, id number, id, number, número del estudiante, número de alumno, no. de estudiante, id de estudiante, id del estudiante, matrícula, número',
  ),
  defineColumn(
    'name',
    { en: 'Name', es: 'Nombre completo' },
    'student name, full name, student full name, last first, student, pupil, pupil name, nombre del estudiante, nombre del alumno, estudiante, alumno',
  ),
  defineColumn(
    'firstName',
    { en: 'First name', es: 'Nombre' },
    'student first name, legal first name, given name, name first, first, fname, forename, nombres, primer nombre',
  ),
  defineColumn(
    'lastName',
    { en: 'Last name', es: 'Apellidos' },
    'student last name, legal last name, family name, name last, last, lname, surname, apellido',
  ),
  defineColumn(
    'grade',
    { en: 'Grade', es: 'Grado' },
    'grade level, student grade, current grade, gr, grd, year level, year group, nivel',
  ),
  defineColumn(
    'email',
    { en: 'Email', es: 'Correo electrónico' },
    'student email, student email address, email address, school email, mail, correo',
  ),
  defineColumn(
    'course',
    { en: 'Course', es: 'Curso' },
    'course name, course title, class name, class title, course description, subject, class, nombre del curso, materia, asignatura, clase',
  ),
  defineColumn(
    'section',
    { en: 'Section', es: 'Sección' },
    'section number, section id, section code, sec, sect',
  ),
  defineColumn(
    'teacher',
    { en: 'Teacher', es: 'Docente' },
    'teacher name, teachers, primary teacher, instructor, instructor name, staff name, teacher last first, teacher last name, maestro, maestra, profesor, profesora',
  ),
  defineColumn(
    'room',
    { en: 'Room', es: 'Salón' },
    'room number, room name, classroom, rm, location, aula, sala',
  ),
  defineColumn(
    'period',
    { en: 'Period', es: 'Período' },
    'expression, periods, class period, period number, period name, exp, per, pd, block, hour, bloque',
  ),
  defineColumn(
    'days',
    { en: 'Days', es: 'Días' },
    'day, day type, day types, meeting days, cycle day, cycle days, rotation, día, tipo de día',
  ),
  defineColumn(
    'term',
    { en: 'Term', es: 'Ciclo' },
    'term name, term abbreviation, terms, semester, trimester, quarter, marking period, sem, semestre, trimestre, período académico',
  ),
  defineColumn(
    'group',
    { en: 'Group', es: 'Grupo' },
    'period group, lunch group, lunch wave, lunch, wave, almuerzo',
  ),
  defineColumn(
    'termStart',
    { en: 'Term start', es: 'Inicio del ciclo' },
    'term start date, term begin date, term first day',
  ),
  defineColumn('termEnd', { en: 'Term end', es: 'Fin del ciclo' }, 'term end date, term last day'),
  defineColumn(
    'school',
    { en: 'School', es: 'Escuela' },
    'school name, school code, school id, school number, school sis id, campus',
  ),
];

export type RosterField = (typeof columns)[number]['field'];

export const rosterSheetFormat: SheetFormat<RosterField> = {
  columns,
  listRequiredFields({ columnIndexes, headers }) {
    const firstNameIndex = columnIndexes.get('firstName');
    if (firstNameIndex === undefined) {
      return [
        'studentNumber',
        columnIndexes.has('lastName') && !columnIndexes.has('name') ? 'firstName' : 'name',
      ];
    }
    // "Nombre" is the first name beside "Apellidos", and the whole name otherwise.
    const hasWholeName = columnIndexes.has('name') || headers[firstNameIndex]?.toLowerCase() === 'nombre';
    return hasWholeName ? ['studentNumber'] : ['studentNumber', 'lastName'];
  },
};
