import type { WatchOtherTabs } from './contract';

/** A phone runs one copy of the app. */
export const watchOtherTabs: WatchOtherTabs = () => undefined;
