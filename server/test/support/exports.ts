import { unzipSync } from 'fflate';
import { onTestFinished, vi } from 'vitest';

import type { TestUser } from './factories.ts';
import { listStoredFiles, runQueuedJobs, testContext } from './testServer.ts';

export async function startExport(user: TestUser): Promise<string> {
  const response = await user.post('/exports').expect(201);
  return response.body.id;
}

export async function getExport(user: TestUser, exportId: string) {
  const response = await user.get(`/exports/${exportId}`).expect(200);
  return response.body;
}

export async function runExport(user: TestUser) {
  const exportId = await startExport(user);
  await runQueuedJobs();
  return getExport(user, exportId);
}

/** Exports, downloads and unzips. `files` has every entry but the metadata. */
export async function downloadArchive(user: TestUser) {
  const response = await fetch((await runExport(user)).url);
  const bytes = Buffer.from(await response.arrayBuffer());
  const { 'metadata.json': metadataBytes, ...files } = unzipSync(bytes);
  return { bytes, files, metadata: JSON.parse(new TextDecoder().decode(metadataBytes)) };
}

export async function listArchiveFiles(exportId: string) {
  return (await listStoredFiles()).filter((filePath) => filePath.includes(exportId));
}

/** Runs `callback` inside the next export, just before it opens its first original. */
export function interruptExport(callback: () => Promise<unknown>) {
  const { openStream } = testContext.storage;
  const spy = vi.spyOn(testContext.storage, 'openStream').mockImplementationOnce(async (key) => {
    await callback();
    return openStream(key);
  });
  onTestFinished(() => spy.mockRestore());
}
