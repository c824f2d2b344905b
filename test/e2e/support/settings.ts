/** The build under test sends crash reports here, once they are switched on. */
export const CRASH_COLLECTOR_PORT = 8969;

/** The built app under test. */
export const appDist: string = process.env.E2E_DIST ?? 'dist/e2e';

/** For every build that a test makes: Metro's cache serves only builds with the same settings. */
export const BUILD_SETTINGS = {
  EXPO_PUBLIC_BACKEND_URL: '/api',
  EXPO_PUBLIC_PRICE: '',
  EXPO_PUBLIC_CURRENCY: '',
  EXPO_PUBLIC_SENTRY_DSN: `http://public@127.0.0.1:${CRASH_COLLECTOR_PORT}/1`,
};
