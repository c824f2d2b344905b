import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import { parseBuildSettings } from './src/config/parse-build-settings';

// A wrong setting stops the build, not the app.
parseBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Pet Camera',
  slug: 'pet-camera',
  scheme: 'petcamera',
  description,
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.petcamera', deploymentTarget: '17.4' },
  android: { package: 'app.petcamera' },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 28 } }],
  ],
};

export default config;
