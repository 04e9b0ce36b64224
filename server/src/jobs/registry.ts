import { deleteExpiredCredentialsJob } from '../modules/auth/jobs.ts';
import { acknowledgePurchaseJob } from '../modules/billing/jobs.ts';
import { buildExportJob, sweepExportsJob } from '../modules/exports/jobs.ts';
import { deleteFilesJob } from '../modules/media/jobs.ts';
import { deleteOldNotificationsJob } from '../modules/notifications/jobs.ts';
import { deleteExpiredChallengesJob } from '../modules/passkeys/jobs.ts';
import { fanOutPushJob, sendPushJob } from '../modules/push/jobs.ts';
import { remindModeratorsJob, sendModeratorMailJob } from '../modules/reports/jobs.ts';
import { deleteOrphanFilesJob } from '../modules/uploads/jobs.ts';
import { stripVideoJob } from '../modules/uploads/stripVideoJob.ts';
import type { Job } from './job.ts';
import { unlockStalledJobsJob } from './stalledJobs.ts';

export const registeredJobs: Job[] = [
  acknowledgePurchaseJob,
  buildExportJob,
  deleteExpiredChallengesJob,
  deleteExpiredCredentialsJob,
  deleteFilesJob,
  deleteOldNotificationsJob,
  deleteOrphanFilesJob,
  fanOutPushJob,
  remindModeratorsJob,
  sendModeratorMailJob,
  sendPushJob,
  stripVideoJob,
  sweepExportsJob,
  unlockStalledJobsJob,
];
