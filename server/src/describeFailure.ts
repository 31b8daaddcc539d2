import { ApiError } from './http/apiError';

/** Returns the innermost cause's message. Drizzle's outer message holds the query's parameters. */
export function describeFailure(error: unknown): string {
  if (error instanceof ApiError) return error.field ? `${error.field}: ${error.message}` : error.message;
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  if (error instanceof Error) return error.cause ? describeFailure(error.cause) : error.message;
  return String(error);
}
