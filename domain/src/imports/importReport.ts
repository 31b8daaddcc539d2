import { z } from 'zod';

import { periodSchema } from '../models/bellSchedule';
import { mappingKindSchema } from './importOptions';

const importEntitySchema = z.enum([
  'students',
  'teachers',
  'courses',
  'enrollments',
  'terms',
  'dayTypes',
  'bellSchedules',
  'calendarDays',
  'events',
  'photos',
]);
export type ImportEntity = z.infer<typeof importEntitySchema>;

export const CHANGE_TYPES = ['created', 'updated', 'removed'] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];

const recordSummarySchema = z.object({
  label: z.string(),
  detail: z.string().optional(),
  startsOn: z.iso.date().optional(),
  endsOn: z.iso.date().optional(),
  periods: z.array(periodSchema).optional(),
});
export type RecordSummary = z.infer<typeof recordSummarySchema>;

/** `records` holds the first few of `count`. */
const recordListSchema = z.object({ count: z.int(), records: z.array(recordSummarySchema) });
export type RecordList = z.infer<typeof recordListSchema>;

const entityChangesSchema = z.object({
  entity: importEntitySchema,
  created: recordListSchema,
  updated: recordListSchema,
  removed: recordListSchema,
});
export type EntityChanges = z.infer<typeof entityChangesSchema>;

const importProblemSchema = z.object({
  file: z.string().optional(),
  row: z.int().optional(),
  column: z.string().optional(),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

/** `problems` holds the first few of `count`. */
const problemListSchema = z.object({ count: z.int(), problems: z.array(importProblemSchema) });
export type ProblemList = z.infer<typeof problemListSchema>;

const importPromptSchema = z.object({
  kind: mappingKindSchema,
  source: z.string(),
  /** The target in effect, or null if the source is unmatched. */
  target: z.string().nullable(),
  options: z.array(z.object({ target: z.string(), label: z.string() })),
});
export type ImportPrompt = z.infer<typeof importPromptSchema>;

export const importReportSchema = z.object({
  /** Only the entities that have changes. Empty if there are errors. */
  changes: z.array(entityChangesSchema),
  /** The active students that a roster does not list. */
  missingStudents: recordListSchema,
  /** Any error prevents the whole import. */
  errors: problemListSchema,
  warnings: problemListSchema,
  prompts: z.array(importPromptSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;
