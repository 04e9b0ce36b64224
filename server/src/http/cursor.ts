import { z } from 'zod';

const SEPARATOR = '|';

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
