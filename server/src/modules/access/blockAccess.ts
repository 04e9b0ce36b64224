import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { blocks } from '../../db/schema/blocks.ts';

/** A block applies in both directions, whichever of the two users created it. */
export function hasBlockBetween(userId: string, otherUserId: SQLWrapper): SQL<boolean> {
  return sql`exists (
    select from ${blocks}
    where (${blocks.blockerId} = ${userId} and ${blocks.blockedUserId} = ${otherUserId})
      or (${blocks.blockerId} = ${otherUserId} and ${blocks.blockedUserId} = ${userId})
  )`;
}
