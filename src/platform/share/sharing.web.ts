import { download } from './download.web';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareVideo({ uri, blob }, name) {
    const data = blob && { files: [new File([blob], name, { type: 'video/mp4' })] };
    if (!navigator.canShare?.(data)) return download(uri, name);
    try {
      await navigator.share(data);
    } catch (error) {
      // Chrome also refuses files over 50 MB, which `canShare` does not foresee.
      if ((error as DOMException).name !== 'AbortError') return download(uri, name);
    }
    return 'offered';
  },

  async clearCopies() {},
};
