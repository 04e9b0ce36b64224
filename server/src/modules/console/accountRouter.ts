import { Router } from 'express';

import type { AppContext } from '../../context.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { findUserByEmail, getUserById } from '../account/repository.ts';
import {
  applyAccountAction,
  listAccountActions,
  listSuspendedUsers,
} from '../moderation/accounts.ts';
import { listUpheldReports } from '../moderation/repository.ts';
import { accountActionFormSchema, accountQuerySchema } from './schemas.ts';
import { sendConsolePage, type ModeratorResponse } from './sendConsolePage.ts';

export function createAccountRouter(context: AppContext): Router {
  const { db } = context;
  const router = Router();

  router.get('/accounts', async (request, response) => {
    const { email } = accountQuerySchema.parse(request.query);
    const account = await findUserByEmail(db, email);
    if (account) {
      response.redirect(303, `/console/accounts/${account.id}`);
      return;
    }
    sendConsolePage(context, response, 'accounts', {
      email,
      suspendedAccounts: await listSuspendedUsers(db),
      actions: await listAccountActions(db),
    });
  });

  router.get('/accounts/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    sendConsolePage(context, response, 'account', {
      account: await getUserById(db, id),
      upheldRecords: await listUpheldReports(db, id),
      actions: await listAccountActions(db, id),
    });
  });

  router.post('/accounts/:id', async (request, response: ModeratorResponse) => {
    const { id } = idParamsSchema.parse(request.params);
    const { type } = accountActionFormSchema.parse(request.body);
    await applyAccountAction(context, response.locals.moderator.id, id, type);
    response.redirect(303, `/console/accounts/${id}?notice=${type}`);
  });

  return router;
}
