import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Locale } from '@/network/generated';

import * as messages from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Feature in keyof typeof messages]: (typeof messages)[Feature]['en'] };
    };
  }
}

export const LOCALES: Locale[] = ['en', 'es'];

export function getDeviceLocale(): Locale {
  const supportedLocales = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return supportedLocales[0] ?? 'en';
}

function getTranslation(locale: Locale): object {
  return Object.fromEntries(
    Object.entries(messages).map(([feature, text]) => [feature, text[locale]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLocale(),
  fallbackLng: 'en',
  resources: {
    en: { translation: getTranslation('en') },
    es: { translation: getTranslation('es') },
  },
  // React Native renders strings as text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});
