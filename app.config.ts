import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tickpane',
  slug: 'tickpane',
  version: '1.0.0',
  scheme: 'tickpane',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tickpane' },
  android: { package: 'app.tickpane' },
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: process.env.TICKPANE_API_URL },
};

export default config;
