/** As MediaHandler.swift and MediaHandler.kt do, this copies the chosen video into the cache. */
import type { ImagePickerOptions } from 'expo-image-picker';
import { Platform } from 'react-native';

import { Directory, File, Paths } from './expo-file-system';

/** What the user does in the picker. */
export const picker: { outcome: 'picks' | 'backs out' | 'picks from the cloud, offline' } = {
  outcome: 'picks',
};

let count = 0;

export const launchImageLibraryAsync = jest.fn(async ({ mediaTypes }: ImagePickerOptions) => {
  if (picker.outcome === 'backs out') return { canceled: true, assets: null };
  if (picker.outcome !== 'picks') throw new Error('Failed to read picked video');
  if (String(mediaTypes) !== 'videos') throw new Error('The user could have picked a photo');

  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, `${++count}.${Platform.OS === 'ios' ? 'MOV' : 'mp4'}`);
  copy.write('album video');
  return { canceled: false, assets: [{ type: 'video', uri: copy.uri }] };
});
