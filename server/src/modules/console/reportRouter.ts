import { Router } from 'express';

import type { AppContext } from '../../context.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getPhotoUnderReview } from '../access/moderatorAccess.ts';
import { sendVariant } from '../media/sendVariant.ts';
import { answerReport } from '../moderation/answers.ts';
import {
  countOpenReports,
  getReportReview,
  listAnsweredReports,
  listOpenReports,
} from '../moderation/repository.ts';
import { answerFormSchema, mediaParamsSchema, pageQuerySchema } from './schemas.ts';
import { sendConsolePage, type ModeratorResponse } from './sendConsolePage.ts';

export function createReportRouter(context: AppContext): Router {
  const { db, clock } = context;
  const router = Router();

  router.get('/', async (request, response) => {
    const { page } = pageQuerySchema.parse(request.query);
    const counts = await countOpenReports(db, clock.now());
    sendConsolePage(context, response, 'queue', { counts, ...(await listOpenReports(db, page)) });
  });

  router.get('/history', async (request, response) => {
    const { page } = pageQuerySchema.parse(request.query);
    sendConsolePage(context, response, 'history', await listAnsweredReports(db, page));
  });

  router.get('/reports/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    sendConsolePage(context, response, 'report', await getReportReview(db, id));
  });

  router.post('/reports/:id', async (request, response: ModeratorResponse) => {
    const { id } = idParamsSchema.parse(request.params);
    const answer = answerFormSchema.parse(request.body);
    const outcome = await answerReport(context, response.locals.moderator.id, id, answer);
    const path = outcome === 'already_answered' ? `/console/reports/${id}` : '/console';
    response.redirect(303, `${path}?notice=${outcome}`);
  });

  router.get('/reports/:id/media/:variant', async (request, response) => {
    const { id, variant } = mediaParamsSchema.parse(request.params);
    await sendVariant(context, response, await getPhotoUnderReview(db, id), variant);
  });

  return router;
}
