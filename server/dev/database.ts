import pg from 'pg';

import { createConnectionError } from '../src/db/errors.ts';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/lapful';

/** The URL of another database on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: Error) => {
    throw createConnectionError(error);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  name: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
