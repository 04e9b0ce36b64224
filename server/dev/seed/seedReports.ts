import { subMinutes } from 'date-fns/subMinutes';

import type { AppContext } from '../../src/context.ts';
import { answerReport, type ReportAnswer } from '../../src/modules/moderation/answers.ts';
import type { Pet } from '../../src/modules/pets/schemas.ts';
import type { ReportInput } from '../../src/modules/reports/schemas.ts';
import { createReport } from '../../src/modules/reports/service.ts';
import { uploadSeedPhoto } from './uploadSeedPhoto.ts';

interface SeedReport extends ReportInput {
  hoursAgo: number;
  caption?: string;
  answer?: ReportAnswer;
}

const FIRST_IMAGE_INDEX = 12;
const ANSWER_DELAY_HOURS = 2;

const SEED_REPORTS: SeedReport[] = [
  {
    hoursAgo: 96,
    reason: 'not_mine',
    note: 'This is my neighbour’s photo, copied from her website.',
    answer: { status: 'upheld', answerNote: 'Thank you for looking out for her.' },
  },
  { hoursAgo: 50, reason: 'inappropriate', answer: { status: 'dismissed' } },
  { hoursAgo: 24.7, reason: 'other', note: 'You can read the phone number on her tag.' },
  {
    hoursAgo: 21.4,
    reason: 'harassment',
    caption: 'Better behaved than some people’s dogs, Maya',
    note: 'The caption is aimed at me, and it isn’t the first one.',
  },
  { hoursAgo: 1.2, reason: 'not_mine' },
];

/** Gives the console two answered reports, and open ones that are overdue, due soon and new. */
export async function seedReports(
  context: AppContext,
  pet: Pet,
  userIds: Record<'uploaderId' | 'reporterId' | 'moderatorId', string>,
): Promise<void> {
  const { uploaderId, reporterId, moderatorId } = userIds;
  const createPastContext = (hoursAgo: number): AppContext => ({
    ...context,
    clock: { now: () => subMinutes(context.clock.now(), hoursAgo * 60) },
  });

  for (const [index, { hoursAgo, caption, answer, ...input }] of SEED_REPORTS.entries()) {
    const photo = await uploadSeedPhoto(context, pet, {
      uploaderId,
      imageIndex: FIRST_IMAGE_INDEX + index,
      daysAgo: 5,
      caption,
    });
    const report = await createReport(createPastContext(hoursAgo), reporterId, photo.id, input);
    if (answer) {
      const answerContext = createPastContext(hoursAgo - ANSWER_DELAY_HOURS);
      await answerReport(answerContext, moderatorId, report.id, answer);
    }
  }
}
