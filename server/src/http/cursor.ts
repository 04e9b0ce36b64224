import { z } from 'zod';

const SEPARATOR = '|';

/** The output of `toISOString`. PostgreSQL refuses year 0 and very long fractions. */
export const cursorTimestampSchema = z.iso.datetime({ precision: 3 }).startsWith('2');

/** Encodes the sort key of a row as an opaque cursor. */
export function encodeCursor(sortKey: string[]): string {
  return Buffer.from(sortKey.join(SEPARATOR)).toString('base64url');
}

export function createCursorSchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
): z.ZodType<SortKey, string> {
  return z
    .string()
    .transform((cursor): unknown => Buffer.from(cursor, 'base64url').toString().split(SEPARATOR))
    .pipe(sortKeySchema);
}
