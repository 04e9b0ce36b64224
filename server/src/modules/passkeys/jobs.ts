import { lt } from 'drizzle-orm';

import { passkeyChallenges } from '../../db/schema/passkeys.ts';
import type { Job } from '../../jobs/job.ts';

export const deleteExpiredChallengesJob: Job = {
  name: 'delete_expired_passkey_challenges',
  schedule: '0 * * * *',
  async run({ db, clock }) {
    await db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, clock.now()));
  },
};
