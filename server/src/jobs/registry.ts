import { deleteExpiredCredentialsJob } from '../modules/auth/jobs.ts';
import { acknowledgePurchaseJob } from '../modules/billing/jobs.ts';
import { deleteFilesJob } from '../modules/media/jobs.ts';
import { deleteOrphanFilesJob } from '../modules/uploads/jobs.ts';
import { remindModeratorsJob, sendModeratorMailJob } from '../modules/reports/jobs.ts';
import type { Job } from './job.ts';

export const registeredJobs: Job[] = [
  acknowledgePurchaseJob,
  deleteExpiredCredentialsJob,
  deleteFilesJob,
  deleteOrphanFilesJob,
  remindModeratorsJob,
  sendModeratorMailJob,
];
