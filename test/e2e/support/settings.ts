/** The build under test sends crash reports here, once they are switched on. */
export const CRASH_COLLECTOR_PORT = 8969;

/** The built app under test. */
export const appDist: string = process.env.E2E_DIST ?? 'dist/e2e';
