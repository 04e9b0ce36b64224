/** Holding a lock stops a request or a job at a known query, without timing assumptions. */
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { testContext } from './testServer.ts';

export const POLL_OPTIONS = { timeout: 20_000, interval: 20 };

/** Runs `statement` in an open transaction. The returned function releases its locks. */
export async function holdLock(statement: string, values: string[] = []) {
  const client = new pg.Client(testContext.config.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('rollback');
}

export function holdRowLock(tableName: string, id: string) {
  return holdLock(`select from ${tableName} where id = $1 for update`, [id]);
}

export async function waitForBlockedQueries(expectedCount: number) {
  async function countBlockedQueries() {
    const { rowCount } = await testContext.db.$client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }
  await expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(expectedCount);
}

/** Sends the request now. Resolves with its status, or with null if the connection is lost. */
export function startRequest(request: PromiseLike<{ status: number }>) {
  return request.then(
    ({ status }) => status,
    () => null,
  );
}
