import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import { truncateText } from './values/cleanText';

const MAX_LISTED_PROBLEM_COUNT = 100;
const MAX_QUOTED_LENGTH = 60;

export interface ProblemLocation {
  file?: string;
  /** The 1-based row of a sheet, or line of an .ics file. */
  row?: number;
  column?: string;
}

export interface Problem extends ProblemLocation {
  message: LocalizedText;
}

/** An error after which reading cannot continue. */
export class FatalImportError extends Error {
  constructor(
    readonly location: ProblemLocation,
    readonly localizedMessage: LocalizedText,
  ) {
    super(localizedMessage.en);
  }
}

/** Counts all problems and lists the first MAX_LISTED_PROBLEM_COUNT of each severity. An error blocks the import. */
export class ProblemLog {
  readonly errors: Problem[] = [];
  readonly warnings: Problem[] = [];
  errorCount = 0;
  warningCount = 0;

  addError(location: ProblemLocation, message: LocalizedText): void {
    this.errorCount += 1;
    if (this.errors.length < MAX_LISTED_PROBLEM_COUNT) this.errors.push({ ...location, message });
  }

  /** Records a FatalImportError, and rethrows any other error. */
  addFatalError(error: unknown): void {
    if (!(error instanceof FatalImportError)) throw error;
    this.addError(error.location, error.localizedMessage);
  }

  addWarning(location: ProblemLocation, message: LocalizedText): void {
    this.warningCount += 1;
    if (this.warnings.length < MAX_LISTED_PROBLEM_COUNT) this.warnings.push({ ...location, message });
  }
}

/** Quotes text from a file for a message, truncated to MAX_QUOTED_LENGTH. */
export function quoteValue(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}
