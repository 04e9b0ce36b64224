import { Platform } from 'react-native';

import type { Store } from '@/network/generated';

export function getDeviceStore(): Store {
  return Platform.OS === 'android' ? 'google' : 'apple';
}
