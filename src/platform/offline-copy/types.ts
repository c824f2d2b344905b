/** The app's own files, kept on the device so that it opens with no network. */
export interface OfflineCopy {
  /** Starts to download them, and from then on each new version. Call it once. */
  keep: () => void;
  /**
   * Taking up a new version restarts the app. This holds that back, in every tab, until the
   * returned function is called.
   */
  holdUpdates: () => () => void;
}
