/** Follows MediaLibraryNextModule.swift and, where Android asks at all, AssetLegacyFactory.kt. */
import { File } from './expo-file-system';

export const album = {
  /** The user's answer to the prompt. */
  allows: true,
  /** The contents of what was saved. */
  videos: [] as string[],
};

let granted = false;

export async function requestPermissionsAsync(writeOnly = false) {
  if (!writeOnly) throw new Error('This would ask to read the whole library');
  granted = album.allows;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
}

export const Asset = {
  async create(uri: string) {
    if (!granted) throw new Error('Missing write permission');
    if (!uri.endsWith('.mp4')) throw new Error('The file has an unknown media type');
    album.videos.push(await new File(uri).text());
  },
};
