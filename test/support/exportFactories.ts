import { addMinutes } from 'date-fns/addMinutes';

import type { ExportJob, ReadyExportJob } from '@/network/generated';

export function createTestExport(status: 'queued' | 'failed' | 'expired', progress = 0): ExportJob {
  return { id: 'export-1', status, progress, createdAt: new Date().toISOString() };
}

/** A 30 MB archive with 23 and a half hours left. */
export function createReadyExport(): ReadyExportJob {
  return {
    ...createTestExport('queued', 1),
    status: 'ready',
    url: 'http://localhost/exports/export-1/archive',
    sizeBytes: 30_000_000,
    readyAt: new Date().toISOString(),
    expiresAt: addMinutes(new Date(), 23.5 * 60).toISOString(),
  };
}
