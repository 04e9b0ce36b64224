import express, { type Express } from 'express';
import helmet from 'helmet';

import { apiRoutes } from './apiRoutes.ts';
import type { AppContext } from './context.ts';
import { handleError, handleUnknownRoute } from './http/errorHandler.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createApiRouter } from './http/route.ts';
import { createConsoleRouter } from './modules/console/consoleRouter.ts';
import { createArchiveRouter } from './modules/exports/archiveRouter.ts';
import { createMediaRouter } from './modules/media/mediaRouter.ts';
import { createAssetRouter } from './modules/pages/assetRouter.ts';
import { createPageRouter } from './modules/pages/pageRouter.ts';
import { createAssociationRouter } from './modules/passkeys/associationRouter.ts';

const MAX_JSON_BODY_BYTES = 100_000;

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  app.use('/assets', createAssetRouter());
  app.use((_request, response, next) => {
    // React Native's HTTP client would otherwise write signed URLs and photos to its disk cache.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.use(createMediaRouter(context));
  app.use(createArchiveRouter(context));
  app.use('/console', createConsoleRouter(context));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(createApiRouter(context, apiRoutes));
  app.use(createAssociationRouter(context.config));
  app.use(createPageRouter(context.config));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
