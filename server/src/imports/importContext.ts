import type { ImportOptions } from '@bellpack/domain/imports/importOptions';

import { MappingRegistry } from './mappingRegistry';
import { ProblemLog } from './problemLog';

/** The state that the readers and planners of one import share. */
export interface ImportContext {
  options: ImportOptions;
  problems: ProblemLog;
  mappings: MappingRegistry;
  /** True if an admin can answer the prompts, as in the app. */
  isInteractive: boolean;
}

export function createImportContext(options: ImportOptions, isInteractive: boolean): ImportContext {
  return {
    options,
    isInteractive,
    problems: new ProblemLog(),
    mappings: new MappingRegistry(options.mappings),
  };
}
