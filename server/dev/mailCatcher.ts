import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Newest first. */
  listMail(recipient?: string): CaughtMail[];
  stop(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps what it receives in memory. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const mailbox: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { to: address, subject, text, html: html || '' };
          mailbox.unshift(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMail: (recipient) =>
      mailbox.filter(({ to }) => recipient === undefined || to === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
