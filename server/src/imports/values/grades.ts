import { MAX_GRADE, MIN_GRADE } from '@bellpack/domain/models/membership';

import { buildLabelKey } from './labels';

const NAMED_GRADES: [RegExp, number][] = [
  [/^((pk|prek|tk)\d?|pr|ps|prekinder(garten)?|preschool|preescolar|transitionalkindergarten)$/, -1],
  [/^(k|0k|kg|kn|kf|kinder|kindergarten)$/, 0],
  [/^(freshm[ae]n|fr)$/, 9],
  [/^(sophomore|soph|so)$/, 10],
  [/^(junior|jr)$/, 11],
  [/^(senior|sr)$/, 12],
];

/** Returns undefined unless `text` is one grade from MIN_GRADE to MAX_GRADE. */
export function parseGrade(text: string): number | undefined {
  const key = buildLabelKey('grade', text);
  if (key === '') return undefined;
  const namedGrade = NAMED_GRADES.find(([pattern]) => pattern.test(key.replaceAll(' ', '')));
  if (namedGrade) return namedGrade[1];
  const grade = Number.isNaN(Number(text)) ? Number(key) : Number(text);
  return Number.isInteger(grade) && grade >= MIN_GRADE && grade <= MAX_GRADE ? grade : undefined;
}
