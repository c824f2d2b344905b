/** Follows the library's index.tsx, ShareFile.java and share_download_paths.xml. */
import { Platform } from 'react-native';
import type { ShareOptions } from 'react-native-share';

import { File, Paths } from './expo-file-system';

export const shareSheet = {
  isDismissed: false,
  /** What another app was given, and may read at any later time. */
  offered: [] as File[],
};

async function open({ url = '', failOnCancel = true }: ShareOptions) {
  if (Platform.OS === 'android' && !url.startsWith(Paths.cache.uri)) {
    throw new Error(`Failed to find configured root that contains ${url}`);
  }
  if (shareSheet.isDismissed) {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: '' };
  }
  shareSheet.offered.push(new File(url));
  return { success: true, message: '' };
}

export default { open };
