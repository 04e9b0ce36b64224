import { Linking } from 'react-native';

import { API_URL } from '@/config/apiUrl';
import { i18n } from '@/i18n/i18n';

import { showErrorToast } from './toasts';

/** Opens one of the server's public pages in the phone's browser. */
export function openPublicPage(page: 'terms' | 'privacy' | 'support'): void {
  Linking.openURL(`${API_URL}/${page}?lang=${i18n.language}`).catch(showErrorToast);
}
