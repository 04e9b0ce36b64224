import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import { MissingRowError } from './errors.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The pool or an open transaction. */
export type Executor = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** On a pool, Drizzle never releases a connection whose BEGIN failed, which exhausts the pool. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  return async (callback, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback, config);
    } finally {
      client.release();
    }
  };
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners a dropped connection is an unhandled 'error' event and ends the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), {
    transaction: createTransactionRunner(pool),
  });
}

/** Returns the row of a statement that yields one unless a concurrent request has deleted it. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new MissingRowError('expected 1 row, received 0');
  }
  return row;
}

/** Memoizes a prepared statement per executor, so that a hot query is built and planned once. */
export function definePreparedQuery<Query>(
  prepare: (db: Executor) => Query,
): (db: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
