import { Router, type Response } from 'express';

import type { Config } from '../../config.ts';
import { getRequestLocale, LOCALES } from '../../locale.ts';
import { renderView } from '../../views.ts';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '../invites/inviteCodes.ts';
import { pageSecurityPolicy } from './securityPolicy.ts';
import { PAGE_TEXT } from './text.ts';

const DOCUMENT_NAMES = ['terms', 'privacy', 'support'];

function sendPublicPage(config: Config, response: Response, viewName: string, data: object): void {
  const { req: request } = response;
  const locale = LOCALES.find((name) => name === request.query.lang) ?? getRequestLocale(request);
  response.send(
    renderView(`pages/${viewName}`, {
      ...data,
      locale,
      text: PAGE_TEXT[locale],
      operatorName: config.OPERATOR_NAME,
      supportEmail: config.SUPPORT_EMAIL,
    }),
  );
}

/** The pages that need no account. None of them reads the database. */
export function createPageRouter(config: Config): Router {
  const router = Router();

  for (const documentName of DOCUMENT_NAMES) {
    router.get(`/${documentName}`, pageSecurityPolicy, (_request, response) =>
      sendPublicPage(config, response, 'document', { documentName }),
    );
  }

  // The page is the same for a valid and an unknown code, so it cannot be used to guess codes.
  router.get('/invite/:code', pageSecurityPolicy, (request, response) => {
    const code = normalizeInviteCode(request.params.code);
    if (code.length !== INVITE_CODE_LENGTH) {
      sendPublicPage(config, response.status(404), 'incompleteInvite', {});
      return;
    }
    sendPublicPage(config, response, 'invite', {
      code,
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
    });
  });

  return router;
}
