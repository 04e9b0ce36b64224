import { timestamp, uuid, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through `Date` in a cursor. */
export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const baseColumns = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: timestamptz().notNull().defaultNow(),
};
