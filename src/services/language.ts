import { AppState } from 'react-native';

import { getDeviceLocale, i18n } from '@/i18n/i18n';
import type { SecureStorage } from '@/platform/SecureStorage';
import {
  LANGUAGE_PREFERENCES,
  useLanguageStore,
  type LanguagePreference,
} from '@/stores/languageStore';

const LANGUAGE_STORAGE_KEY = 'language';

async function applyLanguage(preference: LanguagePreference): Promise<void> {
  useLanguageStore.setState({ preference });
  const locale = preference === 'device' ? getDeviceLocale() : preference;
  if (locale !== i18n.language) {
    await i18n.changeLanguage(locale);
  }
}

/** After a keychain error the app starts in the phone's language. */
export async function restoreLanguage(storage: SecureStorage): Promise<void> {
  const storedValue = await storage.getItem(LANGUAGE_STORAGE_KEY).catch(() => null);
  const preference = LANGUAGE_PREFERENCES.find((value) => value === storedValue);
  if (preference) {
    await applyLanguage(preference);
  }
  useLanguageStore.setState({ isRestored: true });
}

export async function setLanguagePreference(
  storage: SecureStorage,
  preference: LanguagePreference,
): Promise<void> {
  await storage.setItem(LANGUAGE_STORAGE_KEY, preference);
  await applyLanguage(preference);
}

/** Android keeps the app running when the phone's language changes; iOS restarts it. */
export function observeDeviceLanguage(): void {
  AppState.addEventListener('change', () => {
    void applyLanguage(useLanguageStore.getState().preference);
  });
}
