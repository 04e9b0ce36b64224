import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Runs `subquery` first and looks its few values up in the column's index. With `IN`, PostgreSQL
 * scans the whole table when the condition is inside an `OR` or the subquery is overestimated.
 */
export function isInSmallSubquery(column: Column, subquery: SQLWrapper): SQL {
  return sql`${column} = any(array${subquery})`;
}
