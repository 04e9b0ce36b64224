import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';

import { consoleSessions } from '../../db/schema/consoleSessions.ts';
import { rateLimits } from '../../db/schema/rateLimits.ts';
import { sessions } from '../../db/schema/sessions.ts';
import { signInCodes } from '../../db/schema/signInCodes.ts';
import type { Job } from '../../jobs/job.ts';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete_expired_credentials',
  schedule: '0 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(consoleSessions).where(lt(consoleSessions.expiresAt, now));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
    // The row also holds the failure count and the lockout, which outlive the code.
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, subDays(now, 1)));
  },
};
