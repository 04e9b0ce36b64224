import { createTransport } from 'nodemailer';

import type { Config } from '../config.ts';
import { ApiError } from '../http/errors.ts';
import type { Locale } from '../locale.ts';
import { renderView } from '../views.ts';

export interface MailContent {
  locale: Locale;
  subject: string;
  heading: string;
  body: string;
  code?: string;
  link?: { label: string; url: string };
  footer: string;
}

export interface Mailer {
  send(recipient: string, content: MailContent): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

function renderPlainText({ heading, body, code, link, footer }: MailContent): string {
  return [heading, body, code, link?.url, footer].filter(Boolean).join('\n\n');
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(recipient, content) {
      try {
        await transport.sendMail({
          from: config.MAIL_FROM,
          to: { name: '', address: recipient },
          subject: content.subject,
          text: renderPlainText(content),
          html: renderView('mail', content),
        });
      } catch (error) {
        throw new ApiError('mail_unavailable', 'SMTP delivery failed', { cause: error });
      }
    },
  };
}
