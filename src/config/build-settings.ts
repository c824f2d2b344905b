import { parseBuildSettings, type BuildSettings } from './parse-build-settings';

// Expo inlines a variable only where it is spelled out in full.
const settings = parseBuildSettings({
  EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL,
  EXPO_PUBLIC_PRICE: process.env.EXPO_PUBLIC_PRICE,
  EXPO_PUBLIC_CURRENCY: process.env.EXPO_PUBLIC_CURRENCY,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

/** A path means the page's own server. A phone has none, so there a path is no address. */
function absolute(address: string | undefined): string | undefined {
  if (!address?.startsWith('/')) return address;
  return process.env.EXPO_OS === 'web' ? location.origin + address : undefined;
}

export const buildSettings: BuildSettings = {
  ...settings,
  backendUrl: absolute(settings.backendUrl),
};
