import { type DestinationStream, type Logger, pino } from 'pino';

import { findPostgresError } from './db/postgresErrors';

interface RedactedError {
  type: string;
  code?: string;
  constraint?: string;
  stackFrames?: string[];
  cause?: RedactedError;
}

/** Describes `error` without its message, which can hold query parameters, addresses or codes. */
function redactError(error: unknown): RedactedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    constraint: findPostgresError(error)?.constraint,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [],
    cause: error.cause === undefined ? undefined : redactError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, 'message')`. Without the message, pino logs the error's own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: redactError } }, destination);
}
