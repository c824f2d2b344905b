import type { LocalFile } from '../files';

export interface PickedVideo extends LocalFile {
  /** Frees the app's copy. The album's original is never touched. */
  release: () => Promise<void>;
}

/**
 * Opens the system picker, which needs no access to the library. Resolves null if the user backs
 * out. In the browser it must be called from a press.
 */
export type PickVideo = () => Promise<PickedVideo | null>;
