import { z } from 'zod';

import { type TermInput, termInputSchema } from '../calendar/calendarInputs';
import { createTextSchema } from '../models/primitives';

export const importKindSchema = z.enum(['roster', 'bells', 'calendar', 'photos']);
export type ImportKind = z.infer<typeof importKindSchema>;

export type SheetKind = Exclude<ImportKind, 'photos'>;

export const mappingKindSchema = z.enum([
  'sourceSchool',
  'studentNumberColumn',
  'dateOrder',
  'column',
  'period',
  'day',
  'group',
  'term',
  'bellSchedule',
  'allDayTitle',
]);
export type MappingKind = z.infer<typeof mappingKindSchema>;

/** Maps a source to nothing: an ignored column, every day, all year, or an entry that stays an event. */
export const NO_TARGET = '';

export const importMappingSchema = z.object({
  kind: mappingKindSchema,
  /** The text in the file. Empty for the kinds that apply to the whole import. */
  source: createTextSchema(0, 300),
  target: createTextSchema(0, 300),
});
export type ImportMapping = z.infer<typeof importMappingSchema>;

export const importOptionsSchema = z.object({
  mappings: z.array(importMappingSchema).max(2000),
  /** Dates for the terms that a roster names without dates. */
  terms: z.array(termInputSchema).max(100),
  shouldDeactivateMissing: z.boolean(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  mappings: [],
  terms: [],
  shouldDeactivateMissing: false,
};

type MappingSource = Pick<ImportMapping, 'kind' | 'source'>;

export function findMapping(
  options: ImportOptions,
  { kind, source }: MappingSource,
): ImportMapping | undefined {
  return options.mappings.find((mapping) => mapping.kind === kind && mapping.source === source);
}

/** A term has either a mapping or dates, so both are cleared. */
function clearSource(options: ImportOptions, { kind, source }: MappingSource): ImportOptions {
  const clearedMapping = findMapping(options, { kind, source });
  return {
    ...options,
    mappings: options.mappings.filter((mapping) => mapping !== clearedMapping),
    terms: options.terms.filter((term) => kind !== 'term' || term.name !== source),
  };
}

export function setMapping(options: ImportOptions, mapping: ImportMapping): ImportOptions {
  const clearedOptions = clearSource(options, mapping);
  return { ...clearedOptions, mappings: [...clearedOptions.mappings, mapping] };
}

export function setTermDates(options: ImportOptions, term: TermInput): ImportOptions {
  const clearedOptions = clearSource(options, { kind: 'term', source: term.name });
  return { ...clearedOptions, terms: [...clearedOptions.terms, term] };
}
