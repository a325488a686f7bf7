import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Lahor',
  slug: 'lahor',
  scheme: 'lahor',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'hr.lahor.app' },
  android: { package: 'hr.lahor.app' },
  plugins: ['expo-router'],
};

export default config;
