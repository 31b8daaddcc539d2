import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { type TermInput, termInputSchema } from '@bellpack/domain/calendar/calendarInputs';
import {
  type ImportMapping,
  importMappingSchema,
  mappingKindSchema,
} from '@bellpack/domain/imports/importOptions';
import {
  type ImportFile,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '@bellpack/domain/imports/importUpload';
import { InvalidArgumentError } from 'commander';

export function collectMapping(value: string, mappings: ImportMapping[] = []): ImportMapping[] {
  const mapping = importMappingSchema.safeParse(
    /^(?<kind>\w+):(?<source>.+)=(?<target>.*)$/.exec(value)?.groups,
  ).data;
  if (mapping) return [...mappings, mapping];
  throw new InvalidArgumentError(
    `Expected KIND:SOURCE=TARGET, with KIND one of ${mappingKindSchema.options.join(', ')}.`,
  );
}

export function collectTerm(value: string, terms: TermInput[] = []): TermInput[] {
  const term = termInputSchema.safeParse(
    /^(?<name>.+)=(?<startsOn>.+)\.\.(?<endsOn>.+)$/.exec(value)?.groups,
  ).data;
  if (term) return [...terms, term];
  throw new InvalidArgumentError('Expected NAME=YYYY-MM-DD..YYYY-MM-DD, with the dates in order.');
}

export async function readImportFiles(paths: readonly string[]): Promise<ImportFile[]> {
  const files: ImportFile[] = [];
  let byteCount = 0;
  for (const path of paths) {
    const stats = await stat(path);
    if (stats.isDirectory()) {
      throw new Error(`${path} is a directory; pass the files in it, or a zip of them`);
    }
    byteCount += stats.size;
    if (byteCount > MAX_IMPORT_BYTES) {
      throw new RangeError(`${path} is too large: the limit for one import is ${MAX_IMPORT_MEGABYTES} MB`);
    }
    files.push({ name: basename(path), bytes: await readFile(path) });
  }
  return files;
}
