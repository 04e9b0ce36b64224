import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, vi } from 'vitest';

import type { Pet } from '../../src/modules/pets/schemas.ts';
import { createJpeg, getSignedUrl, postPhoto, type TestUser } from './factories.ts';
import { listStoredFiles, testContext } from './testServer.ts';
import { createVideo } from './videoFixtures.ts';

/** A decoder ignores the zeros after the end of the image. */
export async function createJpegOfSize(sizeBytes: number) {
  return Buffer.concat([await createJpeg()], sizeBytes);
}

export async function getStorageUsedBytes(user: TestUser): Promise<number> {
  const response = await user.get('/me').expect(200);
  return response.body.storageUsedBytes;
}

export async function stageStill(uploader: TestUser, still?: Buffer): Promise<string> {
  const file = still ?? (await createJpeg());
  const response = await uploader.post('/uploads').attach('file', file, 'still.jpg').expect(201);
  return response.body.id;
}

export function postLivePhoto(
  uploader: TestUser,
  pet: Pet,
  stillUploadId: string,
  clip = createVideo(),
) {
  return postPhoto(uploader, pet, clip, { mediaType: 'live', stillUploadId });
}

export async function readBody(response: Response) {
  return Buffer.from(await response.arrayBuffer());
}

export async function fetchVariant(viewer: TestUser, photoId: string, variant: string) {
  const response = await fetch(await getSignedUrl(viewer, photoId, variant));
  expect(response.status).toBe(200);
  return readBody(response);
}

/** Sends POST /photos up to the last byte of `file`, and leaves the request open. */
export function startUpload(uploader: TestUser, pet: Pet, file: Buffer, headers = {}) {
  const boundary = 'lapful-test-boundary';
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const clientRequest = request(`${testContext.config.PUBLIC_URL}/photos`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${uploader.accessToken}`,
      'Content-Type': `multipart/form-data; boundary=${boundary}`,
      ...headers,
    },
  });
  clientRequest.write(`${partStart}"petId"\r\n\r\n${pet.id}\r\n`);
  clientRequest.write(`${partStart}"takenDate"\r\n\r\n2024-05-01\r\n`);
  clientRequest.write(`${partStart}"file"; filename="photo.jpg"\r\n\r\n`);
  clientRequest.write(file);
  onTestFinished(() => void clientRequest.destroy());
  return {
    /** The response body, or the connection error after `abort`. */
    result: new Promise((resolve) => {
      clientRequest.on('response', (response: IncomingMessage) => resolve(json(response)));
      clientRequest.on('error', resolve);
    }),
    finish: (ending = `\r\n--${boundary}--\r\n`) => clientRequest.end(ending),
    abort: () => clientRequest.destroy(),
  };
}

export async function waitForStoredFileCount(expectedCount: number) {
  await expect.poll(listStoredFiles, { timeout: 10_000 }).toHaveLength(expectedCount);
}

/** Runs `action` after the next upload has passed its first checks, and before it commits. */
export function runBeforeNextCommit(action: () => PromiseLike<unknown>) {
  const { write } = testContext.storage;
  vi.spyOn(testContext.storage, 'write').mockImplementationOnce(async (key, body) => {
    await write(key, body);
    await action();
  });
}
