import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { SaveToAlbum } from './types';

const WRITE_ONLY = true;

export const saveToAlbum: SaveToAlbum = async ({ uri }) => {
  const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
  if (!granted) return 'refused';
  await Asset.create(uri);
  return 'saved';
};
