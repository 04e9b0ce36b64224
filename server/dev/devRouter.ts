import { Eta } from 'eta';
import express, { Router } from 'express';
import { z } from 'zod';

import { users } from '../src/db/schema/users.ts';
import { handleError } from '../src/http/errorHandler.ts';
import { ApiError } from '../src/http/errors.ts';
import { nameSchema } from '../src/http/schemas.ts';
import { findUserByEmail } from '../src/modules/account/repository.ts';
import { emailSchema } from '../src/modules/auth/schemas.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import type { DevContext } from './context.ts';
import { setEntitlement } from './entitlement.ts';
import { createFakeStoreRouter } from './fakeStoreRouter.ts';
import { seedLargeAlbum } from './seed/seedLargeAlbum.ts';
import { TEST_LOGIN_CODE, TEST_LOGINS } from './testLogins.ts';
import { emitTestPushEvent, TEST_PUSH_EVENT_TYPES } from './testPushEvents.ts';

const eta = new Eta({ views: import.meta.dirname });

async function getUserId({ db }: DevContext, email: string): Promise<string> {
  const user = await findUserByEmail(db, email);
  if (!user) {
    throw new ApiError('account_not_found', `email ${email} has no account`);
  }
  return user.id;
}

/** The `/dev` page and its controls, mounted in front of the production app. */
export function createDevRouter(context: DevContext): Router {
  const { db, clock, mailCatcher } = context;
  const router = Router().use('/dev', express.json());
  let forbiddenRequestCount = 0;

  router.get('/dev', (_request, response) => {
    const logins = Object.values(TEST_LOGINS);
    response.send(
      eta.render('devPage', {
        mail: mailCatcher.listMail(),
        logins,
        code: TEST_LOGIN_CODE,
        now: clock.now(),
        pushEventTypes: TEST_PUSH_EVENT_TYPES,
      }),
    );
  });

  router.get('/dev/mail', (request, response) => {
    const { to } = z.object({ to: emailSchema.optional() }).parse(request.query);
    response.json({ items: mailCatcher.listMail(to) });
  });

  router.post('/dev/sessions', async (request, response) => {
    const user = z
      .object({ email: emailSchema, displayName: nameSchema, isModerator: z.boolean().optional() })
      .parse(request.body);
    await db.insert(users).values(user).onConflictDoNothing();
    response.json(await createSession(context, db, await getUserId(context, user.email)));
  });

  router.put('/dev/entitlement', async (request, response) => {
    const { email, active } = z
      .object({ email: emailSchema, active: z.boolean() })
      .parse(request.body);
    await setEntitlement(db, await getUserId(context, email), active);
    response.sendStatus(204);
  });

  router.use(createFakeStoreRouter(context));

  router.post('/dev/large-albums', async (request, response) => {
    const { email, photoCount } = z
      .object({ email: emailSchema, photoCount: z.int().min(1).max(100_000) })
      .parse(request.body);
    response.json(await seedLargeAlbum(context, await getUserId(context, email), photoCount));
  });

  router.post('/dev/clock', (request, response) => {
    const { advanceSeconds } = z.object({ advanceSeconds: z.int32() }).parse(request.body);
    clock.advanceSeconds(advanceSeconds);
    response.sendStatus(204);
  });

  router.post('/dev/push-events', async (request, response) => {
    const { email, type } = z
      .object({ email: emailSchema, type: z.enum(TEST_PUSH_EVENT_TYPES) })
      .parse(request.body);
    await emitTestPushEvent(context, await getUserId(context, email), type);
    response.sendStatus(204);
  });

  router.post('/dev/push-deliveries', (request, response) => {
    const { token } = z.object({ token: z.string() }).parse(request.body);
    response.json({ items: context.fakePushSender.takeMessages(token) });
  });

  router.post('/dev/media-faults', (request, response) => {
    ({ forbiddenRequestCount } = z
      .object({ forbiddenRequestCount: z.int().min(0) })
      .parse(request.body));
    response.sendStatus(204);
  });

  router.use('/media', (_request, _response, next) => {
    if (forbiddenRequestCount > 0) {
      forbiddenRequestCount -= 1;
      throw new ApiError('url_expired', 'forced by POST /dev/media-faults');
    }
    next();
  });

  return router.use(handleError);
}
