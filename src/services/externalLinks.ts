import { Linking } from 'react-native';

import { API_URL } from '@/config/apiUrl';
import { getDeviceStore } from '@/config/deviceStore';
import { i18n } from '@/i18n/i18n';
import type { Store } from '@/network/generated';

import { showErrorToast } from './toasts';

/** Opens one of the server's public pages in the phone's browser. */
export function openPublicPage(page: 'terms' | 'privacy' | 'support'): void {
  Linking.openURL(`${API_URL}/${page}?lang=${i18n.language}`).catch(showErrorToast);
}

const MANAGEMENT_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the store's page where the user cancels or changes a subscription. */
export function openSubscriptionManagement(store: Store = getDeviceStore()): void {
  Linking.openURL(MANAGEMENT_URLS[store]).catch(showErrorToast);
}

export function openSystemSettings(): void {
  Linking.openSettings().catch(showErrorToast);
}
