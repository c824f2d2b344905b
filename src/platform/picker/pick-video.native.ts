import { launchImageLibraryAsync } from 'expo-image-picker';
import { files } from '../files';
import type { PickVideo } from './types';

export const pickVideo: PickVideo = async () => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    shouldDownloadFromNetwork: true,
  });
  if (!assets) return null;

  // The picker leaves a full copy in the cache and never removes it. Among our temporary files it
  // is cleared even after a crash. AVPlayer goes by the extension, so that stays.
  const [{ uri }] = assets;
  const path = files.temporaryPath(uri.slice(uri.lastIndexOf('.') + 1));
  await files.keep({ uri }, path);
  return { ...(await files.open(path)), release: () => files.remove(path) };
};
