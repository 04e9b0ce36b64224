import type { Config } from '../../config.ts';
import type { ReportRow } from '../../db/schema/reports.ts';
import { formatTimestamp, type Locale } from '../../locale.ts';
import type { MailContent } from '../../mail/mailer.ts';
import { REASON_LABELS } from './reasonLabels.ts';

export type ModeratorMailType = 'new_report' | 'reminder';

const MODERATOR_MAIL_TEXT = {
  en: {
    new_report: 'A photo was reported',
    reminder: 'A report is due within 4 hours',
    formatBody: (reason: string, deadline: string) =>
      `Reason: ${reason}. The photo is hidden, and the reporter expects an answer by ${deadline}.`,
    linkLabel: 'Review the report',
    footer: 'You get this email because you are a Lapful moderator.',
  },
  es: {
    new_report: 'Han denunciado una foto',
    reminder: 'Una denuncia vence en menos de 4 horas',
    formatBody: (reason: string, deadline: string) =>
      `Motivo: ${reason}. La foto está oculta y quien la denunció espera respuesta antes del ${deadline}.`,
    linkLabel: 'Revisar la denuncia',
    footer: 'Recibes este correo porque moderas Lapful.',
  },
};

/** Mail leaves our server, so it holds no photo, note or name. */
export function createModeratorMail(
  config: Config,
  type: ModeratorMailType,
  report: ReportRow,
  locale: Locale,
): MailContent {
  const text = MODERATOR_MAIL_TEXT[locale];
  return {
    locale,
    subject: `Lapful: ${text[type]}`,
    heading: text[type],
    body: text.formatBody(
      REASON_LABELS[locale][report.reason],
      formatTimestamp(report.deadlineAt, locale),
    ),
    link: { label: text.linkLabel, url: `${config.PUBLIC_URL}/console/reports/${report.id}` },
    footer: text.footer,
  };
}
