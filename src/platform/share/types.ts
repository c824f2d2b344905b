import type { LocalFile } from '../files';

export interface Sharing {
  /** Opens the share sheet with an MP4, or downloads it where there is none. Backing out is no error. */
  shareVideo: (file: LocalFile, name: string) => Promise<'offered' | 'downloaded'>;
  /** Removes the copies that were made for other apps to read. */
  clearCopies: () => Promise<void>;
}
