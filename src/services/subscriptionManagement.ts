import { Linking } from 'react-native';

import { getDeviceStore } from '@/config/deviceStore';
import type { Store } from '@/network/generated';

import { showErrorToast } from './toasts';

const MANAGEMENT_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the store's page where the user cancels or changes a subscription. */
export function openSubscriptionManagement(store: Store = getDeviceStore()): void {
  Linking.openURL(MANAGEMENT_URLS[store]).catch(showErrorToast);
}
