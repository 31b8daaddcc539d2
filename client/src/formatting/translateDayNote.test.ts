import { getTranslator } from '../locales/i18n';
import { translateDayNote } from './translateDayNote';

const spanishTranslator = getTranslator('es');

it('translates the name of a feed holiday', () => {
  expect(translateDayNote('Memorial Day', spanishTranslator)).toBe('Día de los Caídos');
});

it.each(['Presidents Day', 'President’s Day', 'Presidents’ Day'])('recognizes the spelling %s', (note) => {
  expect(translateDayNote(note, spanishTranslator)).toBe('Día de los Presidentes');
});

it.each([
  ['en', 'Christmas Day (observed)'],
  ['es', 'Navidad (feriado trasladado)'],
] as const)('marks a substitute day in %s', (language, expectedText) => {
  expect(translateDayNote('Christmas Day (substitute day)', getTranslator(language))).toBe(expectedText);
});

it('returns any other note unchanged', () => {
  expect(translateDayNote('Teacher workday', spanishTranslator)).toBe('Teacher workday');
});
