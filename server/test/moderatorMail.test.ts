import { secondsInHour } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';

import { reports } from '../src/db/schema/reports.ts';
import { users } from '../src/db/schema/users.ts';
import { answerReport } from '../src/modules/moderation/answers.ts';
import { remindModeratorsJob } from '../src/modules/reports/jobs.ts';
import { advanceClock, createTestUser, type TestUser } from './support/factories.ts';
import { createReportedAlbum } from './support/reports.ts';
import { runQueuedJobs, testContext } from './support/testServer.ts';

async function receiveMail({ email }: TestUser) {
  await runQueuedJobs();
  return testContext.mailCatcher.listMail(email);
}

async function countReminders(moderator: TestUser) {
  const mail = await receiveMail(moderator);
  return mail.filter(({ subject }) => subject === 'Lapful: A report is due within 4 hours').length;
}

async function runReminderJobAfter(hourCount: number) {
  await advanceClock(hourCount * secondsInHour);
  await remindModeratorsJob.run(testContext, undefined);
}

beforeEach(async () => {
  await testContext.db.delete(reports);
  await testContext.db.update(users).set({ isModerator: false });
});

describe('the mail about a new report', () => {
  it('reaches each moderator in their own language', async () => {
    const englishModerator = await createTestUser({ isModerator: true });
    const spanishModerator = await createTestUser({ isModerator: true, locale: 'es' });

    await createReportedAlbum();

    expect(await receiveMail(englishModerator)).toMatchObject([
      { subject: 'Lapful: A photo was reported' },
    ]);
    expect(await receiveMail(spanishModerator)).toMatchObject([
      { subject: 'Lapful: Han denunciado una foto' },
    ]);
  });

  it('does not reach an ordinary account', async () => {
    const { owner } = await createReportedAlbum();

    expect(await receiveMail(owner)).toEqual([]);
  });

  it('links to the report and omits its note and names', async () => {
    const moderator = await createTestUser({ isModerator: true });
    const { report } = await createReportedAlbum({ note: 'Private detail' });

    const [mail] = await receiveMail(moderator);

    expect(mail?.text).toContain(`/console/reports/${report.id}`);
    expect(mail?.text).not.toMatch(/Private detail|Priya|Maya|Biscuit/);
  });
});

describe('the reminder', () => {
  it('is not sent while more than 4 hours remain', async () => {
    const moderator = await createTestUser({ isModerator: true });
    await createReportedAlbum();

    await runReminderJobAfter(19.9);

    expect(await countReminders(moderator)).toBe(0);
  });

  it('is sent once when 4 hours remain', async () => {
    const moderator = await createTestUser({ isModerator: true });
    await createReportedAlbum();

    await runReminderJobAfter(20);
    await runReminderJobAfter(0);

    expect(await countReminders(moderator)).toBe(1);
  });

  it('is not sent for an answered report', async () => {
    const moderator = await createTestUser({ isModerator: true });
    const { report } = await createReportedAlbum();
    await answerReport(testContext, moderator.id, report.id, { status: 'dismissed' });

    await runReminderJobAfter(20);

    expect(await countReminders(moderator)).toBe(0);
  });
});
