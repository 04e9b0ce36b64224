import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { API_URL } from '@/config/apiUrl';

/** Tells TanStack Query when the phone is online and when the app is in the foreground. */
export function observeDeviceState(): void {
  // NetInfo's default reachability URL is Google's.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
