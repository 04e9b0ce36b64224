import { Router, type Request } from 'express';
import { z } from 'zod';

import { getUserById } from '../src/modules/account/repository.ts';
import { emailSchema } from '../src/modules/auth/schemas.ts';
import { authenticateRequest } from '../src/modules/auth/sessions.ts';
import type { DevContext } from './context.ts';
import { createFakeReceipt } from './fakeStoreVerifier.ts';

const storeSettingsSchema = z.object({
  email: emailSchema,
  nextOutcome: z.enum(['purchased', 'cancelled', 'pending', 'failed']).default('purchased'),
  isAvailable: z.boolean().default(true),
  hasSubscription: z.boolean().default(false),
});

interface StoreAccount {
  nextOutcome: z.infer<typeof storeSettingsSchema>['nextOutcome'];
  isAvailable: boolean;
  receipt: string | null;
}

const NEW_ACCOUNT: StoreAccount = { nextOutcome: 'purchased', isAvailable: true, receipt: null };

/** The store behind the app's fake `Billing`. Each email has its own store account, in memory. */
export function createFakeStoreRouter(context: DevContext): Router {
  const { db, clock } = context;
  const router = Router();
  const accounts = new Map<string, StoreAccount>();

  async function getCallerEmail(request: Request): Promise<string> {
    const { userId } = await authenticateRequest(context, request.headers.authorization);
    const user = await getUserById(db, userId);
    return user.email;
  }

  router.put('/dev/store', (request, response) => {
    const { email, hasSubscription, ...settings } = storeSettingsSchema.parse(request.body);
    const receipt = hasSubscription ? createFakeReceipt(clock.now()) : null;
    accounts.set(email, { ...settings, receipt });
    response.sendStatus(204);
  });

  router.get('/dev/store', async (request, response) => {
    response.json(accounts.get(await getCallerEmail(request)) ?? NEW_ACCOUNT);
  });

  router.post('/dev/store/purchases', async (request, response) => {
    const email = await getCallerEmail(request);
    const { nextOutcome: outcome, ...account } = accounts.get(email) ?? NEW_ACCOUNT;
    const receipt = outcome === 'purchased' ? createFakeReceipt(clock.now()) : account.receipt;
    accounts.set(email, { ...account, nextOutcome: 'purchased', receipt });
    response.json({ outcome, receipt });
  });

  return router;
}
