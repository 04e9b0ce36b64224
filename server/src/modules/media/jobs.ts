import type { Transaction } from '../../db/database.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';

export const deleteFilesJob: Job<{ prefixes: string[] }> = {
  name: 'delete_files',
  async run({ storage }, { prefixes }) {
    for (const prefix of prefixes) {
      await storage.deletePrefix(prefix);
    }
  },
};

/** Deletes the files under `prefixes` once `tx` commits. */
export async function enqueueFileDeletion(tx: Transaction, prefixes: string[]): Promise<void> {
  if (prefixes.length > 0) {
    await enqueueJob(tx, deleteFilesJob, { prefixes });
  }
}
