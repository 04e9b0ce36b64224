import { createServer } from 'node:http';
import type { Socket } from 'node:net';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApp } from '../src/createApp.ts';
import { createJpeg, createOwnedAlbum, createUserClient, postPhoto } from './support/factories.ts';
import { createSolidImage } from './support/jpegFixtures.ts';
import { listenOnLoopback } from './support/loopback.ts';
import { listStoredFiles, testContext } from './support/testServer.ts';
import { runBeforeNextCommit, startUpload, waitForStoredFileCount } from './support/uploads.ts';
import { createBox, createVideo } from './support/videoFixtures.ts';

const jpeg = await createJpeg(200, 200);
const png = await createSolidImage().png().toBuffer();
const audio = createVideo({ tracks: [{ handlerType: 'soun', chunks: [[Buffer.alloc(10)]] }] });

describe('an invalid file', () => {
  it.each([
    ['an empty file', 'invalid_media', Buffer.alloc(0)],
    ['a JPEG truncated in its header', 'invalid_media', jpeg.subarray(0, 40)],
    ['a JPEG truncated in its pixels', 'invalid_media', jpeg.subarray(0, -2000)],
    ['a truncated video', 'invalid_media', createVideo().subarray(0, 500)],
    ['an MP4 without a video track', 'invalid_media', audio],
    ['text named .jpg', 'unsupported_media_type', Buffer.from('Biscuit')],
    ['a PNG named .jpg', 'unsupported_media_type', png],
    ['a HEIC named .jpg', 'unsupported_media_type', createBox('ftyp', 'heic', 0, 'mif1')],
  ])('such as %s gets %s and leaves no file', async (_description, expectedCode, file) => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const filesBefore = await listStoredFiles();

    const response = await postPhoto(owner, pet, file);

    expect(response.body.code).toBe(expectedCode);
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it.each([
    ['video', jpeg],
    ['jpg', createVideo()],
  ])('mislabelled as mediaType %s gets 415', async (mediaType, file) => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });

    const response = await postPhoto(owner, pet, file, { mediaType });

    expect(response.status).toBe(415);
  });
});

describe('an invalid request', () => {
  it.each([
    ['a malformed petId', { petId: 'biscuit' }],
    ['a nonexistent date', { takenDate: '2024-02-30' }],
    ['a future date', { takenDate: '2999-01-01' }],
    ['a nonexistent time', { takenTime: '25:00' }],
    ['a time with 500 decimals', { takenTime: `10:00:00.${'1'.repeat(500)}` }],
    ['a caption of 141 characters', { caption: 'a'.repeat(141) }],
    ['a caption with NUL', { caption: 'a\0b' }],
    ['a field of 10 KB', { caption: 'a'.repeat(10_000) }],
    ['a negative duration', { durationMs: '-1' }],
  ])('with %s gets 400', async (_description, fields) => {
    const { owner, pet } = await createOwnedAlbum();

    const response = await postPhoto(owner, pet, jpeg, fields);

    expect(response.status).toBe(400);
  });

  it('without a file gets 400', async () => {
    const { owner, pet } = await createOwnedAlbum();

    const response = await owner.post('/photos').field({ petId: pet.id, takenDate: '2024-05-01' });

    expect(response.status).toBe(400);
  });

  it('with two files gets 400', async () => {
    const { owner, pet } = await createOwnedAlbum();

    const response = await postPhoto(owner, pet, jpeg).attach('file', jpeg, 'second.jpg');

    expect(response.status).toBe(400);
  });

  it('without its closing boundary gets invalid_request', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const upload = startUpload(owner, pet, jpeg);

    upload.finish('');

    expect(await upload.result).toMatchObject({ code: 'invalid_request' });
  });
});

describe('an aborted upload', () => {
  it('leaves no file', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const filesBefore = await listStoredFiles();
    const upload = startUpload(owner, pet, jpeg);
    await waitForStoredFileCount(filesBefore.length + 1);

    upload.abort();

    await expect.poll(listStoredFiles, { timeout: 10_000 }).toEqual(filesBefore);
  });
});

describe('a slow storage write', () => {
  it('runs without the idle timeout of the socket', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const sockets: Socket[] = [];
    const server = createServer(createApp(testContext)).setTimeout(120_000);
    server.on('connection', (socket) => sockets.push(socket));
    onTestFinished(() => server.close().closeAllConnections());
    const client = createUserClient(`http://127.0.0.1:${await listenOnLoopback(server)}`, owner);
    let timeoutMsDuringWrite;
    runBeforeNextCommit(async () => {
      timeoutMsDuringWrite = sockets[0]?.timeout;
    });

    await postPhoto(client, pet, jpeg).expect(201);

    expect(timeoutMsDuringWrite).toBe(0);
  });
});

describe('a failed storage write', () => {
  it.each([
    ['original', jpeg],
    ['thumbnail', jpeg],
    ['video-stripped', createVideo()],
  ])('of %s gives service_unavailable and leaves no file', async (name, file) => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const filesBefore = await listStoredFiles();
    const { write } = testContext.storage;
    vi.spyOn(testContext.storage, 'write').mockImplementation((key, body) =>
      key.endsWith(name) ? Promise.reject(new Error('ENOSPC')) : write(key, body),
    );

    const response = await postPhoto(owner, pet, file).expect(503);

    expect(response.body.code).toBe('service_unavailable');
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it('does not affect the next attempt', async () => {
    const { owner, pet } = await createOwnedAlbum();
    vi.spyOn(testContext.storage, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    await postPhoto(owner, pet, jpeg).expect(503);

    const response = await postPhoto(owner, pet, jpeg);

    expect(response.status).toBe(201);
  });
});
