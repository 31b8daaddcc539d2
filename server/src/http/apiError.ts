import type { ErrorCode } from '@bellpack/domain/api/errors';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

/** A refusal whose text is shown to the user. `field` is the dotted path of the body field that caused it. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly localizedText: LocalizedText,
    readonly field?: string,
  ) {
    super(localizedText.en);
  }
}
