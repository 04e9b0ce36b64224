import type { Request } from 'express';

export const LOCALES = ['en', 'es'] as const;

export type Locale = (typeof LOCALES)[number];

export function getRequestLocale(request: Request): Locale {
  const acceptedLocale = request.acceptsLanguages(...LOCALES);
  return LOCALES.find((locale) => locale === acceptedLocale) ?? 'en';
}

const DATE_LOCALES: Record<Locale, string> = { en: 'en-GB', es: 'es-ES' };

/** In UTC, because the server does not know the reader's time zone. */
export function formatTimestamp(timestamp: Date, locale: Locale): string {
  const options = { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' } as const;
  return `${timestamp.toLocaleString(DATE_LOCALES[locale], options)} UTC`;
}
