import type { Request } from 'express';

export const LOCALES = ['en', 'es'] as const;

export type Locale = (typeof LOCALES)[number];

export function getRequestLocale(request: Request): Locale {
  const acceptedLocale = request.acceptsLanguages(...LOCALES);
  return LOCALES.find((locale) => locale === acceptedLocale) ?? 'en';
}
