import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '@/i18n/describeError';

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
