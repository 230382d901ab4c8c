// Lets Node load the TypeScript files that this config imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from './plugins/appConfig';

const apiUrl = process.env.TICKPANE_API_URL ?? '';
if (URL.parse(apiUrl)?.protocol !== 'https:') {
  throw new Error(`TICKPANE_API_URL must be an https:// URL, received "${apiUrl}"`);
}

const sharedConfig = createAppConfig('.');

const config: ExpoConfig = {
  ...sharedConfig,
  plugins: [...(sharedConfig.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
  experiments: { ...sharedConfig.experiments, typedRoutes: true },
  extra: { apiUrl },
};

export default config;
