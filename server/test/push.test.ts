import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createSession } from '../src/modules/auth/sessions.ts';
import {
  createSharedAlbum,
  createTestPhoto,
  createTestUser,
  type TestUser,
} from './support/factories.ts';
import { createTestNotification, listInbox, registerDevice } from './support/inbox.ts';
import { runQueuedJobs, testContext } from './support/testServer.ts';

const { db, fakePushSender } = testContext;

async function registerSecondDevice(user: TestUser) {
  const { accessToken } = await createSession(testContext, db, user.id);
  user.auth(accessToken, { type: 'bearer' });
  return registerDevice(user);
}

/** Runs the queued jobs, without the backoff of those that wait for a retry. */
async function receiveMessages(token: string) {
  await db.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
  await runQueuedJobs();
  return fakePushSender.takeMessages(token);
}

describe('PUT /me/push-token', () => {
  it('replaces the session’s previous token', async () => {
    const user = await createTestUser();
    const oldToken = await registerDevice(user);
    const newToken = await registerDevice(user);

    await createTestNotification(user);

    expect(await receiveMessages(oldToken)).toEqual([]);
    expect(await receiveMessages(newToken)).toHaveLength(1);
  });

  it('moves the token to the account that signs in on that device', async () => {
    const [previousUser, user] = [await createTestUser(), await createTestUser()];
    const token = await registerDevice(previousUser);
    await registerDevice(user, token);

    await createTestNotification(previousUser, { type: 'report_upheld' });
    await createTestNotification(user, { type: 'export_ready' });

    expect(await receiveMessages(token)).toMatchObject([{ data: { type: 'export_ready' } }]);
  });

  it('keeps the token only until sign-out', async () => {
    const user = await createTestUser();
    const token = await registerDevice(user);
    await user.delete('/auth/session').expect(204);

    await createTestNotification(user);

    expect(await receiveMessages(token)).toEqual([]);
  });

  it.each(['', 'a/b', 'a\0b', 'a'.repeat(1025)])(
    'returns 400 for malformed token %#',
    async (token) => {
      const user = await createTestUser();

      const response = await user.put('/me/push-token').send({ platform: 'android', token });

      expect(response.status).toBe(400);
    },
  );
});

describe('push messages', () => {
  it('holds ids and fixed text, without the note', async () => {
    const { holder, pet } = await createSharedAlbum();
    const token = await registerDevice(holder);

    await createTestNotification(holder, {
      type: 'contribution_rejected',
      petId: pet.id,
      note: 'Too blurry',
    });

    expect(await receiveMessages(token)).toEqual([
      {
        title: 'Biscuit',
        body: 'What you sent wasn’t added to the album this time.',
        badgeCount: 1,
        data: { notificationId: expect.any(String), type: 'contribution_rejected', petId: pet.id },
      },
    ]);
  });

  it('holds neither the caption nor a URL of its photo', async () => {
    const { owner, holder, pet } = await createSharedAlbum();
    const token = await registerDevice(holder);
    const photo = await createTestPhoto(owner, pet, { caption: 'First swim' });

    const messages = await receiveMessages(token);

    expect(messages).toMatchObject([{ data: { photoId: photo.id } }]);
    expect(JSON.stringify(messages)).not.toMatch(/First swim|http/);
  });

  it('is in the user’s language', async () => {
    const user = await createTestUser({ locale: 'es' });
    const token = await registerDevice(user);

    await createTestNotification(user, { type: 'report_upheld' });

    expect(await receiveMessages(token)).toMatchObject([
      { body: 'Revisamos tu denuncia y eliminamos la foto.' },
    ]);
  });

  it('is sent once for a batch of photos', async () => {
    const { owner, holder, pet } = await createSharedAlbum();
    const token = await registerDevice(holder);

    await createTestPhoto(owner, pet);
    await runQueuedJobs();
    await createTestPhoto(owner, pet);

    expect(await receiveMessages(token)).toHaveLength(1);
  });

  it('is not sent for a notification that is already read', async () => {
    const user = await createTestUser();
    const token = await registerDevice(user);
    await createTestNotification(user);

    await user.post('/notifications/read').expect(204);

    expect(await receiveMessages(token)).toEqual([]);
  });
});

describe('push preferences', () => {
  it('changes only the named kind', async () => {
    const user = await createTestUser();
    await user.patch('/me/push-preferences').send({ seats: false }).expect(200);
    await user.patch('/me/push-preferences').send({ exports: false }).expect(200);

    const response = await user.get('/me/push-preferences');

    expect(response.body).toEqual({
      newPhotos: true,
      contributions: true,
      reviewResults: true,
      seats: false,
      reports: true,
      exports: false,
    });
  });

  it('delivers a kind that is switched off to the inbox only', async () => {
    const user = await createTestUser();
    const token = await registerDevice(user);
    await user.patch('/me/push-preferences').send({ exports: false }).expect(200);

    await createTestNotification(user, { type: 'export_ready' });

    expect(await receiveMessages(token)).toEqual([]);
    expect(await listInbox(user)).toHaveLength(1);
  });
});

describe('gateway failures', () => {
  it('retries a transient error on the failed device only', async () => {
    const user = await createTestUser();
    const [firstToken, secondToken] = [
      await registerDevice(user),
      await registerSecondDevice(user),
    ];
    vi.spyOn(fakePushSender, 'send').mockRejectedValueOnce(new Error('status 503'));

    await createTestNotification(user);
    await runQueuedJobs();

    expect(await receiveMessages(firstToken)).toHaveLength(1);
    expect(await receiveMessages(secondToken)).toHaveLength(1);
  });

  it('does not retry a rejected message', async () => {
    const user = await createTestUser();
    const token = await registerDevice(user);
    vi.spyOn(fakePushSender, 'send').mockResolvedValueOnce({
      status: 'rejected',
      reason: 'BadTopic',
    });

    await createTestNotification(user);
    await runQueuedJobs();

    expect(await receiveMessages(token)).toEqual([]);
  });

  it('drops an unregistered token', async () => {
    const user = await createTestUser();
    const token = await registerDevice(user);
    vi.spyOn(fakePushSender, 'send').mockResolvedValueOnce({ status: 'unregistered' });
    await createTestNotification(user);
    await runQueuedJobs();

    await createTestNotification(user);

    expect(await receiveMessages(token)).toEqual([]);
  });
});
