import '@expo/metro-runtime';

import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Each set is imported on demand, because some phone libraries throw when a browser loads them.
const DevApp = lazy(async () => {
  const { services } = await (Platform.OS === 'web'
    ? import('./browser/services')
    : import('./phoneServices'));
  return { default: () => <App services={services} /> };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
