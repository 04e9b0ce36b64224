import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Lapful',
  slug: 'lapful',
  scheme: 'lapful',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.lapful' },
  android: { package: 'app.lapful', allowBackup: false },
  plugins: ['expo-router'],
};

export default config;
