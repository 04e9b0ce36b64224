import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_PATTERN = /[^\s<>"'(/]+@[^\s<>"')/]+/g;

/** Keeps the stack and the cause chain. Other fields of driver errors hold row values. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  // The message of a DrizzleQueryError contains the query parameters.
  const description = error instanceof DrizzleQueryError ? error.query : error.stack;
  return {
    type: error.name,
    description: description?.replace(EMAIL_PATTERN, '[email]'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
