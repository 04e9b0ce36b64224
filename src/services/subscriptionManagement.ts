import { Linking, Platform } from 'react-native';

import { showErrorToast } from './toasts';

const MANAGEMENT_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the page where the user cancels or changes a subscription, by default in this phone's store. */
export function openSubscriptionManagement(store?: keyof typeof MANAGEMENT_URLS): void {
  const deviceStore = Platform.OS === 'android' ? 'google' : 'apple';
  Linking.openURL(MANAGEMENT_URLS[store ?? deviceStore]).catch(showErrorToast);
}
