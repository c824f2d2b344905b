import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Sharing } from './types';

/** On Android the library's FileProvider serves the cache, and not the document directory. */
const outbox = (): Directory => new Directory(Paths.cache, 'shared');

export const sharing: Sharing = {
  async shareVideo({ uri }, name) {
    outbox().create({ idempotent: true });
    const copy = new File(outbox(), name);
    await new File(uri).copy(copy, { overwrite: true });
    // This resolves once an app is chosen, before that app has read the copy, so the copy stays.
    await Share.open({ url: copy.uri, type: 'video/mp4', failOnCancel: false });
    return 'offered';
  },

  async clearCopies() {
    if (outbox().exists) outbox().delete();
  },
};
