import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';

import { notifications } from '../../db/schema/notifications.ts';
import type { Job } from '../../jobs/job.ts';

const RETENTION_DAYS = 90;

export const deleteOldNotificationsJob: Job = {
  name: 'delete_old_notifications',
  schedule: '30 3 * * *',
  async run({ db, clock }) {
    await db
      .delete(notifications)
      .where(lt(notifications.createdAt, subDays(clock.now(), RETENTION_DAYS)));
  },
};
