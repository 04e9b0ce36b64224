import { DrizzleQueryError } from 'drizzle-orm';

const FOREIGN_KEY_VIOLATION = '23503';
/** Connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)\w{3}$/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** pg gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|not queryable$|trying to connect$/;

export class MissingRowError extends Error {
  override readonly name = 'MissingRowError';
}

export function createConnectionError(cause: NodeJS.ErrnoException): Error {
  const reason = cause.message || cause.code;
  return new Error(`Cannot connect to PostgreSQL (${reason}). Start it or correct DATABASE_URL.`);
}

function getDriverError(error: unknown): Partial<NodeJS.ErrnoException> {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof Error ? driverError : {};
}

/** Whether the same operation can succeed later, as after a lost or refused connection. */
export function isTransientError(error: unknown): boolean {
  const { code = '', message = '' } = getDriverError(error);
  return (
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

/** Whether a statement needed a row that a concurrent request has deleted. */
export function isMissingRowError(error: unknown): boolean {
  return error instanceof MissingRowError || getDriverError(error).code === FOREIGN_KEY_VIOLATION;
}
