import type { OfflineCopy } from './types';

/** The store installs the whole app, and updates it. */
export const offlineCopy: OfflineCopy = { keep: () => {}, holdUpdates: () => () => {} };
