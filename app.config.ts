import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, name as slug, version } from './package.json';
import { promptsIn } from './plugins/permission-prompts';
import { parseBuildSettings } from './src/config/parse-build-settings';
import { LOCALES, type Locale } from './src/pipeline/types';
import { APP_NAME } from './src/ui/app-name';
import { stage } from './src/ui/tokens';

// A wrong setting stops the build, not the app.
parseBuildSettings(process.env);

const APP_ID = 'app.petcamera';

const languageTag = (locale: Locale): string => (locale === 'pt' ? 'pt-BR' : locale);
const permissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: APP_NAME,
  slug,
  description,
  version,
  scheme: 'petcamera',
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LOCALES.map((locale) => [languageTag(locale), { ios: promptsIn(locale) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    // The first whose web view decodes HEVC, which is what iPhones film in.
    deploymentTarget: '17.4',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...promptsIn('en'),
      UISupportedInterfaceOrientations: ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
        (orientation) => `UIInterfaceOrientation${orientation}`,
      ),
    },
  },
  android: {
    package: APP_ID,
    // A backup is an upload.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: stage.velvet,
    },
    permissions: permissions('CAMERA', 'RECORD_AUDIO'),
    // Libraries and Expo's template ask for these. The app uses none of them.
    blockedPermissions: permissions(
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    // Below Android 9 the camera cannot hand its frames to the resizer.
    ['expo-build-properties', { android: { minSdkVersion: 28 } }],
    ['expo-localization', { supportedLocales: LOCALES.map(languageTag), supportsRTL: false }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 200, backgroundColor: stage.night },
    ],
    './plugins/with-documents-out-of-backups.ts',
  ],
};

export default config;
