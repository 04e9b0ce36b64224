import type { Job } from '../../jobs/job.ts';

export const deleteFilesJob: Job<{ prefixes: string[] }> = {
  name: 'delete_files',
  async run({ storage }, { prefixes }) {
    for (const prefix of prefixes) {
      await storage.deletePrefix(prefix);
    }
  },
};
