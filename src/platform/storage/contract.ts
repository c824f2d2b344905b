/** Calls back with each key that another tab changes, or null when it clears them all. */
export type WatchOtherTabs = (onChange: (key: string | null) => void) => void;
