import type { LocalFile } from '../files';

/** Asks only to add to the album, never to read it. A browser has no album, and downloads. */
export type SaveToAlbum = (
  file: LocalFile,
  name: string,
) => Promise<'saved' | 'downloaded' | 'refused'>;
