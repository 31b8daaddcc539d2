import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import { buildCompactKey } from '../values/matchKeys';
import type { HeaderScorer } from './delimitedSheet';

// Other hints change the meaning, as in "Name (last)" and "Email (parent)".
const FORMAT_HINT_PATTERN =
  /op[tc]ional|required|obligatori|if any|e\.g\.|\b[ap]m\b|h+:mm|yy|aaaa|\d\d|last\W+first|first\W+last|^\((s|[ecmp][sd]?t)\)$/i;
// PowerSchool writes a field's table as `[05]Last_Name`, `[Teachers]Last_Name` or `TEACHERS.Last_Name`.
const TEACHER_TABLE_PATTERN = /^(\[(0?5|teachers)\]|teachers\.)/i;
const TERM_TABLE_PATTERN = /^(\[(13|terms)\]|terms\.)/i;
const SCHOOL_TABLE_PATTERN = /^(\[(39|schools)\]|schools\.)/i;
const OTHER_TABLE_PATTERN =
  /^(\[(\d+|students|courses|sections|cc)\]|(students|courses|sections|cc)\.)(?=\w)/i;

export interface ColumnDefinition<Field extends string> {
  field: Field;
  title: LocalizedText;
  /** The keys of the accepted headers. If a sheet has several of them, the one listed first is used. */
  headerKeys: string[];
}

/** Ignores case, accents, punctuation, a format hint in parentheses and a table prefix such as `[1]`. */
export function buildHeaderKey(header: string): string {
  return buildCompactKey(
    header
      .replace(/\([^()]*\)/g, (hint) => (FORMAT_HINT_PATTERN.test(hint) ? '' : hint))
      .replace(TEACHER_TABLE_PATTERN, 'teacher ')
      .replace(TERM_TABLE_PATTERN, 'term ')
      .replace(SCHOOL_TABLE_PATTERN, 'school ')
      .replace(OTHER_TABLE_PATTERN, '')
      .replace(/_/g, ' ')
      .replace(/#|№|\bn\.?[º°]|\b(no|n[uú]m|nbr|nr)\b/gi, 'number'),
  );
}

/** `synonyms` is a comma-separated list of headers, in order of preference. */
export function defineColumn<Field extends string>(
  field: Field,
  title: LocalizedText,
  synonyms: string,
): ColumnDefinition<Field> {
  return { field, title, headerKeys: [title.en, title.es, ...synonyms.split(',')].map(buildHeaderKey) };
}

/** Defines the columns of a standard format, whose headers are the field names. */
export function defineStandardColumns<const Field extends string>(
  fields: readonly Field[],
  synonyms: Partial<Record<NoInfer<Field>, string>> = {},
): ColumnDefinition<Field>[] {
  return fields.map((field) => defineColumn(field, { en: field, es: field }, synonyms[field] ?? field));
}

/** Scores a row by its known headers. Among rows without any, the one with the most values scores highest. */
export function createHeaderScorer(columns: readonly ColumnDefinition<string>[]): HeaderScorer {
  const knownKeys = new Set(columns.flatMap((column) => column.headerKeys));
  return (cells) => {
    const keys = cells.map(buildHeaderKey).filter((key) => key !== '');
    const knownKeyCount = new Set(keys.filter((key) => knownKeys.has(key))).size;
    return knownKeyCount + keys.length / (keys.length + 1);
  };
}
