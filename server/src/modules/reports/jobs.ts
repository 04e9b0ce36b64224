import { and, eq, isNull, lte } from 'drizzle-orm';

import type { Transaction } from '../../db/database.ts';
import { reports } from '../../db/schema/reports.ts';
import { users } from '../../db/schema/users.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { isActiveModerator } from '../access/moderatorAccess.ts';
import { getDueSoonThreshold } from './deadlines.ts';
import { createModeratorMail, type ModeratorMailType } from './moderatorMail.ts';

interface ModeratorMailPayload {
  moderatorId: string;
  reportId: string;
  type: ModeratorMailType;
}

export const sendModeratorMailJob: Job<ModeratorMailPayload> = {
  name: 'send_moderator_mail',
  async run({ db, mailer, config }, { moderatorId, reportId, type }) {
    const [row] = await db
      .select({ moderator: users, report: reports })
      .from(users)
      .innerJoin(reports, and(eq(reports.id, reportId), eq(reports.status, 'open')))
      .where(and(eq(users.id, moderatorId), isActiveModerator));
    if (row) {
      const { email, locale } = row.moderator;
      await mailer.send(email, createModeratorMail(config, type, row.report, locale));
    }
  },
};

/** One job per moderator, so that retrying a failed delivery repeats no other. */
export async function enqueueModeratorMail(
  tx: Transaction,
  reportId: string,
  type: ModeratorMailType,
): Promise<void> {
  const moderators = await tx.select({ id: users.id }).from(users).where(isActiveModerator);
  for (const { id: moderatorId } of moderators) {
    await enqueueJob(tx, sendModeratorMailJob, { moderatorId, reportId, type });
  }
}

export const remindModeratorsJob: Job = {
  name: 'remind_moderators',
  schedule: '*/5 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.transaction(async (tx) => {
      const dueReports = await tx
        .update(reports)
        .set({ remindedAt: now })
        .where(
          and(
            eq(reports.status, 'open'),
            isNull(reports.remindedAt),
            lte(reports.deadlineAt, getDueSoonThreshold(now)),
          ),
        )
        .returning({ id: reports.id });
      for (const { id } of dueReports) {
        await enqueueModeratorMail(tx, id, 'reminder');
      }
    });
  },
};
