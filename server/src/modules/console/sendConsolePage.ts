import type { Response } from 'express';

import type { AppContext } from '../../context.ts';
import type { ReportRow } from '../../db/schema/reports.ts';
import type { UserRow } from '../../db/schema/users.ts';
import { toApiError } from '../../http/errorHandler.ts';
import { formatTimestamp, getRequestLocale } from '../../locale.ts';
import { renderView } from '../../views.ts';
import { REASON_LABELS } from '../reports/reasonLabels.ts';
import { getReportBadge } from './reportBadge.ts';
import { noticeSchema } from './schemas.ts';
import { englishText } from './text/en.ts';
import { spanishText } from './text/es.ts';

/** The response of a route that is mounted after the session check. */
export type ModeratorResponse = Response<unknown, { sessionToken: string; moderator: UserRow }>;

const CONSOLE_TEXT = { en: englishText, es: spanishText };

/** Renders `views/console/<viewName>.eta` with `data` and the values that every page shares. */
export function sendConsolePage(
  { clock }: AppContext,
  response: Response,
  viewName: string,
  data: object,
): void {
  const locale = getRequestLocale(response.req);
  const text = CONSOLE_TEXT[locale];
  response.send(
    renderView(`console/${viewName}`, {
      ...response.locals,
      ...data,
      locale,
      text,
      reasonLabels: REASON_LABELS[locale],
      notice: noticeSchema.parse(response.req.query.notice),
      formatTimestamp: (timestamp: Date) => formatTimestamp(timestamp, locale),
      getReportBadge: (report: ReportRow) => getReportBadge(report, clock.now(), text),
    }),
  );
}

/** Renders a view with the status of `error`, and its code as `errorCode`. */
export function sendConsoleError(
  context: AppContext,
  response: Response,
  error: unknown,
  viewName: string,
  data: object = {},
): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    response.err = apiError;
  }
  response.status(apiError.status).type('html');
  sendConsolePage(context, response, viewName, { ...data, errorCode: apiError.code });
}
