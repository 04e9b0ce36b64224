import { sql } from 'drizzle-orm';

import { users } from '../../db/schema/users.ts';

export const isActiveModerator = sql<boolean>`(${users.isModerator} and not ${users.isSuspended})`;
