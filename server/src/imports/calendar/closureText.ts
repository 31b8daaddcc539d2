export const NO_SCHOOL_OPTION = { target: 'No school', label: { en: 'No school', es: 'Sin clases' } };

const CLOSURE_PATTERN =
  /^(no[ _-]?school( day| for students)?|no class(es)?|(school )?closed|holiday|sin clases?|no hay (clases?|escuela)|cerrad[oa]|feriado)[.!]?(?: ?[-–—:,(/] ?(?<reason>.+?)\)?)?$/i;
/** A reason such as "seniors only" means that school is open for others. */
const PARTIAL_CLOSURE_PATTERN =
  /\b(only|except|half|[ap]m|after|grades?|p?k|kindergarten|seniors|freshmen|elementary|solo|excepto|grados?)\b/i;
const CLOSURE_KEYWORD_PATTERN =
  /no[ -]school|no class|no students|non-student|closed|holiday|break|vacation|recess|in-?service|work ?day|snow day|day off|weekend|sin clase|vacaciones|feriado/i;

/** Parses a Day type of "No school", or "No school - Labor Day". Returns null for any other day type. */
export function parseClosure(text: string): { reason: string | undefined } | null {
  const match = CLOSURE_PATTERN.exec(text);
  const reason = match?.groups?.reason;
  return match && !PARTIAL_CLOSURE_PATTERN.test(reason ?? '') ? { reason } : null;
}

/** True for a day type such as "Winter break", which never closes school but causes a warning. */
export function hasClosureKeyword(text: string): boolean {
  return CLOSURE_KEYWORD_PATTERN.test(text);
}
