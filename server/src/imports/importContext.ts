import type { ImportOptions } from '@bellpack/domain/imports/importOptions';

import { MappingRegistry } from './mappingRegistry';
import { ProblemLog } from './problemLog';

/** The state that the readers and planners of one import share. */
export interface ImportContext {
  options: ImportOptions;
  problems: ProblemLog;
  mappings: MappingRegistry;
}

export function createImportContext(options: ImportOptions): ImportContext {
  return { options, problems: new ProblemLog(), mappings: new MappingRegistry(options.mappings) };
}
