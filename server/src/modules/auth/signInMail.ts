import type { Locale } from '../../locale.ts';
import type { MailContent } from '../../mail/mailer.ts';

const SIGN_IN_MAIL_TEXT = {
  en: {
    subject: 'is your Lapful code',
    heading: 'Here is your code',
    body: 'Enter it in Lapful to continue. It works once, within 10 minutes.',
    footer: 'Didn’t ask for a code? You can safely ignore this email.',
  },
  es: {
    subject: 'es tu código de Lapful',
    heading: 'Aquí tienes tu código',
    body: 'Escríbelo en Lapful para continuar. Sirve una sola vez, durante 10 minutos.',
    footer: '¿No pediste un código? Puedes ignorar este correo.',
  },
};

export function createSignInMail(code: string, locale: Locale): MailContent {
  const text = SIGN_IN_MAIL_TEXT[locale];
  return { ...text, subject: `${code} ${text.subject}`, code, locale };
}
